import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '@/queries/client';
import { offlineCacheFor } from '@/services/offlineCache';
import { toast } from '@/stores/toasts';

const dehydrateOptions = {
  // Not by status: a failed refresh must not drop the last good answer.
  shouldDehydrateQuery: ({ meta, state }: Query) =>
    meta?.offline === true && state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

function reportFailure(): void {
  toast({ kind: 'error', message: 'Could not save for offline use. The phone may be full.' });
}

/** One member's server data. Keyed by account, so none of it is ever shown to the next. */
export function AccountCache({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => offlineCacheFor(userId, client, reportFailure));
  return (
    <PersistQueryClientProvider client={client} persistOptions={{ persister, dehydrateOptions }}>
      {children}
    </PersistQueryClientProvider>
  );
}
