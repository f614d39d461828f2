import { useMemo } from 'react';
import { useQueuedLogs, type QueuedLog } from '@/stores/outbox';

/** The queued logs that earn progress and ticks: all but those the server has refused. */
export function useCountedLogs(): QueuedLog[] {
  const logs = useQueuedLogs();
  return useMemo(() => logs.filter(({ status }) => status !== 'refused'), [logs]);
}
