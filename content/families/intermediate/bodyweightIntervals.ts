import { day, type Family, hold, lift, rounds, steady, timed } from '../../programs/notation';

export const bodyweightIntervals: Family = {
  id: 'bodyweight-intervals',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For people who already exercise, want to lose weight and have no weights at home. Intervals raise your fitness while strength days protect your muscle.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'bodyweight-intervals', why: 'for another round' },
  editions: [
    {
      id: 'bodyweight-intervals',
      title: 'Bodyweight Intervals',
      intro: 'A band covers the pulling, and a long walk rounds off the week.',
      weeks: 8,
      cover: 'band-pulldown',
      week: {
        mon: day(
          'Push and legs',
          lift('bulgarian-split-squat', 3, [8, 14]),
          lift('push-up', 3, [8, 16]),
          lift('band-row', 3, [12, 20]),
          lift('single-leg-glute-bridge', 3, [8, 14]),
          lift('band-overhead-press', 3, [12, 20]),
          lift('band-pulldown', 3, [12, 20]),
          hold('plank', 3, [30, 50]),
        ),
        tue: day(
          'Jump intervals',
          rounds(
            [5, 6],
            { restSec: 20 },
            timed('jumping-jack', [30, 45]),
            timed('mountain-climber', [30, 45]),
            timed('skater-hop', [30, 45]),
            timed('high-knees', [30, 45]),
          ),
          steady('march', 5, 'Ease off and let your breathing settle.'),
        ),
        thu: day(
          'Pull and legs',
          lift('band-pulldown', 3, [12, 20]),
          lift('reverse-lunge', 3, [8, 14]),
          lift('push-up', 3, [8, 16]),
          lift('band-deadlift', 3, [12, 20]),
          lift('band-row', 3, [12, 20]),
          lift('dead-bug', 3, [8, 12]),
        ),
        fri: day(
          'Mixed intervals',
          rounds(
            [5, 6],
            { restSec: 20 },
            timed('shadow-boxing', [30, 45]),
            timed('burpee', [30, 45]),
            timed('step-jack', [30, 45]),
            timed('mountain-climber', [30, 45]),
          ),
          steady('march', 5, 'Ease off and let your breathing settle.'),
        ),
        sun: day('Long walk', steady('brisk-walk', [35, 50])),
      },
    },
  ],
};
