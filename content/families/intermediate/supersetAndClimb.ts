import { day, type Family, hold, lift, reps, rounds, steady, timed } from '../../programs/notation';
import { NOTES } from '../notes';
import { furtherEditions } from './supersetAndClimbEditions';

export const supersetAndClimb: Family = {
  id: 'superset-and-climb',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'lose_weight',
  location: 'gym',
  about:
    'For brisk trainers who want to lose weight and dislike sitting between sets. Lifts come in pairs, and the cardio goes uphill.',
  progression: 'double',
  warmUpOn: 'stair-climber',
  next: { programId: 'split-and-steady', why: 'for a fuller split' },
  editions: [
    {
      id: 'superset-and-climb',
      title: 'Superset and Climb',
      intro: 'Three dumbbell days of paired lifts alternate with two on the stair climber.',
      weeks: 8,
      cover: 'stair-climber',
      walking: [130, 200],
      week: {
        mon: day(
          'Squat and row pairs',
          rounds(
            4,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('goblet-squat', [8, 12]),
            reps('chest-supported-row', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-bench-press', [8, 12]),
            reps('dumbbell-romanian-deadlift', [8, 12]),
          ),
          hold('plank', 3, [30, 50]),
        ),
        tue: day('Steady climb', steady('stair-climber', [22, 32])),
        wed: day(
          'Lunge and press pairs',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-reverse-lunge', [8, 12]),
            reps('dumbbell-shoulder-press', [8, 12]),
          ),
          rounds(
            4,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-hip-thrust', [8, 12]),
            reps('dumbbell-bent-over-row', [8, 12]),
          ),
          lift('reverse-crunch', 3, [10, 16]),
        ),
        fri: day(
          'Step and incline pairs',
          rounds(
            4,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-step-up', [8, 12]),
            reps('incline-dumbbell-press', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-front-squat', [8, 12]),
            reps('one-arm-dumbbell-row', [8, 12]),
          ),
          hold('farmers-carry', 3, [30, 50]),
        ),
        sat: day(
          'Climbing intervals',
          rounds([6, 8], { restSec: 90 }, timed('stair-climber', 120, NOTES.briskPace)),
          steady('stair-climber', 5, NOTES.coolDown),
        ),
      },
    },
    {
      id: 'superset-and-climb-four-days',
      title: 'Pairs and Stairs in Four Visits',
      intro: 'Lifting and climbing share each visit, with upper and lower days in turn.',
      weeks: 12,
      cover: 'dumbbell-walking-lunge',
      walking: [110, 190],
      week: {
        mon: day(
          'Upper pairs, then stairs',
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-bench-press', [8, 12]),
            reps('lat-pulldown', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('seated-dumbbell-press', [8, 12]),
            reps('seated-cable-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dumbbell-curl', [10, 15]),
            reps('triceps-pushdown', [10, 15]),
          ),
          steady('stair-climber', [10, 16]),
        ),
        tue: day(
          'Lower pairs, then a walk',
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('leg-press', [8, 12]),
            reps('dumbbell-romanian-deadlift', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('leg-extension', [10, 15]),
            reps('seated-leg-curl', [10, 15]),
          ),
          lift('pallof-press', 3, [8, 12]),
          steady('treadmill-walk', [10, 16]),
        ),
        thu: day(
          'Incline pairs, then stairs',
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('incline-dumbbell-press', [8, 12]),
            reps('chest-supported-row', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('dip', [8, 12]),
            reps('assisted-pull-up', [8, 12]),
          ),
          lift('face-pull', 2, [10, 15]),
          steady('stair-climber', [10, 16]),
        ),
        fri: day(
          'Hip pairs, then a walk',
          rounds(
            3,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('hip-thrust', [8, 12]),
            reps('dumbbell-walking-lunge', [8, 12]),
          ),
          rounds(
            2,
            { restSec: 30, roundRestSec: [90, 60] },
            reps('hip-abduction', [10, 15]),
            reps('cable-crunch', [10, 15]),
          ),
          steady('treadmill-walk', [10, 16]),
        ),
      },
    },
    ...furtherEditions,
  ],
};
