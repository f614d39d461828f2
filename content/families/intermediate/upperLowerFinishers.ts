import { day, type Family, hold, lift, rounds, steady, timed } from '../../programs/notation';

export const upperLowerFinishers: Family = {
  id: 'upper-lower-finishers',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'lose_weight',
  location: 'gym',
  about:
    'For lifters with six months or more behind them who are eating less and want to keep their muscle. The weights come first and a short burst of cardio ends the session.',
  progression: 'double',
  warmUpOn: 'bike',
  next: { programId: 'keep-your-strength', why: 'for heavier lifting while you diet' },
  editions: [
    {
      id: 'upper-lower-finishers',
      title: 'Upper/Lower with Finishers',
      intro: 'The finishers are on the bike, which is kind to tired legs.',
      weeks: 12,
      cover: 'bench-press',
      week: {
        mon: day(
          'Upper, bench first',
          lift('bench-press', 3, [8, 10]),
          lift('seated-cable-row', 3, [8, 12]),
          lift('seated-dumbbell-press', 3, [8, 12]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('triceps-pushdown', 3, [10, 15]),
          rounds([5, 8], { restSec: 60 }, timed('bike-intervals', 30)),
        ),
        tue: day(
          'Lower, squat first',
          lift('back-squat', 3, [8, 10]),
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          lift('leg-extension', 3, [10, 15]),
          hold('plank', 3, [30, 50]),
          steady('bike', [12, 18]),
        ),
        thu: day(
          'Upper, row first',
          lift('chest-supported-row', 3, [8, 12]),
          lift('incline-dumbbell-press', 3, [8, 12]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('lateral-raise', 3, [10, 15]),
          lift('dumbbell-curl', 3, [10, 15]),
          rounds([5, 8], { restSec: 60 }, timed('bike-intervals', 30)),
        ),
        fri: day(
          'Lower, hinge first',
          lift('romanian-deadlift', 3, [8, 10]),
          lift('leg-press', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 15]),
          lift('hanging-knee-raise', 3, [8, 12]),
          steady('bike', [12, 18]),
        ),
      },
    },
  ],
};
