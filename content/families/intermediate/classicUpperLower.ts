import { day, type Family, hold, lift } from '../../programs/notation';

export const classicUpperLower: Family = {
  id: 'classic-upper-lower',
  team: 'team-physique',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'gain_muscle',
  location: 'gym',
  about:
    'For lifters who have outgrown whole-body beginner plans. Splitting the body in two gives each muscle more work and still trains it twice a week.',
  progression: 'double',
  warmUpOn: 'bike',
  next: { programId: 'classic-upper-lower', why: 'for another round' },
  editions: [
    {
      id: 'classic-upper-lower',
      title: 'Classic Upper/Lower',
      intro: 'Barbell lifts open each day, with dumbbells and machines behind them.',
      weeks: 12,
      cover: 'back-squat',
      week: {
        mon: day(
          'Upper, bench first',
          lift('bench-press', 3, [6, 10]),
          lift('barbell-row', 3, [6, 10]),
          lift('incline-dumbbell-press', 3, [8, 12]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('lateral-raise', 3, [10, 15]),
          lift('triceps-pushdown', 3, [10, 15]),
        ),
        tue: day(
          'Lower, squat first',
          lift('back-squat', 3, [6, 10]),
          lift('romanian-deadlift', 3, [6, 10]),
          lift('leg-press', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 15]),
          lift('machine-calf-raise', 3, [10, 15]),
          lift('hanging-knee-raise', 3, [6, 12]),
        ),
        thu: day(
          'Upper, press first',
          lift('overhead-press', 3, [6, 10]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('dumbbell-bench-press', 3, [8, 12]),
          lift('seated-cable-row', 3, [8, 12]),
          lift('cable-fly', 3, [10, 15]),
          lift('dumbbell-curl', 3, [10, 15]),
        ),
        fri: day(
          'Lower, deadlift first',
          lift('deadlift', 3, [6, 9]),
          lift('hack-squat', 3, [8, 12]),
          lift('dumbbell-walking-lunge', 3, [8, 12]),
          lift('lying-leg-curl', 3, [10, 15]),
          lift('machine-calf-raise', 3, [10, 15]),
          hold('plank', 3, [30, 50]),
        ),
      },
    },
  ],
};
