import { day, type Family, hold, lift, steady } from '../../programs/notation';

export const machinesAndWalk: Family = {
  id: 'machines-and-walk',
  team: 'team-first-steps',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'lose_weight',
  location: 'gym',
  about:
    'For first-time members who want to lose weight and would like the gym to feel simple. You lift on machines that guide the movement, then do some steady cardio.',
  progression: 'double',
  warmUpOn: 'treadmill-walk',
  next: { programId: 'upper-lower-finishers', why: 'to add free weights and intervals' },
  editions: [
    {
      id: 'machines-and-walk',
      title: 'Machines and Incline Walk',
      intro: 'This is the standard plan, with a short uphill walk to end each visit.',
      weeks: 8,
      cover: 'leg-press',
      week: {
        mon: day(
          'Leg press and row',
          lift('leg-press', 3, [10, 15]),
          lift('machine-chest-press', 3, [10, 15]),
          lift('machine-row', 3, [10, 15]),
          lift('seated-leg-curl', 3, [10, 15]),
          hold('plank', 3, [20, 40]),
          steady('treadmill-walk', [8, 14]),
        ),
        wed: day(
          'Hinge and pulldown',
          lift('back-extension', 3, [10, 15]),
          lift('lat-pulldown', 3, [10, 15]),
          lift('machine-shoulder-press', 3, [10, 15]),
          lift('leg-extension', 3, [10, 15]),
          lift('dead-bug', 3, [10, 13]),
          steady('treadmill-walk', [8, 14]),
        ),
        fri: day(
          'Whole-body machines',
          lift('leg-press', 3, [10, 15]),
          lift('machine-chest-press', 3, [10, 15]),
          lift('machine-row', 3, [10, 15]),
          lift('glute-bridge', 3, [10, 18]),
          hold('plank', 3, [20, 40]),
          steady('treadmill-walk', [8, 14]),
        ),
      },
    },
  ],
};
