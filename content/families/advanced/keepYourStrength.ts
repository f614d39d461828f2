import { day, type Family, hold, lift, steady } from '../../programs/notation';

export const keepYourStrength: Family = {
  id: 'keep-your-strength',
  team: 'team-strength',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'lose_weight',
  location: 'gym',
  about:
    'For experienced lifters on a diet. Heavy sets tell your body to keep its muscle, and holding your numbers while you get lighter counts as progress.',
  progression: 'topSet',
  warmUpOn: 'bike',
  next: { programId: 'keep-your-strength', why: 'for another round' },
  editions: [
    {
      id: 'keep-your-strength',
      title: 'Keep Your Strength',
      intro: 'Three whole-body days are separated by uphill walks that cost little recovery.',
      weeks: 12,
      cover: 'treadmill-walk',
      week: {
        mon: day(
          'Heavy squat',
          lift('back-squat', 3, [5, 8]),
          lift('bench-press', 3, [5, 8]),
          lift('chest-supported-row', 3, [8, 12]),
          lift('lying-leg-curl', 3, [10, 15]),
          lift('hanging-knee-raise', 3, [8, 15]),
        ),
        tue: day('Incline walk', steady('treadmill-walk', [35, 55])),
        wed: day(
          'Heavy deadlift',
          lift('deadlift', 3, [5, 8]),
          lift('overhead-press', 3, [5, 8]),
          lift('pull-up', 3, [6, 12]),
          lift('leg-press', 3, [8, 12]),
          lift('cable-fly', 3, [10, 15]),
        ),
        fri: day(
          'Heavy bench',
          lift('bench-press', 3, [5, 8]),
          lift('front-squat', 3, [5, 8]),
          lift('barbell-row', 3, [8, 12]),
          lift('romanian-deadlift', 3, [8, 12]),
          hold('plank', 3, [40, 60]),
        ),
        sat: day('Long incline walk', steady('treadmill-walk', [40, 60])),
      },
    },
  ],
};
