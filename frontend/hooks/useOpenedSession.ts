import type { ProgramDay } from '@gym/domain/contracts/programs';
import { startSession } from '@gym/domain/rules/session/start';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useEnrolments } from '@/queries/enrolments';
import { useProgram, useProgramDays } from '@/queries/programs';
import { useSession, useSessionStore } from '@/stores/session';
import { allOf, type Loadable, mapLoadable } from '@/utils/loadable';
import type { SessionAddress } from '@/utils/sessionLink';
import { useLifter } from './useLifter';

export type Stage = 'opening' | 'running' | 'anotherUnfinished' | 'completed' | 'ended';

interface Opened {
  stage: Stage;
  /** The read behind 'opening'. Null if the program has no such day, or the day no exercises. */
  day: Loadable<ProgramDay | null>;
}

/** Resumes the day's session if it is the one under way, and starts it if none is. */
export function useOpenedSession({
  programId,
  dayId,
  enrolmentId,
  slotId,
}: SessionAddress): Opened {
  const store = useSessionStore();
  const restored = useSession((state) => state.restored);
  const logId = useSession(({ session }) => session?.logId);
  const dayUnderWay = useSession(({ underWay, session }) =>
    underWay ? session?.programDayId : undefined,
  );
  const completedId = useSession(({ completed }) => completed?.id);
  const [shownId, setShownId] = useState<string>();
  if (dayUnderWay === dayId && shownId !== logId) setShownId(logId);

  const { lifter, loading } = useLifter();
  const program = useProgram(programId);
  const days = useProgramDays(programId);
  const followed = useEnrolments().data?.find((enrolment) => enrolment.programId === programId);
  // Offline, the enrolment may be the only place that has the title.
  const programTitle = (program.data ?? followed?.program)?.title;
  const reads = programTitle === undefined ? allOf({ program, days }) : allOf({ days });
  const day = mapLoadable(
    reads,
    (read) => read.days.find(({ id, exercises }) => id === dayId && exercises.length > 0) ?? null,
  );
  const [newId] = useState(randomUUID);

  // Until the member's first edit, fresher numbers may still replace those of the offline cache.
  const mayOpen = restored && !loading && !dayUnderWay && (!shownId || shownId === logId);
  useEffect(() => {
    if (!mayOpen || !day.data || programTitle === undefined) return;
    const opening = { logId: newId, day: day.data, programTitle, enrolmentId, planSlotId: slotId };
    store.getState().open(startSession(opening, { ...lifter, now: Date.now() }));
  }, [store, mayOpen, day.data, programTitle, enrolmentId, slotId, lifter, newId]);
  if (logId === newId && !shownId) setShownId(newId);

  if (shownId && shownId === logId) return { stage: 'running', day };
  if (shownId && shownId === completedId) return { stage: 'completed', day };
  if (dayUnderWay) return { stage: 'anotherUnfinished', day };
  return { stage: shownId ? 'ended' : 'opening', day };
}
