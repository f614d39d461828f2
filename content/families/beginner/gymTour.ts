import { day, type Family, hold, lift, steady } from '../../programs/notation';

export const gymTour: Family = {
  id: 'gym-tour',
  team: 'team-first-steps',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'stay_fit',
  location: 'gym',
  about:
    'For new joiners who want to get fit and learn their way round the club. The core of each session stays the same while one station keeps changing.',
  progression: 'double',
  warmUpOn: 'bike',
  next: { programId: 'machine-foundations', why: 'to start building muscle' },
  editions: [
    {
      id: 'gym-tour',
      title: 'The Gym Tour',
      intro: 'You meet a new machine at every visit.',
      weeks: 6,
      cover: 'machine-chest-press',
      week: {
        mon: day(
          'Machine floor',
          lift('leg-press', 3, [8, 12]),
          lift('machine-chest-press', 3, [8, 12]),
          lift('machine-row', 3, [8, 12]),
          lift('back-extension', 3, [8, 15]),
          lift(
            [
              'leg-extension',
              'seated-leg-curl',
              'pec-deck',
              'hip-abduction',
              'lying-leg-curl',
              'machine-calf-raise',
            ],
            3,
            [10, 15],
          ),
          hold('plank', 3, [20, 40]),
          steady('bike', [8, 12]),
        ),
        thu: day(
          'Dumbbells and cables',
          lift('goblet-squat', 3, [8, 12]),
          lift('dumbbell-bench-press', 3, [8, 12]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          lift(
            [
              'cable-curl',
              'triceps-pushdown',
              'face-pull',
              'cable-fly',
              'straight-arm-pulldown',
              'cable-kickback',
            ],
            3,
            [10, 15],
          ),
          lift('dead-bug', 3, [8, 12]),
          steady('treadmill-walk', [8, 12]),
        ),
      },
    },
  ],
};
