import { day, type Family, hold, lift, rounds, steady, timed } from '../../programs/notation';

export const strengthAndEndurance: Family = {
  id: 'strength-and-endurance',
  team: 'team-endurance',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'stay_fit',
  location: 'gym',
  about:
    'For experienced trainees who want to lift well and have a big engine. Lifting and endurance take turns, so neither is done on empty legs.',
  progression: 'blocks',
  warmUpOn: 'bike',
  next: { programId: 'strength-and-endurance', why: 'for another round' },
  editions: [
    {
      id: 'strength-and-endurance',
      title: 'Strength and Endurance',
      intro: 'Running and cycling share the three cardio days.',
      weeks: 12,
      cover: 'bike',
      week: {
        mon: day(
          'Squat and bench',
          lift('back-squat', 3, [4, 10]),
          lift('bench-press', 3, [4, 10]),
          lift('chest-supported-row', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 15]),
          hold('plank', 3, [40, 60]),
        ),
        tue: day('Easy ride', steady('bike', [35, 50])),
        wed: day(
          'Deadlift and press',
          lift('deadlift', 3, [4, 8]),
          lift('overhead-press', 3, [4, 8]),
          lift('pull-up', 3, [6, 12]),
          lift('dumbbell-reverse-lunge', 3, [8, 12]),
        ),
        thu: day(
          'Treadmill intervals',
          rounds([5, 7], { restSec: 120 }, timed('treadmill-intervals', 120)),
          steady('treadmill-run', 8, 'Ease off and let your breathing settle.'),
        ),
        fri: day(
          'Bench and front squat',
          lift('bench-press', 3, [4, 10]),
          lift('front-squat', 3, [4, 10]),
          lift('seated-cable-row', 3, [8, 12]),
          lift('back-extension', 3, [12, 22]),
          lift('hanging-knee-raise', 3, [8, 15]),
        ),
        sat: day('Long jog', steady('treadmill-run', [40, 60])),
      },
    },
  ],
};
