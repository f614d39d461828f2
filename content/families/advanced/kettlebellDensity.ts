import { day, type Family, hold, reps, rounds, steady } from '../../programs/notation';

export const kettlebellDensity: Family = {
  id: 'kettlebell-density',
  team: 'team-conditioning',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'lose_weight',
  location: 'home',
  about:
    'For skilled kettlebell lifters who want to get leaner and own a matched pair. Lifts are chained into rounds, and the same work gets done in less and less time.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'kettlebell-density', why: 'for another round' },
  editions: [
    {
      id: 'kettlebell-density',
      title: 'Kettlebell Density',
      intro: 'Three days of complexes are balanced by two of steady cardio.',
      weeks: 8,
      cover: 'kettlebell-clean',
      week: {
        mon: day(
          'Clean, squat and press',
          rounds(
            3,
            { restSec: [30, 15] },
            reps('kettlebell-clean', [6, 6]),
            reps('kettlebell-front-squat', [8, 12]),
            reps('kettlebell-press', [6, 10]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-swing', [12, 15]),
            reps('push-up', [12, 22]),
          ),
          hold('suitcase-carry', 3, [30, 45]),
        ),
        tue: day('Easy run', steady('easy-run', [30, 45])),
        wed: day(
          'Swing and floor press',
          rounds(
            3,
            { restSec: [30, 15] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-floor-press', [8, 12]),
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          hold('hollow-hold', 3, [30, 45]),
        ),
        fri: day(
          'Deadlift and squat',
          rounds(
            3,
            { restSec: [30, 15] },
            reps('kettlebell-deadlift', [8, 12]),
            reps('kettlebell-front-squat', [8, 12]),
            reps('push-up', [12, 22]),
            reps('kettlebell-row', [8, 12]),
          ),
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-press', [6, 10]),
          ),
          hold('side-plank', 3, [30, 45]),
        ),
        sat: day('Long walk', steady('brisk-walk', [45, 65])),
      },
    },
  ],
};
