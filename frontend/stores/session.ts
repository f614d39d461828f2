import { type StoreApi, useStore } from 'zustand';
import { useUser } from './account';
import { createSessionStore, type SessionState } from './sessionStore';

const byAccount = new Map<string, StoreApi<SessionState>>();

/** Each account has a store of its own, so that a late write cannot land under the next member. */
export function useSessionStore(): StoreApi<SessionState> {
  const { id } = useUser();
  const store = byAccount.get(id) ?? createSessionStore(id);
  byAccount.set(id, store);
  return store;
}

export function useSession<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(useSessionStore(), select);
}

export function useEditSession(): SessionState['edit'] {
  return useSession((state) => state.edit);
}
