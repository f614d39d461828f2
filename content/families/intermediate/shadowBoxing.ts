import { day, type Family, hold, lift, reps, rounds, steady, timed } from '../../programs/notation';

export const shadowBoxing: Family = {
  id: 'shadow-boxing',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For people who want to lose weight and are bored by ordinary cardio. You box the air in timed rounds. It is exercise, not self-defence training.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'rope-and-bodyweight', why: 'for harder conditioning' },
  editions: [
    {
      id: 'shadow-boxing',
      title: 'Shadow Boxing and Strength',
      intro: 'Two days of rounds alternate with two of band strength work.',
      weeks: 8,
      cover: 'shadow-boxing',
      walking: [130, 200],
      week: {
        mon: day(
          'Band strength A',
          lift('band-squat', [3, 4], [12, 20]),
          lift('push-up', 3, [8, 16]),
          lift('band-row', 3, [12, 20]),
          lift('band-deadlift', 3, [12, 20]),
          lift('band-pull-apart', 3, [12, 20]),
          lift('band-pallof-press', 3, [8, 12]),
        ),
        tue: day(
          'Jab and cross',
          rounds(
            4,
            { restSec: 60 },
            timed(
              'shadow-boxing',
              [120, 180],
              'Jab and cross only, moving your feet between them.',
            ),
          ),
          rounds(
            4,
            { restSec: 60 },
            timed('shadow-boxing', [120, 180], 'Slip or duck after every combination.'),
          ),
        ),
        thu: day(
          'Band strength B',
          lift('reverse-lunge', [3, 4], [8, 14]),
          lift('band-chest-press', 3, [12, 20]),
          lift('band-pulldown', 3, [12, 20]),
          lift('band-good-morning', 3, [12, 20]),
          lift('band-lateral-raise', 3, [12, 20]),
          lift('reverse-crunch', 3, [10, 16]),
        ),
        sat: day(
          'Combinations',
          rounds(
            5,
            { restSec: 60 },
            timed('shadow-boxing', [120, 180], 'Add hooks and uppercuts, in threes and fours.'),
          ),
          rounds(
            4,
            { restSec: 15 },
            timed('mountain-climber', [30, 45]),
            timed('skater-hop', [30, 45]),
          ),
          steady('march', 3, 'Ease off and let your breathing settle.'),
        ),
      },
    },
    {
      id: 'shadow-boxing-no-kit',
      title: 'Boxing Rounds in the Living Room',
      intro:
        'No equipment: the strength days are bodyweight circuits with a round or two to finish.',
      weeks: 6,
      cover: 'diamond-push-up',
      walking: 110,
      week: {
        mon: day(
          'Fighter’s circuit A',
          rounds(
            [3, 4],
            { restSec: 20, roundRestSec: [120, 75] },
            reps('push-up', [8, 15]),
            reps('bodyweight-squat', [12, 19]),
            reps('one-arm-doorway-row', [8, 14]),
            reps('single-leg-glute-bridge', [8, 14]),
          ),
          rounds(
            3,
            { restSec: 45 },
            timed('shadow-boxing', [90, 120], 'Jab and cross only, moving your feet between them.'),
          ),
        ),
        tue: day(
          'Eight rounds',
          rounds(
            4,
            { restSec: 60 },
            timed(
              'shadow-boxing',
              [120, 150],
              'Jab and cross only, moving your feet between them.',
            ),
          ),
          rounds(
            4,
            { restSec: 60 },
            timed('shadow-boxing', [120, 150], 'Add hooks and uppercuts, in threes and fours.'),
          ),
        ),
        thu: day(
          'Fighter’s circuit B',
          rounds(
            [3, 4],
            { restSec: 20, roundRestSec: [120, 75] },
            reps('diamond-push-up', [8, 12]),
            reps('lateral-lunge', [8, 14]),
            reps('table-row', [8, 12]),
            reps('reverse-crunch', [10, 16]),
          ),
          rounds(
            3,
            { restSec: 45 },
            timed('shadow-boxing', [90, 120], 'Slip or duck after every combination.'),
          ),
        ),
        sat: day(
          'Rounds and footwork',
          rounds(
            6,
            { restSec: 20 },
            timed('shadow-boxing', [120, 150]),
            timed('step-jack', [45, 60]),
          ),
          hold('hollow-hold', 2, [20, 35]),
        ),
      },
    },
    {
      id: 'shadow-boxing-camp',
      title: 'Twelve-Week Fight Camp',
      intro: 'Skipping, roadwork and dumbbells join the rounds, as they would in a boxing gym.',
      weeks: 12,
      cover: 'easy-run',
      walking: [90, 150],
      week: {
        mon: day(
          'Dumbbell strength A',
          lift('dumbbell-front-squat', [3, 4], [8, 12]),
          lift('dumbbell-floor-press', 3, [8, 12]),
          lift('one-arm-dumbbell-row', 3, [8, 12]),
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          lift('rear-delt-fly', 3, [10, 15]),
          hold('hollow-hold', 3, [20, 35]),
        ),
        tue: day(
          'Rope and rounds',
          rounds([4, 6], { restSec: 30 }, timed('jump-rope', 60)),
          rounds(
            6,
            { restSec: 60 },
            timed('shadow-boxing', [150, 180], 'Add hooks and uppercuts, in threes and fours.'),
          ),
        ),
        thu: day(
          'Dumbbell strength B',
          lift('dumbbell-bulgarian-split-squat', [3, 4], [8, 12]),
          lift('decline-push-up', 3, [8, 12]),
          lift('dumbbell-bent-over-row', 3, [8, 12]),
          lift('dumbbell-single-leg-deadlift', 3, [8, 12]),
          lift('lateral-raise', 3, [10, 15]),
          hold('side-plank', 3, [20, 35]),
        ),
        fri: day(
          'Rounds and burpees',
          rounds(
            [6, 8],
            { restSec: 60 },
            timed('shadow-boxing', [150, 180], 'Slip or duck after every combination.'),
          ),
          rounds([4, 5], { restSec: 40 }, timed('burpee', 20)),
        ),
        sun: day('Roadwork', steady('easy-run', [25, 45])),
      },
    },
    {
      id: 'shadow-boxing-first-rounds',
      title: 'Learn Your First Combinations',
      intro: 'Three weeks of short rounds teach the punches, with simple strength days.',
      weeks: 3,
      cover: 'band-row',
      walking: 120,
      week: {
        mon: day(
          'Simple strength A',
          lift('split-squat', 3, [8, 12]),
          lift('incline-push-up', 3, [12, 16]),
          lift('band-row', 3, [12, 16]),
          lift('glute-bridge', 3, [12, 16]),
          lift('bird-dog', 2, [8, 12]),
        ),
        wed: day(
          'Straight punches',
          rounds(
            [10, 11],
            { restSec: 45 },
            timed('shadow-boxing', 90, 'Jab and cross only, moving your feet between them.'),
          ),
          hold('wall-slide', 1, [40, 50]),
        ),
        fri: day(
          'Simple strength B',
          lift('bodyweight-squat', 3, [12, 16]),
          lift('push-up', 3, [8, 12]),
          lift('band-pulldown', 3, [12, 16]),
          lift('single-leg-deadlift', 3, [8, 12]),
          lift('band-pull-apart', 2, [12, 16]),
          lift('plank-shoulder-tap', 2, [8, 12]),
        ),
        sat: day(
          'Hooks and slips',
          rounds(
            5,
            { restSec: 45 },
            timed('shadow-boxing', [90, 100], 'Add hooks and uppercuts, in threes and fours.'),
          ),
          rounds(
            5,
            { restSec: 45 },
            timed('shadow-boxing', [90, 100], 'Slip or duck after every combination.'),
          ),
          hold('open-book', 1, [30, 40]),
        ),
      },
    },
    {
      id: 'shadow-boxing-kettlebell',
      title: 'Punch and Swing',
      intro: 'A kettlebell trains the hips that a punch comes from.',
      weeks: 10,
      cover: 'kettlebell-swing',
      walking: [110, 180],
      week: {
        mon: day(
          'Swing and press',
          lift('kettlebell-swing', [3, 4], [12, 15]),
          lift('kettlebell-goblet-squat', [3, 4], [8, 12]),
          lift('kettlebell-floor-press', 3, [8, 12]),
          lift('kettlebell-row', 3, [8, 12]),
          hold('suitcase-carry', 3, [20, 35]),
          rounds(
            3,
            { restSec: 45 },
            timed('shadow-boxing', 120, 'Jab and cross only, moving your feet between them.'),
          ),
        ),
        wed: day(
          'Ten rounds',
          rounds(
            5,
            { restSec: 45 },
            timed(
              'shadow-boxing',
              [120, 180],
              'Jab and cross only, moving your feet between them.',
            ),
          ),
          rounds(
            5,
            { restSec: 45 },
            timed('shadow-boxing', [120, 180], 'Add hooks and uppercuts, in threes and fours.'),
          ),
        ),
        fri: day(
          'Clean and lunge',
          lift('kettlebell-clean', 3, [8, 8]),
          lift('kettlebell-reverse-lunge', [3, 4], [8, 12]),
          lift('push-up', 3, [8, 16]),
          lift('kettlebell-row', 3, [8, 12]),
          lift('kettlebell-deadlift', 3, [8, 12]),
          lift('plank-shoulder-tap', 3, [8, 12]),
        ),
        sun: day(
          'Rounds and a walk',
          rounds(
            4,
            { restSec: 60 },
            timed('shadow-boxing', [120, 180], 'Slip or duck after every combination.'),
          ),
          steady('brisk-walk', [18, 30]),
        ),
      },
    },
  ],
};
