import { foldLogs } from '../../records';
import { startSession } from '../start';

export const START = Date.parse('2027-01-10T22:45:00Z');

const libraryEntry = (id, name, load, extra = {}) => ({
  id,
  name,
  load,
  stepKg: 2.5,
  pattern: 'horizontal_push',
  measure: 'reps',
  perSide: false,
  ...extra,
});

export const library = [
  libraryEntry('bench', 'Bench Press', 'barbell'),
  libraryEntry('row', 'Cable Row', 'stack'),
  libraryEntry('push-up', 'Push-Up', 'none'),
  libraryEntry('plank', 'Plank', 'none', { pattern: 'trunk', measure: 'time' }),
];

export const bench = {
  name: 'Bench Press',
  exerciseId: 'bench',
  sets: 3,
  reps: 8,
  repsMax: 12,
  restSec: 90,
};
export const row = { name: 'Cable Row', exerciseId: 'row', sets: 3, reps: 10 };
export const pushUp = { name: 'Push-Up', exerciseId: 'push-up', sets: 2, reps: 10 };
export const plank = { name: 'Plank', exerciseId: 'plank', sets: 2, durationSec: 30 };

const lastTime = {
  id: 'last-time',
  doneAt: '2027-01-07T18:00:00Z',
  entries: [{ exercise: 'Bench Press', exerciseId: 'bench', sets: 3, reps: 9, weightKg: 30 }],
};

/** A member who benched 3 × 9 at 30 kg three days ago, and has done nothing else. */
export const lifter = {
  library: Object.fromEntries(library.map((each) => [each.id, each])),
  records: foldLogs([], [lastTime]),
  unit: 'kg',
  now: START,
};

export function sessionOf(...exercises) {
  const day = { id: 'day-1', programId: 'program', week: 1, day: 1, title: 'Upper', exercises };
  const logId = '7f1c1b9e-3c0a-4f5e-9d55-0b6f6f0c2a11';
  return startSession({ logId, day, programTitle: 'First Barbell' }, lifter);
}
