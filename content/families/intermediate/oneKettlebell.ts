import { day, type Family, hold, lift, reps, rounds, timed } from '../../programs/notation';
import { furtherEditions } from './oneKettlebellEditions';

export const oneKettlebell: Family = {
  id: 'one-kettlebell',
  team: 'team-home',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'stay_fit',
  location: 'home',
  about:
    'For minimalists who know the basic lifts and own one kettlebell. Choose a bell that you can press about eight times.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'loaded-mobility', why: 'to take your strength into longer ranges' },
  editions: [
    {
      id: 'one-kettlebell',
      title: 'One Kettlebell',
      intro: 'Moves are paired, so you get through more in the same time as the rests shorten.',
      weeks: 8,
      cover: 'kettlebell-swing',
      walking: 150,
      week: {
        mon: day(
          'Swing and press',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-press', [6, 10]),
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
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('kettlebell-floor-press', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-deadlift', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          hold('plank', 3, [30, 50]),
        ),
        fri: day(
          'Lunge and swing',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('push-up', [8, 16]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-row', [8, 12]),
          ),
          lift('dead-bug', 3, [8, 12]),
        ),
      },
    },
    {
      id: 'one-kettlebell-short',
      title: 'Twenty-Five Minutes with a Bell',
      intro: 'One circuit a session, for a busy month.',
      weeks: 4,
      cover: 'kettlebell-row',
      walking: 150,
      week: {
        mon: day(
          'Swing circuit',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-swing', [12, 15]),
            reps('push-up', [8, 13]),
            reps('kettlebell-row', [8, 12]),
            reps('plank-shoulder-tap', [8, 12]),
          ),
          hold('suitcase-carry', 2, [20, 35]),
        ),
        wed: day(
          'Lunge circuit',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('one-arm-doorway-row', [8, 13]),
            timed('plank', [30, 45]),
            reps('bird-dog', [8, 12]),
          ),
        ),
        fri: day(
          'Squat circuit',
          rounds(
            3,
            { restSec: 20, roundRestSec: [120, 75] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('diamond-push-up', [6, 11]),
            reps('kettlebell-row', [8, 12]),
            reps('single-leg-glute-bridge', [8, 13]),
          ),
        ),
      },
    },
    {
      id: 'one-kettlebell-strength',
      title: 'Slow Strength with One Kettlebell',
      intro:
        'Straight sets with full rests, and harder bodyweight moves where the bell is too light.',
      weeks: 12,
      cover: 'kettlebell-clean',
      walking: 150,
      week: {
        mon: day(
          'Press and split squat',
          lift('kettlebell-clean', 3, [6, 6]),
          lift('kettlebell-press', 2, [6, 10]),
          lift('bulgarian-split-squat', 3, [8, 14]),
          lift('table-row', 3, [6, 12]),
          lift('single-leg-deadlift', 2, [8, 14]),
          hold('hollow-hold', 3, [20, 35]),
        ),
        wed: day(
          'Floor press and hinge',
          lift('kettlebell-floor-press', [3, 4], [8, 12]),
          lift('kettlebell-deadlift', 2, [8, 12]),
          lift('kettlebell-row', 3, [8, 12]),
          lift('cossack-squat', 2, [6, 12]),
          hold('side-plank', 3, [20, 35]),
        ),
        fri: day(
          'Squat and push-up',
          lift('single-leg-chair-squat', 3, [6, 12]),
          lift('decline-push-up', 3, [6, 12]),
          lift('kettlebell-row', 3, [8, 12]),
          lift('single-leg-hip-thrust', 2, [8, 14]),
          hold('suitcase-carry', 3, [20, 35]),
        ),
      },
    },
    ...furtherEditions,
  ],
};
