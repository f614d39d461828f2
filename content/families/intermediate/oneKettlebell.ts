import { day, type Family, hold, lift, reps, rounds } from '../../programs/notation';

export const oneKettlebell: Family = {
  id: 'one-kettlebell',
  team: 'team-home',
  added: '2027-01-04',
  level: 'intermediate',
  goal: 'stay_fit',
  location: 'home',
  about:
    'For minimalists who know the basic lifts and own one kettlebell. Choose a bell that you can press about eight times.',
  progression: 'double',
  warmUpOn: 'march',
  next: { programId: 'one-kettlebell', why: 'for another round' },
  editions: [
    {
      id: 'one-kettlebell',
      title: 'One Kettlebell',
      intro: 'Moves are paired, so you get through more in the same time as the rests shorten.',
      weeks: 8,
      cover: 'kettlebell-swing',
      week: {
        mon: day(
          'Swing and press',
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-press', [6, 10]),
          ),
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          lift('push-up', 3, [8, 16]),
          hold('suitcase-carry', 3, [20, 35]),
        ),
        wed: day(
          'Squat and floor press',
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-goblet-squat', [8, 12]),
            reps('kettlebell-floor-press', [8, 12]),
          ),
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-deadlift', [8, 12]),
            reps('kettlebell-row', [8, 12]),
          ),
          hold('plank', 3, [30, 50]),
        ),
        fri: day(
          'Lunge and swing',
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-reverse-lunge', [8, 12]),
            reps('push-up', [8, 16]),
          ),
          rounds(
            3,
            { restSec: [45, 30] },
            reps('kettlebell-swing', [12, 15]),
            reps('kettlebell-row', [8, 12]),
          ),
          lift('dead-bug', 3, [8, 12]),
        ),
      },
    },
  ],
};
