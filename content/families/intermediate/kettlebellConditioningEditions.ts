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
    id: 'kettlebell-conditioning-doubles',
    title: 'Two Bells and a Bike',
    intro: 'Double front squats and cleans raise the load, and two rides keep the legs turning.',
    weeks: 12,
    cover: 'bike-intervals',
    walking: [100, 180],
    week: {
      mon: day(
        'Clean and squat',
        lift('kettlebell-clean', 3, [8, 8]),
        rounds(
          4,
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
        lift('hanging-knee-raise', 3, [8, 14]),
      ),
      tue: day(
        'Bike intervals',
        rounds([8, 12], { restSec: 80 }, timed('bike-intervals', 40, NOTES.hardEffort)),
        steady('bike', 8, NOTES.coolDown),
      ),
      thu: day(
        'Press and lunge',
        rounds(
          4,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-press', [8, 10]),
          reps('assisted-pull-up', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-reverse-lunge', [8, 12]),
          reps('push-up', [8, 16]),
        ),
        lift('kettlebell-swing', 3, [12, 15]),
        hold('suitcase-carry', 3, [20, 35]),
      ),
      sat: day('Long ride', steady('bike', [35, 55])),
    },
  },
  {
    id: 'kettlebell-conditioning-rower',
    title: 'Bells and Oars',
    intro: 'Each kettlebell circuit is followed by the rower.',
    weeks: 10,
    cover: 'kettlebell-reverse-lunge',
    walking: [100, 170],
    week: {
      mon: day(
        'Squat circuit and row',
        rounds(
          [3, 4],
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-goblet-squat', [8, 12]),
          reps('push-up', [8, 16]),
          reps('kettlebell-row', [8, 12]),
          reps('dead-bug', [8, 12]),
        ),
        steady('rower', [10, 16]),
      ),
      tue: day('Cross-trainer', steady('elliptical', [25, 38], NOTES.easyPace)),
      thu: day(
        'Swing circuit and row',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-press', [8, 10]),
          reps('lat-pulldown', [8, 12]),
          reps('reverse-crunch', [10, 16]),
        ),
        rounds([5, 8], { restSec: 60 }, timed('rower-intervals', 45)),
      ),
      sat: day(
        'Lunge circuit and row',
        rounds(
          [3, 4],
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-reverse-lunge', [8, 12]),
          reps('kettlebell-floor-press', [8, 12]),
          reps('inverted-row', [8, 12]),
          reps('kettlebell-deadlift', [8, 12]),
        ),
        steady('rower', [10, 16]),
      ),
    },
  },
  {
    id: 'kettlebell-conditioning-five-days',
    title: 'Kettlebell and Treadmill, Turn About',
    intro: 'Five half-hours, with lifting and treadmill days in turn.',
    weeks: 6,
    cover: 'treadmill-intervals',
    walking: 110,
    week: {
      mon: day(
        'Deadlift and press',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-deadlift', [8, 12]),
          reps('kettlebell-press', [8, 10]),
          reps('kettlebell-row', [8, 12]),
        ),
        rounds(
          3,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('kettlebell-goblet-squat', [8, 12]),
          timed('plank', [30, 50]),
        ),
      ),
      tue: day(
        'Walk with surges',
        steady('treadmill-walk', 8),
        rounds([6, 8], { restSec: 90 }, timed('treadmill-intervals', 30, NOTES.firmEffort)),
        steady('treadmill-walk', 4, NOTES.coolDown),
      ),
      wed: day(
        'Swing and floor press',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-swing', [12, 15]),
          reps('kettlebell-floor-press', [8, 12]),
          reps('inverted-row', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('lateral-lunge', [8, 14]),
          reps('bird-dog', [8, 12]),
        ),
      ),
      thu: day('Easy walk', steady('treadmill-walk', [24, 30], NOTES.easyPace)),
      fri: day(
        'Squat and carry',
        rounds(
          3,
          { restSec: 20, roundRestSec: [120, 75] },
          reps('kettlebell-goblet-squat', [8, 12]),
          reps('push-up', [8, 15]),
          reps('kettlebell-row', [8, 12]),
        ),
        rounds(
          2,
          { restSec: 30, roundRestSec: [90, 60] },
          reps('single-leg-glute-bridge', [8, 14]),
          timed('suitcase-carry', [20, 35]),
        ),
      ),
    },
  },
];
