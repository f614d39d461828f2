import { day, type Family, hold, lift } from '../../programs/notation';

export const twoDumbbells: Family = {
  id: 'two-dumbbells',
  team: 'team-home',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'gain_muscle',
  location: 'home',
  about:
    'For beginners who want to build muscle with a pair of adjustable dumbbells and a patch of floor. No bench is needed.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'dumbbell-and-bench', why: 'once you want a fourth day and have a bench' },
  editions: [
    {
      id: 'two-dumbbells',
      title: 'Two Dumbbells',
      intro: 'Three whole-body sessions cover the lifts that you will keep using for years.',
      weeks: 8,
      cover: 'goblet-squat',
      week: {
        mon: day(
          'Squat and press',
          lift('goblet-squat', 3, [8, 12]),
          lift('dumbbell-floor-press', 3, [8, 12]),
          lift('one-arm-dumbbell-row', 3, [8, 12]),
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          hold('plank', 3, [20, 40]),
        ),
        wed: day(
          'Hinge and overhead',
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          lift('dumbbell-shoulder-press', 3, [8, 12]),
          lift('dumbbell-bent-over-row', 3, [8, 12]),
          lift('dumbbell-split-squat', 3, [8, 12]),
          lift('dumbbell-curl', 3, [10, 12]),
        ),
        fri: day(
          'Bridge and row',
          lift('goblet-squat', 3, [8, 12]),
          lift('dumbbell-floor-press', 3, [8, 12]),
          lift('dumbbell-bent-over-row', 3, [8, 12]),
          lift('dumbbell-glute-bridge', 3, [8, 12]),
          lift('dead-bug', 3, [8, 12]),
        ),
      },
    },
  ],
};
