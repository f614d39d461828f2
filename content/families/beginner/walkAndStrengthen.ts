import { day, type Family, hold, lift, steady } from '../../programs/notation';

export const walkAndStrengthen: Family = {
  id: 'walk-and-strengthen',
  team: 'team-first-steps',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For people who do little exercise at the moment and want to lose weight without a gym. Walking does most of the work, and simple strength moves look after your muscles.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'walk-and-strengthen', why: 'for another round' },
  editions: [
    {
      id: 'walk-and-strengthen',
      title: 'Walk and Strengthen',
      intro: 'The walks start at a quarter of an hour and the first push-ups are against a wall.',
      weeks: 12,
      cover: 'brisk-walk',
      week: {
        mon: day(
          'Strength basics',
          lift(['sit-to-stand', 'bodyweight-squat'], 3, [10, 15]),
          lift(['wall-push-up', 'incline-push-up'], 3, [10, 15]),
          lift('doorway-row', 3, [10, 15]),
          lift('glute-bridge', 3, [10, 18]),
          lift('bird-dog', 3, [10, 13]),
        ),
        tue: day('Short walk', steady('brisk-walk', [15, 30])),
        thu: day(
          'Strength and balance',
          lift(['sit-to-stand', 'split-squat'], 3, [10, 13]),
          lift(['wall-push-up', 'incline-push-up'], 3, [10, 15]),
          lift('doorway-row', 3, [10, 15]),
          lift('hip-hinge', 3, [10, 15]),
          hold('plank', 3, [20, 40]),
        ),
        fri: day('Brisk walk', steady('brisk-walk', [15, 30])),
        sun: day('Weekend walk', steady('brisk-walk', [20, 40])),
      },
    },
  ],
};
