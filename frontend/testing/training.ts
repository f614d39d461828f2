import { useOutbox } from '@/stores/outbox';

/** Wednesday 6 January 2027, with timers left real. */
export function pinDate() {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 6, 10).getTime());
}

export function queueLogs(...logs) {
  const queued = logs.map((log, index) => ({ id: `log-${index}`, status: 'waiting', ...log }));
  useOutbox.setState({ sam: { logs: queued, unreadable: 0 } });
}
