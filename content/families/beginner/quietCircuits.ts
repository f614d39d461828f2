import { day, type Family, reps, rounds, timed } from '../../programs/notation';
import { furtherEditions } from './quietCircuitsEditions';

export const quietCircuits: Family = {
  id: 'quiet-circuits',
  team: 'team-home',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For people who want to lose weight in a flat, or with someone asleep next door. Nothing jumps and nothing thuds.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'dumbbell-complexes', why: 'for chained lifts with weights' },
  editions: [
    {
      id: 'quiet-circuits',
      title: 'Quiet No-Jump Circuits',
      intro: 'Each session is a strength circuit followed by a few rounds of silent cardio.',
      weeks: 8,
      cover: 'doorway-row',
      walking: [50, 130],
      week: {
        mon: day(
          'Squat circuit',
          rounds(
            [2, 3],
            { restSec: 20, roundRestSec: [75, 45] },
            reps('bodyweight-squat', [10, 15]),
            reps('incline-push-up', [10, 15]),
            reps('doorway-row', [10, 15]),
            reps('dead-bug', [10, 12]),
          ),
          rounds([3, 4], { restSec: 20 }, timed('march', [40, 60]), timed('step-jack', [40, 60])),
        ),
        wed: day(
          'Bridge circuit',
          rounds(
            [2, 3],
            { restSec: 20, roundRestSec: [75, 45] },
            reps('glute-bridge', [10, 18]),
            reps('prone-pulldown', [10, 15]),
            timed('plank', [20, 40]),
          ),
          rounds(
            [4, 5],
            { restSec: 20 },
            timed('shadow-boxing', [40, 60]),
            timed('march', [40, 60]),
          ),
        ),
        fri: day(
          'Lunge circuit',
          rounds(
            2,
            { restSec: 20, roundRestSec: [75, 45] },
            reps('reverse-lunge', [10, 12]),
            reps('incline-push-up', [10, 15]),
            reps('doorway-row', [10, 15]),
            reps('hip-hinge', [10, 15]),
          ),
          rounds(
            [3, 4],
            { restSec: 20 },
            timed('step-jack', [40, 60]),
            timed('shadow-boxing', [40, 60]),
          ),
        ),
      },
    },
    {
      id: 'quiet-circuits-dumbbells',
      title: 'Quiet Dumbbell Circuits',
      intro: 'A pair of dumbbells, put down gently, gives you an easy way to keep progressing.',
      weeks: 8,
      cover: 'dumbbell-shoulder-press',
      walking: [50, 140],
      week: {
        mon: day(
          'Squat and press circuit',
          rounds(
            2,
            { restSec: 20, roundRestSec: [75, 45] },
            reps('goblet-squat', [10, 15]),
            reps('dumbbell-floor-press', [10, 15]),
            reps('dumbbell-bent-over-row', [10, 15]),
            timed('plank', [20, 40]),
          ),
          rounds([3, 5], { restSec: 20 }, timed('march', [45, 60]), timed('step-jack', [45, 60])),
        ),
        wed: day(
          'Hinge and overhead circuit',
          rounds(
            2,
            { restSec: 20, roundRestSec: [75, 45] },
            reps('dumbbell-romanian-deadlift', [10, 15]),
            reps('dumbbell-shoulder-press', [10, 15]),
            reps('one-arm-dumbbell-row', [10, 12]),
            reps('dead-bug', [10, 12]),
          ),
          rounds(
            [3, 4],
            { restSec: 20 },
            timed('shadow-boxing', [45, 60]),
            timed('march', [45, 60]),
          ),
        ),
        fri: day(
          'Lunge and bridge circuit',
          rounds(
            [2, 3],
            { restSec: 20, roundRestSec: [75, 45] },
            reps('dumbbell-reverse-lunge', [10, 12]),
            reps('dumbbell-floor-press', [10, 15]),
            reps('dumbbell-bent-over-row', [10, 15]),
            reps('dumbbell-glute-bridge', [10, 15]),
          ),
          rounds(
            3,
            { restSec: 20 },
            timed('step-jack', [45, 60]),
            timed('shadow-boxing', [45, 60]),
          ),
        ),
      },
    },
    {
      id: 'quiet-circuits-band',
      title: 'Whisper-Quiet Band Rounds',
      intro: 'One resistance band and a door supply all the load.',
      weeks: 6,
      cover: 'band-chest-press',
      walking: 50,
      week: {
        mon: day(
          'Squat and row rounds',
          rounds(
            [2, 3],
            { restSec: 20, roundRestSec: [75, 45] },
            reps('band-squat', [10, 15]),
            reps('band-chest-press', [10, 15]),
            reps('band-row', [10, 15]),
            reps('band-pallof-press', [10, 12]),
          ),
          rounds(3, { restSec: 20 }, timed('march', [45, 60]), timed('step-jack', [45, 60])),
        ),
        wed: day(
          'Deadlift and pulldown rounds',
          rounds(
            [2, 3],
            { restSec: 20, roundRestSec: [75, 45] },
            reps('band-deadlift', [10, 15]),
            reps('band-pulldown', [10, 15]),
            reps('band-overhead-press', [10, 15]),
            reps('bird-dog', [10, 12]),
          ),
          rounds(3, { restSec: 20 }, timed('shadow-boxing', [45, 60]), timed('march', [45, 60])),
        ),
        fri: day(
          'Split squat rounds',
          rounds(
            2,
            { restSec: 20, roundRestSec: [75, 45] },
            reps('split-squat', [10, 12]),
            reps('band-chest-press', [10, 15]),
            reps('band-row', [10, 15]),
            reps('band-side-step', [10, 17]),
          ),
          rounds(
            2,
            { restSec: 20 },
            timed('step-jack', [45, 60]),
            timed('shadow-boxing', [45, 60]),
          ),
        ),
      },
    },
    ...furtherEditions,
  ],
};
