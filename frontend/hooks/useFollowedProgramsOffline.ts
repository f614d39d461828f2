import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { useQueries, useQuery } from '@tanstack/react-query';
import { enrolmentsQuery } from '@/queries/enrolments';
import { exerciseLibraryQuery } from '@/queries/exercises';
import { exerciseRecordsQuery } from '@/queries/history';
import { weekSlotsQuery } from '@/queries/planSlots';
import { catalogueQuery, programDaysQuery, programQuery } from '@/queries/programs';
import { programStillsQuery } from '@/queries/programStills';
import { useToday } from './useNow';

function activeProgramIds(enrolments: Enrolment[]): string[] {
  return enrolments.filter(({ status }) => status === 'active').map(({ programId }) => programId);
}

/**
 * Keeps what a member needs in a basement on the phone. The reads stay observed, because the
 * offline cache drops the unobserved first, and they wait until Home has had its own answer.
 */
export function useFollowedProgramsOffline(): void {
  const thisWeek = weekStartOf(useToday());
  const { data: programIds = [], isFetchedAfterMount } = useQuery({
    ...enrolmentsQuery,
    select: activeProgramIds,
  });
  const reads = [
    weekSlotsQuery(thisWeek),
    weekSlotsQuery(addDays(thisWeek, 7)),
    ...programIds.flatMap((id) => [programDaysQuery(id), programQuery(id), programStillsQuery(id)]),
    exerciseRecordsQuery,
    exerciseLibraryQuery,
    catalogueQuery,
  ];
  useQueries({
    queries: reads.map((read) => ({ ...read, enabled: isFetchedAfterMount })),
    // Nothing here is shown, so nothing need render again.
    combine: () => null,
  });
}
