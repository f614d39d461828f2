import { day, type Family, hold, lift, reps, rounds, steady, timed } from '../../programs/notation';

export const busySeason: Family = {
  id: 'busy-season',
  team: 'team-strength',
  added: '2027-01-04',
  level: 'advanced',
  goal: 'stay_fit',
  location: 'gym',
  about:
    'For experienced trainees going through a new job, a new baby or exams. Keeping strength takes far less than building it, as long as the weights stay heavy.',
  progression: 'topSet',
  warmUpOn: 'rower',
  next: { programId: 'strength-and-endurance', why: 'when you have time again' },
  editions: [
    {
      id: 'busy-season',
      title: 'Busy-Season Maintenance',
      intro: 'Two heavy whole-body days and two rows keep everything ticking over.',
      weeks: 12,
      cover: 'incline-bench-press',
      walking: 110,
      week: {
        mon: day(
          'Squat and bench',
          lift('back-squat', 4, [5, 8]),
          lift('bench-press', 4, [5, 8]),
          lift('pull-up', 4, [6, 12]),
          lift('back-extension', 3, [12, 22]),
          hold('plank', 3, [40, 60]),
        ),
        tue: day('Steady row', steady('rower', [25, 32])),
        thu: day(
          'Deadlift and incline',
          lift('deadlift', 4, [4, 7]),
          lift('incline-bench-press', 4, [5, 8]),
          lift('barbell-row', 4, [8, 12]),
          lift('dumbbell-reverse-lunge', 3, [8, 12]),
        ),
        sat: day(
          'Rowing intervals',
          rounds(
            [6, 8],
            { restSec: 90 },
            timed('rower-intervals', 60, 'About 8 out of 10 for effort.'),
          ),
          steady('rower', 8, 'Ease off and let your breathing settle.'),
        ),
      },
    },
    {
      id: 'busy-season-half-hour',
      title: 'Four Half-Hours to Hold Your Ground',
      intro:
        'Each visit is two or three lifts and nothing else, so most of your cardio is walking.',
      weeks: 8,
      cover: 'barbell-row',
      walking: 150,
      week: {
        mon: day(
          'Bench and row',
          lift('bench-press', 4, [5, 8]),
          lift('barbell-row', 4, [5, 8]),
          lift('hanging-knee-raise', 3, [10, 16]),
        ),
        tue: day(
          'Squat and hinge',
          lift('back-squat', 4, [5, 8]),
          lift('romanian-deadlift', 4, [5, 8]),
        ),
        thu: day(
          'Incline and pull-up',
          lift('incline-bench-press', 4, [5, 8]),
          lift('weighted-pull-up', 4, [5, 9]),
          lift('lateral-raise', 3, [10, 15]),
        ),
        fri: day(
          'Trap bar and leg press',
          lift('trap-bar-deadlift', 4, [5, 8]),
          lift('leg-press', 4, [8, 12]),
          lift('pallof-press', 3, [8, 12]),
        ),
      },
    },
    {
      id: 'busy-season-machines',
      title: 'Maintenance Without Waiting for a Rack',
      intro: 'Machines and dumbbells need no setting up, and the bike is always free.',
      weeks: 6,
      cover: 'bike',
      walking: 110,
      week: {
        mon: day(
          'Machines A',
          lift('hack-squat', 4, [6, 10]),
          lift('machine-chest-press', 3, [6, 10]),
          lift('machine-row', 3, [8, 12]),
          lift('seated-leg-curl', 3, [10, 15]),
          lift('cable-crunch', 3, [10, 15]),
        ),
        wed: day('Steady ride', steady('bike', [28, 34])),
        fri: day(
          'Machines B',
          lift('leg-press', 4, [6, 10]),
          lift('incline-dumbbell-press', 3, [6, 10]),
          lift('lat-pulldown', 3, [8, 12]),
          lift('dumbbell-hip-thrust', 3, [8, 12]),
          lift('face-pull', 3, [10, 15]),
        ),
        sun: day(
          'Bike intervals',
          rounds(
            [8, 10],
            { restSec: 80 },
            timed('bike-intervals', 40, 'About 8 out of 10 for effort.'),
          ),
          steady('bike', 8, 'Ease off and let your breathing settle.'),
        ),
      },
    },
    {
      id: 'busy-season-fortnight',
      title: 'Two Crowded Weeks',
      intro: 'For the worst fortnight of the year: paired lifts and two jogs.',
      weeks: 2,
      cover: 'dip',
      progression: 'double',
      walking: 100,
      week: {
        mon: day(
          'Pairs A',
          rounds(
            4,
            { restSec: 30, roundRestSec: 90 },
            reps('front-squat', [8, 12]),
            reps('chin-up', [6, 9]),
          ),
          rounds(
            4,
            { restSec: 30, roundRestSec: 90 },
            reps('dumbbell-bench-press', [8, 12]),
            reps('dumbbell-romanian-deadlift', [8, 12]),
          ),
          hold('side-plank', 2, [30, 35]),
        ),
        wed: day(
          'Easy jog',
          steady('treadmill-run', [25, 27], 'Easy pace: you should be able to chat.'),
        ),
        fri: day(
          'Pairs B',
          rounds(
            4,
            { restSec: 30, roundRestSec: 90 },
            reps('trap-bar-deadlift', [8, 12]),
            reps('dip', [8, 11]),
          ),
          rounds(
            4,
            { restSec: 30, roundRestSec: 90 },
            reps('dumbbell-walking-lunge', [8, 12]),
            reps('chest-supported-row', [8, 12]),
          ),
          lift('reverse-crunch', 2, [10, 13]),
        ),
        sun: day(
          'Jog with efforts',
          steady('treadmill-run', 12),
          rounds(
            [5, 6],
            { restSec: 60 },
            timed('treadmill-intervals', 60, 'Firm but controlled: about 7 out of 10.'),
          ),
          steady('treadmill-run', 4, 'Ease off and let your breathing settle.'),
        ),
      },
    },
    {
      id: 'busy-season-weekend',
      title: 'Short Weekdays, One Long Weekend',
      intro: 'Two quick weekday visits are backed by longer sessions on Saturday and Sunday.',
      weeks: 16,
      cover: 'deadlift',
      walking: 90,
      week: {
        tue: day(
          'Quick bench and squat',
          lift('bench-press', 3, [5, 8]),
          lift('front-squat', 4, [5, 8]),
          lift('inverted-row', 4, [8, 15]),
        ),
        thu: day(
          'Quick intervals',
          rounds(
            [8, 10],
            { restSec: 75 },
            timed('rower-intervals', 45, 'About 8 out of 10 for effort.'),
          ),
          steady('rower', 8, 'Ease off and let your breathing settle.'),
        ),
        sat: day(
          'The long lift',
          lift('deadlift', 4, [4, 7]),
          lift('overhead-press', 3, [5, 8]),
          lift('pull-up', 4, [6, 12]),
          lift('dumbbell-bulgarian-split-squat', 3, [8, 12]),
          lift('dumbbell-bench-press', 3, [8, 12]),
          lift('lying-leg-curl', 3, [10, 15]),
          hold('farmers-carry', 3, [40, 60]),
        ),
        sun: day(
          'The long jog',
          steady('treadmill-run', [40, 60], 'Easy pace: you should be able to chat.'),
        ),
      },
    },
  ],
};
