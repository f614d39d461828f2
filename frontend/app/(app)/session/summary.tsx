import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Summary } from '@/components/session/Summary';
import { useSession } from '@/stores/session';

export default function SummaryRoute(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId?: string }>();
  const log = useSession(({ completed }) => completed);
  // After a reload, the log's own page tells the same story.
  if (!log || log.id !== logId) return <Redirect href={logId ? `/history/${logId}` : '/'} />;
  return <Summary log={log} />;
}
