import { day, type Edition, reps, rounds, steady, timed } from '../../programs/notation';
import { NOTES } from '../notes';

export const furtherEditions: Edition[] = [
  {
    id: 'quiet-circuits-kettlebell',
    title: 'A Kettlebell and Thin Walls',
    intro: 'One light kettlebell is lifted and carried, never swung or dropped.',
    weeks: 10,
    cover: 'kettlebell-row',
    walking: [70, 110],
    week: {
      mon: day(
        'Squat and carry',
        rounds(
          3,
          { restSec: 20, roundRestSec: [75, 45] },
          reps('kettlebell-goblet-squat', [10, 15]),
          reps('kettlebell-floor-press', [10, 12]),
          reps('kettlebell-row', [10, 12]),
          timed('suitcase-carry', [15, 30]),
        ),
        rounds([2, 3], { restSec: 20 }, timed('march', [45, 60]), timed('step-jack', [45, 60])),
      ),
      tue: day(
        'Punch and climb',
        rounds(
          [5, 6],
          { restSec: 20 },
          timed('shadow-boxing', [60, 75]),
          timed('mountain-climber', [20, 30]),
          timed('march', [60, 75]),
        ),
      ),
      thu: day(
        'Deadlift and lunge',
        rounds(
          3,
          { restSec: 20, roundRestSec: [75, 45] },
          reps('kettlebell-deadlift', [10, 15]),
          reps('incline-push-up', [10, 15]),
          reps('kettlebell-row', [10, 12]),
          reps('kettlebell-reverse-lunge', [10, 12]),
          reps('plank-shoulder-tap', [10, 12]),
        ),
      ),
      sat: day(
        'Steady stepping',
        rounds([5, 6], { restSec: 15 }, timed('march', [90, 120]), timed('step-jack', [60, 75])),
      ),
    },
  },
  {
    id: 'quiet-circuits-five-days',
    title: 'Twenty Quiet Minutes, Five Days a Week',
    intro: 'Short sessions on every weekday build a routine quickly.',
    weeks: 4,
    cover: 'shadow-boxing',
    walking: 40,
    week: {
      mon: day(
        'Legs and push',
        rounds(
          3,
          { restSec: 20, roundRestSec: [75, 45] },
          reps('bodyweight-squat', [10, 15]),
          reps('knee-push-up', [10, 15]),
          reps('one-arm-doorway-row', [10, 12]),
          reps('reverse-crunch', [10, 15]),
        ),
      ),
      tue: day(
        'Silent cardio',
        rounds(
          5,
          { restSec: 15 },
          timed('march', [50, 65]),
          timed('step-jack', [40, 50]),
          timed('shadow-boxing', [40, 50]),
        ),
      ),
      wed: day(
        'Hips and back',
        rounds(
          2,
          { restSec: 20, roundRestSec: [75, 45] },
          reps('single-leg-deadlift', [10, 12]),
          reps('prone-pulldown', [10, 15]),
          reps('glute-bridge', [10, 15]),
          timed('side-plank', [15, 30]),
        ),
        steady('march', [3, 5]),
      ),
      thu: day(
        'Boxing rounds',
        rounds([7, 8], { restSec: 40 }, timed('shadow-boxing', [90, 100], NOTES.straightPunches)),
      ),
      fri: day(
        'Lunge and push',
        rounds(
          3,
          { restSec: 20, roundRestSec: [75, 45] },
          reps('lateral-lunge', [10, 12]),
          reps('knee-push-up', [10, 15]),
          reps('doorway-row', [10, 15]),
          reps('plank-shoulder-tap', [10, 12]),
        ),
      ),
    },
  },
  {
    id: 'quiet-circuits-floor',
    title: 'Mat Work for Small Rooms',
    intro: 'It all fits on one mat, with more trunk work and moves that get harder halfway.',
    weeks: 12,
    cover: 'split-squat',
    walking: [50, 130],
    week: {
      mon: day(
        'Front of the body',
        rounds(
          2,
          { restSec: 20, roundRestSec: [75, 45] },
          reps(['bodyweight-squat', 'split-squat'], [10, 12]),
          reps(['knee-push-up', 'push-up'], [10, 15]),
          reps('one-arm-doorway-row', [10, 12]),
          reps('reverse-crunch', [10, 15]),
        ),
        rounds(4, { restSec: 20 }, timed('mountain-climber', [20, 30]), timed('march', [45, 75])),
      ),
      wed: day(
        'Back of the body',
        rounds(
          2,
          { restSec: 20, roundRestSec: [75, 45] },
          reps(['glute-bridge', 'single-leg-glute-bridge'], [10, 12]),
          reps('prone-pulldown', [10, 15]),
          reps('prone-y-raise', [10, 15]),
          timed('side-plank', [15, 30]),
        ),
        rounds(4, { restSec: 20 }, timed('shadow-boxing', [45, 75]), timed('march', [45, 75])),
      ),
      sat: day(
        'Whole body',
        rounds(
          [2, 3],
          { restSec: 20, roundRestSec: [75, 45] },
          reps('lateral-lunge', [10, 12]),
          reps(['knee-push-up', 'push-up'], [10, 15]),
          reps('one-arm-doorway-row', [10, 12]),
          reps('sliding-leg-curl', [10, 12]),
          reps('plank-shoulder-tap', [10, 12]),
        ),
        rounds(3, { restSec: 20 }, timed('mountain-climber', [20, 30]), timed('march', [45, 75])),
      ),
    },
  },
];
