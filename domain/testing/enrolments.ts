import type { Enrolment } from '../contracts/enrolments';
import { aProgram } from './programs';

/** Two weeks of three days, with ids from `<id>-1` to `<id>-6`. */
export function anEnrolment(id: string, changes: Partial<Enrolment> = {}): Enrolment {
  return {
    id,
    userId: 'sam',
    programId: id,
    program: aProgram(id, { weeks: 2, daysPerWeek: 3 }),
    startedAt: '2027-01-04',
    status: 'active',
    progress: 0,
    dayIds: [1, 2, 3, 4, 5, 6].map((day) => `${id}-${day}`),
    completedDayIds: [],
    missedDayIds: [],
    weekdays: [],
    ...changes,
  };
}
