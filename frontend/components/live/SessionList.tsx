import type { ReactNode } from 'react';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';
import { useLiveSessions } from '@/queries/liveSessions';
import { OFFLINE_MESSAGE } from '@/utils/errors';
import { SessionCard } from './SessionCard';

export function SessionList({
  whose,
  empty,
}: {
  whose: 'all' | 'own';
  empty: ReactNode;
}): ReactNode {
  const sessions = useLiveSessions(whose);
  const online = useOnline();
  return (
    <List
      query={sessions}
      header={!online && sessions.data && <Notice accent="warning" message={OFFLINE_MESSAGE} />}
      keyOf={(session) => session.id}
      renderItem={(session) => <SessionCard key={session.id} session={session} />}
      skeleton={{ height: 182 }}
      empty={empty}
    />
  );
}
