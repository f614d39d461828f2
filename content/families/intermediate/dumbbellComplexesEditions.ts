import { day, type Edition, hold, reps, rounds, steady, timed } from '../../programs/notation';
import { NOTES } from '../notes';

export const furtherEditions: Edition[] = [
  {
    id: 'dumbbell-complexes-two-lifts',
    title: 'Two Complexes, Three Walks',
    intro: 'Two longer lifting days leave more of the week for walking.',
    weeks: 12,
    cover: 'brisk-walk',
    walking: [60, 120],
    week: {
      mon: day(
        'Squat and press chains',
        rounds(
          4,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('goblet-squat', [8, 12]),
          reps('dumbbell-floor-press', [8, 12]),
          reps('one-arm-dumbbell-row', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-romanian-deadlift', [8, 12]),
          reps('dumbbell-shoulder-press', [8, 12]),
          timed('plank', [30, 50]),
        ),
      ),
      tue: day('Brisk walk', steady('brisk-walk', [28, 42])),
      thu: day(
        'Lunge and row chains',
        rounds(
          4,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-reverse-lunge', [8, 12]),
          reps('push-up', [8, 16]),
          reps('dumbbell-bent-over-row', [8, 12]),
        ),
        rounds(
          [3, 4],
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-glute-bridge', [8, 12]),
          reps('dumbbell-pullover', [10, 15]),
          timed('side-plank', [20, 35]),
        ),
      ),
      fri: day('Easy walk', steady('brisk-walk', [25, 35], NOTES.easyPace)),
      sun: day('Long walk', steady('brisk-walk', [40, 55])),
    },
  },
  {
    id: 'dumbbell-complexes-bench',
    title: 'Complexes with a Bench and Step',
    intro: 'A bench and step allow heavier, longer chains.',
    weeks: 6,
    cover: 'dumbbell-bench-press',
    walking: 120,
    week: {
      mon: day(
        'Bench chain',
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-bench-press', [8, 12]),
          reps('chest-supported-row', [8, 12]),
          reps('dumbbell-step-up', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-hip-thrust', [8, 12]),
          reps('lateral-raise', [10, 15]),
          reps('reverse-crunch', [10, 16]),
        ),
        rounds([4, 5], { restSec: 30 }, timed('quick-step-up', 60)),
      ),
      wed: day(
        'Split squat chain',
        rounds(
          2,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-bulgarian-split-squat', [8, 12]),
          reps('seated-dumbbell-press', [8, 12]),
          reps('one-arm-dumbbell-row', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-fly', [10, 15]),
          timed('farmers-carry', [30, 50]),
        ),
        rounds([4, 5], { restSec: 30 }, timed('quick-step-up', 60)),
      ),
      fri: day(
        'Incline chain',
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('incline-dumbbell-press', [8, 12]),
          reps('chest-supported-row', [8, 12]),
          reps('goblet-squat', [8, 12]),
          reps('dumbbell-romanian-deadlift', [8, 12]),
        ),
        hold('hollow-hold', 3, [20, 35]),
        rounds([4, 5], { restSec: 30 }, timed('quick-step-up', 60)),
      ),
      sun: day('Easy run', steady('easy-run', [25, 35])),
    },
  },
  {
    id: 'dumbbell-complexes-rope',
    title: 'Chains and Skipping',
    intro: 'Each chain is followed by a few minutes with the rope.',
    weeks: 4,
    cover: 'jump-rope',
    walking: 110,
    week: {
      mon: day(
        'Squat chain and rope',
        rounds(
          4,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-front-squat', [8, 12]),
          reps('push-up', [8, 13]),
          reps('dumbbell-bent-over-row', [8, 12]),
        ),
        rounds([6, 8], { restSec: 30 }, timed('jump-rope', 40)),
      ),
      tue: day(
        'Rope and boxing',
        rounds(
          [6, 7],
          { restSec: 20 },
          timed('jump-rope', [45, 60]),
          timed('shadow-boxing', 60),
          timed('march', 60),
        ),
      ),
      thu: day(
        'Hinge chain and rope',
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-romanian-deadlift', [8, 12]),
          reps('dumbbell-floor-press', [8, 12]),
          reps('one-arm-dumbbell-row', [8, 12]),
          reps('dead-bug', [8, 12]),
        ),
        rounds([5, 7], { restSec: 30 }, timed('jump-rope', 40)),
      ),
      sat: day(
        'Lunge chain and rope',
        rounds(
          3,
          { restSec: 15, roundRestSec: [120, 75] },
          reps('dumbbell-split-squat', [8, 12]),
          reps('dumbbell-single-leg-deadlift', [8, 12]),
          reps('diamond-push-up', [8, 12]),
          reps('dumbbell-bent-over-row', [8, 12]),
        ),
        rounds([4, 6], { restSec: 30 }, timed('jump-rope', 40)),
      ),
    },
  },
];
