import { day, type Family, hold, lift, reps, rounds, steady, timed } from '../../programs/notation';
import { furtherEditions } from './kettlebellConditioningEditions';

export const kettlebellConditioning: Family = {
  id: 'kettlebell-conditioning',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'lose_weight',
  location: 'gym',
  about:
    'For people who want to lose weight and like mastering one tool. You should know how to hinge before you swing.',
  progression: 'double',
  warmUpOn: 'rower',
  next: { programId: 'kettlebell-density', why: 'if you get a pair of your own' },
  editions: [
    {
      id: 'kettlebell-conditioning',
      title: 'Kettlebell Conditioning',
      intro: 'Three days of swings, squats, presses and carries are joined by one steady walk.',
      weeks: 8,
      cover: 'kettlebell-press',
      walking: [140, 200],
      week: {
        mon: day(
          'Swing and press',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-press', [8, 10]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          lift('push-up', 2, [8, 16]),
          hold('suitcase-carry', 3, [20, 35]),
        ),
        wed: day(
          'Squat and floor press',
          rounds(
            [3, 4],
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('kettlebell-floor-press', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            timed('plank', [30, 50]),
          ),
        ),
        fri: day(
          'Lunge and carry',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('push-up', [8, 16]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-deadlift', [8, 12]),
            timed('suitcase-carry', [20, 35]),
          ),
        ),
        sat: day('Steady hill walk', steady('treadmill-walk', [30, 50])),
      },
    },
    {
      id: 'kettlebell-conditioning-swings',
      title: 'A Month of Swings',
      intro: 'The swing is in every lifting day, with bodyweight moves around it.',
      weeks: 4,
      cover: 'kettlebell-swing',
      walking: 130,
      week: {
        mon: day(
          'Swing and push-up',
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('push-up', [8, 13]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('bodyweight-squat', [12, 17]),
            reps('inverted-row', [8, 12]),
          ),
          hold('hollow-hold', 3, [20, 35]),
        ),
        tue: day('Easy jog', steady('treadmill-run', [23, 28])),
        thu: day(
          'Swing and dip',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('dip', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('reverse-lunge', [8, 13]),
            reps('inverted-row', [8, 12]),
          ),
          lift('plank-shoulder-tap', 3, [8, 12]),
        ),
        sat: day(
          'Swing and squat',
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('incline-push-up', [12, 17]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('lat-pulldown', [8, 12]),
          ),
          hold('side-plank', 3, [20, 35]),
        ),
      },
    },
    ...furtherEditions,
  ],
};
