import {
  historyApi,
  type ExerciseRecord,
  type Performance,
  type TrainingWeeks,
} from '@gym/domain/contracts/history';
import { foldLogs, seriesWithLogs } from '@gym/domain/rules/records';
import { weeksWithLogs } from '@gym/domain/rules/trainingWeeks';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { callerFor } from '@/services/api';
import { phoneZone, today } from '@/utils/dates';
import type { Loadable } from '@/utils/loadable';
import { useCountedLogs } from './countedLogs';
import { everyPage } from './paging';

const call = callerFor(historyApi);

/** The server's records alone, to fetch ahead of a session. */
export const exerciseRecordsQuery: UseQueryOptions<ExerciseRecord[]> = {
  queryKey: ['history', 'records'],
  queryFn: ({ signal }) => everyPage((query) => call('GET /exercise-records', { query, signal })),
  meta: { offline: true },
};

/** Last time's numbers and the records, queued logs included. Find one by its `exerciseKey`. */
export function useExerciseRecords(): Loadable<ExerciseRecord[]> {
  const logs = useCountedLogs();
  const select = useCallback((records: ExerciseRecord[]) => foldLogs(records, logs), [logs]);
  return useQuery({ ...exerciseRecordsQuery, select });
}

/** Queued logs included. The last week is always the phone's current one, even offline. */
export function useTrainingWeeks(): Loadable<TrainingWeeks> {
  const logs = useCountedLogs();
  const date = today();
  return useQuery({
    queryKey: ['history', 'weeks'],
    queryFn: ({ signal }) => call('GET /training-weeks', { signal }),
    select: useCallback(
      (known: TrainingWeeks) => weeksWithLogs(known, logs, { zone: phoneZone(), today: date }),
      [logs, date],
    ),
    meta: { offline: true },
  });
}

/** An exercise's latest performances, oldest first and queued logs included. */
export function useExerciseSeries(key: string, limit: number): Loadable<Performance[]> {
  const logs = useCountedLogs();
  return useQuery({
    queryKey: ['history', 'series', key, limit],
    queryFn: async ({ signal }) =>
      (await call('GET /exercise-series', { query: { key, limit }, signal })).performances,
    select: useCallback(
      (known: Performance[]) => seriesWithLogs(known, logs, key).slice(-limit),
      [logs, key, limit],
    ),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}
