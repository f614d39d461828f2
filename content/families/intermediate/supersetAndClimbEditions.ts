import {
  day,
  type Edition,
  hold,
  lift,
  reps,
  rounds,
  steady,
  timed,
} from '../../programs/notation';
import { NOTES } from '../notes';

export const furtherEditions: Edition[] = [
  {
    id: 'superset-and-climb-cables',
    title: 'Cable Pairs and Hill Walks',
    intro: 'You stay at one cable station, and the treadmill’s slope replaces the stairs.',
    weeks: 10,
    cover: 'seated-cable-row',
    walking: [110, 180],
    week: {
      mon: day(
        'Press and row pairs',
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('cable-chest-press', [8, 12]),
          reps('seated-cable-row', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('goblet-squat', [8, 12]),
          reps('dumbbell-romanian-deadlift', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('face-pull', [10, 15]),
          reps('cable-woodchop', [8, 12]),
        ),
      ),
      wed: day('Hill walk', steady('treadmill-walk', [28, 45])),
      thu: day(
        'Pulldown and lunge pairs',
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('lat-pulldown', [8, 12]),
          reps('dumbbell-reverse-lunge', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('cable-chest-press', [8, 12]),
          reps('dumbbell-glute-bridge', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('cable-kickback', [10, 15]),
          reps('cable-crunch', [10, 15]),
        ),
      ),
      sat: day(
        'Hill walk with surges',
        steady('treadmill-walk', 12),
        rounds([5, 7], { restSec: 60 }, timed('treadmill-walk', 120, NOTES.briskPace)),
        steady('treadmill-walk', 5, NOTES.coolDown),
      ),
    },
  },
  {
    id: 'superset-and-climb-tri-sets',
    title: 'Three at a Time',
    intro: 'Lifts come in threes for a short, sharp month.',
    weeks: 4,
    cover: 'dumbbell-thruster',
    walking: 110,
    week: {
      mon: day(
        'Squat tri-sets',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('dumbbell-front-squat', [8, 12]),
          reps('push-up', [8, 13]),
          reps('inverted-row', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('hanging-knee-raise', [8, 13]),
          reps('plank-shoulder-tap', [8, 12]),
          timed('farmers-carry', [30, 45]),
        ),
      ),
      tue: day('Steady climb', steady('stair-climber', [23, 29])),
      wed: day(
        'Hinge tri-sets',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('dumbbell-romanian-deadlift', [8, 12]),
          reps('dumbbell-shoulder-press', [8, 12]),
          reps('lat-pulldown', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('dumbbell-walking-lunge', [8, 12]),
          reps('reverse-crunch', [10, 15]),
          timed('side-plank', [20, 35]),
        ),
      ),
      fri: day(
        'Thruster tri-sets',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('dumbbell-thruster', [8, 12]),
          reps('dumbbell-bent-over-row', [8, 12]),
          reps('push-up', [8, 13]),
        ),
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('back-extension', [12, 17]),
          timed('hollow-hold', [20, 35]),
          reps('cable-woodchop', [8, 12]),
        ),
      ),
      sat: day(
        'Climb and glide',
        steady('stair-climber', [12, 15]),
        steady('elliptical', [12, 15]),
      ),
    },
  },
  {
    id: 'superset-and-climb-glutes',
    title: 'Stairs and Stronger Glutes',
    intro: 'The pairs lean towards the hips, with two lifting days and three of cardio.',
    weeks: 12,
    cover: 'cable-kickback',
    walking: [70, 120],
    week: {
      mon: day(
        'Thrust and split squat pairs',
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('hip-thrust', [8, 12]),
          reps('machine-row', [8, 12]),
        ),
        rounds(
          4,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-bulgarian-split-squat', [8, 12]),
          reps('machine-chest-press', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('hip-abduction', [10, 15]),
          reps('lateral-raise', [10, 15]),
        ),
        hold('side-plank', 3, [20, 35]),
      ),
      tue: day('Steady climb', steady('stair-climber', [24, 38])),
      thu: day(
        'Hinge and hack squat pairs',
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-romanian-deadlift', [8, 12]),
          reps('incline-dumbbell-press', [8, 12]),
        ),
        rounds(
          4,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('hack-squat', [8, 12]),
          reps('lat-pulldown', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('cable-kickback', [10, 15]),
          reps('rear-delt-fly', [10, 15]),
        ),
        lift('dead-bug', 3, [8, 12]),
      ),
      fri: day('Cross-trainer', steady('elliptical', [28, 42], NOTES.easyPace)),
      sun: day(
        'Long climb and walk',
        steady('stair-climber', [15, 22]),
        steady('treadmill-walk', [18, 30]),
      ),
    },
  },
];
