import type { Lifter } from '@gym/domain/rules/session/start';
import { useMemo } from 'react';
import { useExerciseLibrary } from '@/queries/exercises';
import { useExerciseRecords } from '@/queries/history';
import { useUser } from '@/stores/account';

interface LifterSoFar {
  lifter: Omit<Lifter, 'now'>;
  /** A first answer is on its way. If none can come, a session runs without suggestions. */
  loading: boolean;
}

export function useLifter(): LifterSoFar {
  const { weightUnit: unit } = useUser();
  const library = useExerciseLibrary();
  const records = useExerciseRecords();
  return {
    lifter: useMemo(
      () => ({ library: library.data ?? {}, records: records.data ?? [], unit }),
      [library.data, records.data, unit],
    ),
    loading: [library, records].some(
      ({ data, fetchStatus }) => !data && fetchStatus === 'fetching',
    ),
  };
}
