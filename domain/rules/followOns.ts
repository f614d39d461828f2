import type { Enrolment } from '../contracts/enrolments';
import { Level, type ProgramSummary } from '../contracts/programs';
import { canBeDoneWith, searchPrograms } from './programSearch';

export interface FollowOn {
  program: ProgramSummary;
  reason: 'step_up' | 'same_level' | 'new_goal';
}

/** After a shorter program, more at the same level is offered ahead of the step up. */
const WEEKS_BEFORE_STEPPING_UP = 8;

const levelRank = ({ level }: ProgramSummary): number => Level.options.indexOf(level);

function reasonFor(
  program: ProgramSummary,
  finished: ProgramSummary,
): FollowOn['reason'] | undefined {
  const rise = levelRank(program) - levelRank(finished);
  if (program.goal !== finished.goal) return rise === 0 ? 'new_goal' : undefined;
  if (rise === 1) return 'step_up';
  return rise === 0 ? 'same_level' : undefined;
}

/** How much of the member's routine would change, where 1 is ten minutes a session. */
function upheaval(program: ProgramSummary, finished: ProgramSummary): number {
  return (
    2 * Math.abs(program.daysPerWeek - finished.daysPerWeek) +
    Math.abs(program.minutes - finished.minutes) / 10 +
    // Another edition of the same family would feel like doing it again.
    (program.familyId === finished.familyId ? 3 : 0) +
    (program.location === 'home' && !canBeDoneWith(program, finished.equipment) ? 10 : 0)
  );
}

/**
 * Up to three programs to follow after finishing one, each for a different reason. They are done in
 * the same place, skip no level, and are not ones that the member follows or has completed.
 */
export function followOns(
  catalogue: readonly ProgramSummary[],
  finished: ProgramSummary,
  enrolments: readonly Pick<Enrolment, 'programId' | 'status'>[],
): FollowOn[] {
  const known = enrolments
    .filter(({ status }) => status !== 'left')
    .map(({ programId }) => programId);
  const nearestFirst = searchPrograms(catalogue, { location: finished.location })
    .filter(({ id }) => id !== finished.id && !known.includes(id))
    .sort((a, b) => upheaval(a, finished) - upheaval(b, finished));
  const reasons: FollowOn['reason'][] =
    finished.weeks >= WEEKS_BEFORE_STEPPING_UP
      ? ['step_up', 'same_level', 'new_goal']
      : ['same_level', 'step_up', 'new_goal'];

  return reasons.flatMap((reason) => {
    const program = nearestFirst.find((each) => reasonFor(each, finished) === reason);
    return program ? { program, reason } : [];
  });
}
