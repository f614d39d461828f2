import { day, type Family, hold, lift } from '../../programs/notation';

export const weightedCalisthenics: Family = {
  id: 'weighted-calisthenics',
  team: 'team-movement',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'gain_muscle',
  location: 'home',
  about:
    'For people who can already do ten strict pull-ups and want more muscle from bodyweight training. A loaded backpack and harder leverage take the place of plates.',
  progression: 'topSet',
  warmUpOn: 'march',
  next: { programId: 'calisthenics-skills', why: 'to turn that strength into skills' },
  editions: [
    {
      id: 'weighted-calisthenics',
      title: 'Weighted Calisthenics',
      intro: 'Upper days use the bar and rings, and lower days are mostly on one leg.',
      weeks: 12,
      cover: 'weighted-pull-up',
      week: {
        mon: day(
          'Weighted pull and push',
          lift('weighted-pull-up', 3, [5, 9]),
          lift('weighted-push-up', 3, [10, 15]),
          lift('ring-row', 3, [8, 15]),
          lift('pike-push-up', 3, [8, 15]),
          lift('ring-dip', 3, [5, 9]),
          lift('prone-y-raise', 3, [10, 16]),
        ),
        tue: day(
          'Pistols and hamstrings',
          lift('pistol-squat', 3, [5, 9]),
          lift('backpack-romanian-deadlift', 3, [10, 15]),
          lift('bulgarian-split-squat', 3, [10, 15]),
          lift('single-leg-hip-thrust', 3, [10, 15]),
          lift('nordic-curl', 3, [5, 8]),
          lift('hanging-knee-raise', 3, [8, 15]),
        ),
        thu: day(
          'Weighted push and pull',
          lift('weighted-push-up', 3, [10, 15]),
          lift('weighted-pull-up', 3, [5, 9]),
          lift('ring-push-up', 3, [8, 15]),
          lift('ring-row', 3, [8, 15]),
          lift('wall-handstand-push-up', 3, [5, 9]),
        ),
        fri: day(
          'Loaded legs',
          lift('backpack-squat', 3, [10, 15]),
          lift('backpack-romanian-deadlift', 3, [10, 15]),
          lift('bulgarian-split-squat', 3, [10, 15]),
          lift('sliding-leg-curl', 3, [8, 15]),
          lift('single-leg-calf-raise', 3, [12, 22]),
          hold('hollow-hold', 3, [30, 45]),
        ),
      },
    },
  ],
};
