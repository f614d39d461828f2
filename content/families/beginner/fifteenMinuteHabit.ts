import { day, type Family, reps, rounds, steady, timed } from '../../programs/notation';

export const fifteenMinuteHabit: Family = {
  id: 'fifteen-minute-habit',
  team: 'team-home',
  added: '2027-01-04',
  level: 'beginner',
  goal: 'stay_fit',
  location: 'home',
  about:
    'For anyone whose plans to exercise keep losing to a full diary. The sessions are short enough that there is always time, because the habit matters most.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'fifteen-minute-habit', why: 'for another round' },
  editions: [
    {
      id: 'fifteen-minute-habit',
      title: 'The Fifteen-Minute Habit',
      intro: 'Strength circuits alternate with brisk cardio, all with no equipment.',
      weeks: 8,
      cover: 'bodyweight-squat',
      week: {
        mon: day(
          'Strength circuit',
          rounds(
            3,
            { restSec: [30, 20] },
            reps('bodyweight-squat', [8, 15]),
            reps('incline-push-up', [8, 15]),
            reps('doorway-row', [8, 15]),
            reps('glute-bridge', [10, 18]),
            timed('plank', [20, 40]),
          ),
        ),
        tue: day('Brisk walk', steady('brisk-walk', [10, 13])),
        thu: day(
          'Second circuit',
          rounds(
            3,
            { restSec: [30, 20] },
            reps('bodyweight-squat', [8, 15]),
            reps('incline-push-up', [8, 15]),
            reps('doorway-row', [8, 15]),
            reps('hip-hinge', [8, 15]),
            reps('dead-bug', [8, 12]),
          ),
        ),
        sat: day(
          'Indoor cardio',
          rounds(
            3,
            { restSec: 15 },
            timed('march', [40, 55]),
            timed('step-jack', [40, 55]),
            timed('shadow-boxing', [40, 55]),
          ),
        ),
      },
    },
  ],
};
