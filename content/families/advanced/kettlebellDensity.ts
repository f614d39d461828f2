import { day, type Family, hold, reps, rounds, steady, timed } from '../../programs/notation';
import { furtherEditions } from './kettlebellDensityEditions';

export const kettlebellDensity: Family = {
  id: 'kettlebell-density',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For skilled kettlebell lifters who want to get leaner and own a matched pair. Lifts are chained into rounds, and the same work gets done in less and less time.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'loaded-mobility', why: 'for a gentler spell' },
  editions: [
    {
      id: 'kettlebell-density',
      title: 'Kettlebell Density',
      intro: 'Three days of complexes are balanced by two of steady cardio.',
      weeks: 8,
      cover: 'kettlebell-front-squat',
      walking: [130, 190],
      week: {
        mon: day(
          'Clean, squat and press',
          rounds(
            [3, 4],
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-clean', [6, 6]),
            reps('kettlebell-front-squat', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('push-up', [12, 22]),
          ),
          hold('suitcase-carry', 3, [30, 45]),
        ),
        tue: day('Easy run', steady('easy-run', [30, 45])),
        wed: day(
          'Swing and floor press',
          rounds(
            4,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-floor-press', [8, 12]),
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          hold('hollow-hold', 3, [30, 45]),
        ),
        fri: day(
          'Deadlift and squat',
          rounds(
            2,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-deadlift', [8, 12]),
            reps('kettlebell-front-squat', [8, 12]),
            reps('push-up', [12, 22]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-press', [6, 10]),
            reps('table-row', [8, 15]),
          ),
          hold('side-plank', 3, [30, 45]),
        ),
        sat: day('Long walk', steady('brisk-walk', [45, 65])),
      },
    },
    {
      id: 'kettlebell-density-single',
      title: 'One Heavy Bell',
      intro:
        'With a single heavy kettlebell, one-sided work doubles the time that you spend moving.',
      weeks: 12,
      cover: 'kettlebell-press',
      walking: [170, 250],
      week: {
        mon: day(
          'Swing and press',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-press', [6, 10]),
            reps('one-arm-doorway-row', [10, 15]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('push-up', [12, 22]),
          ),
          hold('suitcase-carry', 3, [30, 45]),
        ),
        wed: day(
          'Clean and lunge',
          rounds(
            4,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-clean', [6, 6]),
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-floor-press', [8, 12]),
            reps('single-leg-deadlift', [10, 15]),
          ),
          hold('hollow-hold', 3, [30, 45]),
        ),
        fri: day(
          'Squat and row',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('decline-push-up', [8, 15]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('plank-shoulder-tap', [8, 12]),
          ),
          rounds([4, 6], { restSec: 40 }, timed('burpee', 20)),
        ),
        sun: day('Long run', steady('easy-run', [35, 55])),
      },
    },
    ...furtherEditions,
  ],
};
