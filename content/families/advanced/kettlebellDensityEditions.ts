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
    id: 'kettlebell-density-bar',
    title: 'Bells and a Pull-Up Bar',
    intro: 'Pull-ups between the kettlebell lifts make the classic minimalist pairing.',
    weeks: 10,
    cover: 'pull-up',
    walking: [120, 190],
    week: {
      mon: day(
        'Squat and pull-up',
        rounds(
          [3, 4],
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-front-squat', [8, 12]),
          reps('pull-up', [6, 12]),
          reps('push-up', [12, 22]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('hanging-knee-raise', [10, 16]),
        ),
        rounds([5, 8], { restSec: 30 }, timed('jump-rope', 45)),
      ),
      tue: day('Brisk walk', steady('brisk-walk', [35, 50])),
      wed: day(
        'Press and chin-up',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-press', [6, 10]),
          reps('chin-up', [6, 12]),
          reps('kettlebell-deadlift', [8, 12]),
        ),
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('bulgarian-split-squat', [10, 15]),
          reps('reverse-crunch', [10, 16]),
        ),
        rounds([5, 8], { restSec: 30 }, timed('jump-rope', 45)),
      ),
      fri: day(
        'Floor press and row',
        rounds(
          4,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-floor-press', [8, 12]),
          reps('kettlebell-row', [8, 12]),
          reps('kettlebell-front-squat', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('diamond-push-up', [8, 15]),
        ),
        hold('suitcase-carry', 3, [30, 45]),
      ),
      sat: day(
        'Tempo run',
        rounds([3, 4], { restSec: 120 }, timed('tempo-run', 240, NOTES.firmEffort)),
        steady('easy-run', 12, NOTES.coolDown),
      ),
    },
  },
  {
    id: 'kettlebell-density-four-weeks',
    title: 'Four Weeks of Swings and Burpees',
    intro: 'Four short, hard days, with upper and lower work in turn.',
    weeks: 4,
    cover: 'kettlebell-swing',
    walking: 170,
    week: {
      mon: day(
        'Swings and squats',
        rounds(
          5,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-front-squat', [8, 12]),
          reps('reverse-crunch', [10, 15]),
        ),
        rounds([5, 6], { restSec: 20 }, timed('burpee', 30), timed('march', 45)),
      ),
      tue: day(
        'Press and row',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-floor-press', [8, 12]),
          reps('kettlebell-row', [8, 12]),
          reps('push-up', [12, 17]),
          reps('prone-pulldown', [12, 17]),
        ),
        rounds([4, 5], { restSec: 20 }, timed('shadow-boxing', 60), timed('mountain-climber', 30)),
      ),
      thu: day(
        'Swings and lunges',
        rounds(
          4,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-reverse-lunge', [8, 12]),
          timed('hollow-hold', [30, 45]),
        ),
        rounds([5, 6], { restSec: 20 }, timed('skater-hop', 30), timed('march', 45)),
      ),
      fri: day(
        'Push and pull',
        rounds(
          4,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('decline-push-up', [8, 13]),
          reps('kettlebell-row', [8, 12]),
          reps('diamond-push-up', [8, 13]),
          reps('prone-pulldown', [12, 17]),
        ),
        rounds([4, 5], { restSec: 20 }, timed('jumping-jack', 45), timed('mountain-climber', 30)),
      ),
    },
  },
  {
    id: 'kettlebell-density-six-days',
    title: 'Bells and Boots',
    intro: 'Three kettlebell days alternate with three walks, two of them under a pack.',
    weeks: 16,
    cover: 'pack-walk',
    walking: [90, 150],
    week: {
      mon: day(
        'Squat and floor press',
        rounds(
          [3, 4],
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-front-squat', [8, 12]),
          reps('kettlebell-row', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-floor-press', [8, 12]),
          reps('kettlebell-deadlift', [8, 12]),
        ),
        hold('side-plank', 3, [30, 45]),
      ),
      tue: day('Pack walk', steady('pack-walk', [30, 45], NOTES.packWeight)),
      wed: day(
        'Swing and step',
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-swing', [12, 15]),
          reps('push-up', [12, 22]),
        ),
        rounds(
          4,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('backpack-step-up', [8, 12]),
          reps('backpack-row', [10, 15]),
        ),
        lift('dead-bug', 3, [8, 12]),
      ),
      thu: day('Easy walk', steady('brisk-walk', [35, 45], NOTES.easyPace)),
      fri: day(
        'Lunge and press',
        rounds(
          4,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-reverse-lunge', [8, 12]),
          reps('kettlebell-row', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-press', [6, 10]),
          reps('single-leg-hip-thrust', [10, 15]),
        ),
        lift('diamond-push-up', 3, [8, 15]),
        hold('suitcase-carry', 3, [30, 45]),
      ),
      sat: day('Long pack walk', steady('pack-walk', [45, 68])),
    },
  },
];
