import type { SessionLog } from '@gym/domain/contracts/sessionLogs';

export const squat = { exercise: 'Back Squat', exerciseId: 'back-squat', reps: 8, weightKg: 62.5 };

/** Finished in Paris on Monday 11 January 2027 at 00:30, after 35 minutes. */
export function aStoredLog(changes: Partial<SessionLog> = {}): SessionLog {
  return {
    id: '0b8f5d52-6c0e-4a57-9d53-1f0c6a3f7e21',
    userId: 'sam',
    programId: 'strength',
    programTitle: 'First Barbell',
    programDayId: 'strength-w1d1',
    dayTitle: 'Full body A',
    week: 1,
    day: 1,
    easy: false,
    startedAt: '2027-01-10T22:55:00.000Z',
    doneAt: '2027-01-10T23:30:00.000Z',
    entries: [{ ...squat, sets: 2 }],
    ...changes,
  };
}
