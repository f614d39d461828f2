import { day, type Family, hold, lift, rounds, steady, timed } from '../../programs/notation';

export const liftTwoCardioTwo: Family = {
  id: 'lift-two-cardio-two',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'stay_fit',
  location: 'gym',
  about:
    'For all-rounders who want to be reasonably strong and reasonably fit without specialising. Lifting and cardio get their own days.',
  progression: 'double',
  warmUpOn: 'rower',
  next: { programId: 'strength-and-endurance', why: 'to train both sides harder' },
  editions: [
    {
      id: 'lift-two-cardio-two',
      title: 'Lift Two, Cardio Two',
      intro: 'One cardio day is steady and the other is intervals.',
      weeks: 12,
      cover: 'treadmill-run',
      week: {
        mon: day(
          'Squat and bench',
          lift('back-squat', 3, [6, 10]),
          lift('bench-press', 3, [6, 10]),
          lift('seated-cable-row', 3, [8, 12]),
          lift('dumbbell-romanian-deadlift', 3, [8, 12]),
          hold('plank', 3, [30, 50]),
        ),
        tue: day('Steady jog', steady('treadmill-run', [25, 40])),
        thu: day(
          'Hinge and pull',
          lift('trap-bar-deadlift', 3, [6, 10]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('incline-dumbbell-press', 3, [8, 12]),
          lift('dumbbell-reverse-lunge', 3, [8, 12]),
          lift('face-pull', 3, [10, 15]),
          lift('pallof-press', 3, [8, 12]),
        ),
        sat: day(
          'Bike intervals',
          rounds([6, 10], { restSec: 90 }, timed('bike-intervals', 60)),
          steady('bike', 8, 'Ease off and let your breathing settle.'),
        ),
      },
    },
  ],
};
