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
    id: 'one-kettlebell-walks',
    title: 'Kettlebell and Country Walks',
    intro: 'Two kettlebell days leave room for two good walks.',
    weeks: 10,
    cover: 'kettlebell-reverse-lunge',
    walking: 80,
    week: {
      mon: day(
        'Swing and squat',
        rounds(
          [2, 3],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-floor-press', [8, 12]),
        ),
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-goblet-squat', [8, 12]),
          reps('kettlebell-row', [8, 12]),
        ),
        lift('bird-dog', 3, [8, 12]),
      ),
      wed: day('Brisk walk', steady('brisk-walk', [30, 45])),
      fri: day(
        'Lunge and press',
        rounds(
          [2, 3],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-reverse-lunge', [8, 12]),
          reps('push-up', [8, 16]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-deadlift', [8, 12]),
          reps('one-arm-doorway-row', [8, 14]),
        ),
        lift('kettlebell-press', 2, [6, 10]),
        lift('plank-shoulder-tap', 3, [8, 12]),
      ),
      sun: day('Long walk', steady('brisk-walk', [40, 55])),
    },
  },
  {
    id: 'one-kettlebell-rope',
    title: 'Bell and Rope',
    intro: 'Skipping gets two short days of its own between three with the bell.',
    weeks: 8,
    cover: 'jump-rope',
    walking: 120,
    week: {
      mon: day(
        'Clean and squat',
        lift('kettlebell-clean', 3, [6, 6]),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-goblet-squat', [8, 12]),
          reps('push-up', [8, 16]),
        ),
        lift('kettlebell-row', 3, [8, 12]),
        lift('reverse-crunch', 3, [10, 16]),
      ),
      tue: day(
        'Skipping',
        rounds([10, 12], { restSec: 45 }, timed('jump-rope', [45, 60])),
        steady('march', 4, NOTES.coolDown),
      ),
      wed: day(
        'Swing and press',
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-press', [6, 10]),
        ),
        lift('table-row', 3, [6, 12]),
        hold('suitcase-carry', 3, [20, 35]),
      ),
      fri: day(
        'Lunge and floor press',
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-reverse-lunge', [8, 12]),
          reps('kettlebell-floor-press', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-row', [8, 12]),
        ),
      ),
      sat: day(
        'Skipping and boxing',
        rounds(
          6,
          { restSec: 20 },
          timed('jump-rope', [45, 60]),
          timed('shadow-boxing', [60, 75]),
          timed('march', 45),
        ),
      ),
    },
  },
  {
    id: 'one-kettlebell-dumbbell',
    title: 'No Kettlebell? Use Dumbbells',
    intro: 'A pair of dumbbells does the same job, with Romanian deadlifts in place of swings.',
    weeks: 12,
    cover: 'dumbbell-shoulder-press',
    walking: 150,
    week: {
      mon: day(
        'Hinge and press',
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-romanian-deadlift', [8, 12]),
          reps('dumbbell-shoulder-press', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('goblet-squat', [8, 12]),
          reps('one-arm-dumbbell-row', [8, 12]),
        ),
        hold('farmers-carry', 3, [30, 50]),
      ),
      wed: day(
        'Squat and floor press',
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-front-squat', [8, 12]),
          reps('dumbbell-floor-press', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-bent-over-row', [8, 12]),
          reps('reverse-crunch', [10, 16]),
        ),
        rounds([4, 6], { restSec: 30 }, timed('shadow-boxing', 60)),
      ),
      fri: day(
        'Lunge and push-up',
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-reverse-lunge', [8, 12]),
          reps('push-up', [8, 16]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('dumbbell-single-leg-deadlift', [8, 12]),
          reps('dumbbell-bent-over-row', [8, 12]),
        ),
        hold('side-plank', 3, [20, 35]),
      ),
    },
  },
];
