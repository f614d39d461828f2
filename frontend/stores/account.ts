import type { SignedIn, User } from '@gym/domain/contracts/account';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { identifyCalls } from '@/services/api';
import { clearOfflineCache } from '@/services/offlineCache';
import { readSignIn, replaceSignIn, saveSignIn, type SignIn } from '@/services/savedSignIn';
import { clearToasts, toastError } from './toasts';

interface AccountState {
  restored: boolean;
  signIn?: SignIn;
  firstSignIn?: boolean;
  /** Why the last sign-in ended. */
  ended?: 'signedOut' | 'expired';
}

export const useAccount = create<AccountState>(() => ({ restored: false }));

/** Holds its member until the last signed-in screen has unmounted, which the store does not. */
export const UserContext = createContext<User | undefined>(undefined);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is for signed-in screens');
  return user;
}

export async function restoreAccount(): Promise<void> {
  const signIn = await readSignIn().catch((error: unknown) => void toastError(error));
  useAccount.setState({ restored: true, signIn });
}

export async function beginSignIn({ token, user, firstSignIn }: SignedIn): Promise<void> {
  await saveSignIn({ token, user });
  useAccount.setState({ signIn: { token, user }, firstSignIn, ended: undefined });
}

/** Leaves the outbox and the session in progress alone: they wait for their owner. */
export async function endSignIn(ended: 'signedOut' | 'expired'): Promise<void> {
  const { signIn } = useAccount.getState();
  if (!signIn) return;
  useAccount.setState({ signIn: undefined, ended });
  clearToasts();
  await replaceSignIn(signIn.token, undefined);
  if (ended === 'signedOut') await clearOfflineCache();
}

function amendSignIn(applies: (current: SignIn) => boolean, change: Partial<SignIn>): void {
  const current = useAccount.getState().signIn;
  if (!current || !applies(current)) return;
  const signIn = { ...current, ...change };
  useAccount.setState({ signIn });
  replaceSignIn(current.token, signIn).catch(toastError);
}

export function updateUser(user: User): void {
  amendSignIn((current) => current.user.id === user.id, { user });
}

// A late answer to an earlier member's call must not touch the present sign-in.
identifyCalls({
  token: () => useAccount.getState().signIn?.token,
  onTokenRenewed: (old, token) => amendSignIn((current) => current.token === old, { token }),
  onTokenRejected(token) {
    if (token === useAccount.getState().signIn?.token) endSignIn('expired').catch(toastError);
  },
});
