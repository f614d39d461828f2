import { day, type Family, hold, lift } from '../../programs/notation';

export const machineFoundations: Family = {
  id: 'machine-foundations',
  team: 'team-first-steps',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'gain_muscle',
  location: 'gym',
  about:
    'For new lifters who want to build muscle but are wary of free weights. Machines hold you in position, so you can work hard safely from the first month.',
  progression: 'double',
  warmUpOn: 'bike',
  next: { programId: 'machine-foundations', why: 'for another round' },
  editions: [
    {
      id: 'machine-foundations',
      title: 'Machine Foundations',
      intro:
        'Every visit trains the whole body, and the main machines come round often enough to learn them well.',
      weeks: 8,
      cover: 'back-extension',
      week: {
        mon: day(
          'Leg press day',
          lift('leg-press', 3, [8, 12]),
          lift('machine-chest-press', 3, [8, 12]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 12]),
          hold('plank', 3, [20, 40]),
        ),
        wed: day(
          'Shoulder press day',
          lift('back-extension', 3, [8, 15]),
          lift('machine-shoulder-press', 3, [8, 12]),
          lift('machine-row', 3, [8, 12]),
          lift('leg-extension', 3, [10, 12]),
          lift('pec-deck', 3, [10, 12]),
        ),
        fri: day(
          'Chest press day',
          lift('machine-chest-press', 3, [8, 12]),
          lift('leg-press', 3, [8, 12]),
          lift('machine-row', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 12]),
          lift('dead-bug', 3, [8, 12]),
        ),
      },
    },
  ],
};
