import { MutationCache, QueryClient } from '@tanstack/react-query';
import { toastError } from '@/stores/toasts';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps a read on the phone. */
    queryMeta: { offline?: boolean };
    /** A failed write shows a toast, unless its form shows the error. */
    mutationMeta: { formShowsError?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.formShowsError) toastError(error);
      },
    }),
    defaultOptions: {
      // A collected query would leave the offline cache too. A failure shows an inline retry.
      queries: { staleTime: 30_000, gcTime: Infinity, retry: false },
      // By default an offline write would wait and fire later. Only the outbox may do that.
      mutations: { networkMode: 'always' },
    },
  });
}
