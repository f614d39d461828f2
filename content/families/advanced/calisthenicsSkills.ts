import { day, type Family, hold, lift } from '../../programs/notation';

export const calisthenicsSkills: Family = {
  id: 'calisthenics-skills',
  team: 'team-movement',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'stay_fit',
  location: 'home',
  about:
    'For strong bodyweight trainees who want something to show for it. Skills are practised first, while you are fresh, and strength work follows.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'weighted-calisthenics', why: 'to build more muscle' },
  editions: [
    {
      id: 'calisthenics-skills',
      title: 'Calisthenics Skills',
      intro: 'Handstands open the upper days and L-sits the lower ones.',
      weeks: 12,
      cover: 'l-sit',
      week: {
        mon: day(
          'Handstand and push',
          hold('wall-handstand', 3, [20, 45], 'Practise fresh, and come down before you shake.'),
          lift(['pike-push-up', 'wall-handstand-push-up'], 3, [5, 9]),
          lift('pull-up', 3, [6, 12]),
          lift('decline-push-up', 3, [8, 15]),
          lift('table-row', 3, [8, 15]),
        ),
        tue: day(
          'L-sit and legs',
          hold('l-sit', 3, [10, 20], 'Practise fresh, and come down before you shake.'),
          lift(['single-leg-chair-squat', 'pistol-squat'], 3, [5, 9]),
          lift('single-leg-hip-thrust', 3, [10, 15]),
          lift('cossack-squat', 3, [8, 12]),
          lift('sliding-leg-curl', 3, [8, 15]),
        ),
        thu: day(
          'Crow and pull',
          hold('crow-hold', 3, [10, 20], 'Practise fresh, and come down before you shake.'),
          lift('chin-up', 3, [6, 12]),
          lift(['diamond-push-up', 'archer-push-up'], 3, [5, 9]),
          lift('table-row', 3, [8, 15]),
          hold('hollow-hold', 3, [30, 45]),
        ),
        fri: day(
          'L-sit and hinge',
          hold('l-sit', 3, [10, 20], 'Practise fresh, and come down before you shake.'),
          lift('bulgarian-split-squat', 3, [10, 15]),
          lift('single-leg-deadlift', 3, [10, 15]),
          lift('single-leg-hip-thrust', 3, [10, 15]),
          lift('single-leg-calf-raise', 3, [12, 22]),
        ),
      },
    },
  ],
};
