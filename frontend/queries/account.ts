import { accountApi, type SignedIn, type User } from '@gym/domain/contracts/account';
import type { Sent } from '@gym/domain/contracts/endpoint';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { beginSignIn, endSignIn, updateUser, useAccount } from '@/stores/account';

const call = callerFor(accountApi);
const ME = ['me'];
const meta = { formShowsError: true };

type Body<Route extends keyof typeof accountApi> = Sent<(typeof accountApi)[Route], 'body'>;
type Write<Route extends keyof typeof accountApi, Answer> = UseMutationResult<
  Answer,
  Error,
  Body<Route>
>;

/** The saved account shows at once; this follows it with the server's. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: ME,
    async queryFn({ signal }) {
      const user = await call('GET /me', { signal });
      updateUser(user);
      return user;
    },
  });
}

export function useRequestCode(): Write<'POST /auth/otp/request', undefined> {
  return useMutation({ mutationFn: (body) => call('POST /auth/otp/request', { body }), meta });
}

export function useCodeSignIn(): Write<'POST /auth/otp/verify', SignedIn> {
  return useMutation({
    mutationFn: (body) => call('POST /auth/otp/verify', { body }),
    onSuccess: beginSignIn,
    meta,
  });
}

export function usePasswordSignIn(): Write<'POST /auth/login', SignedIn> {
  return useMutation({
    mutationFn: (body) => call('POST /auth/login', { body }),
    onSuccess: beginSignIn,
    meta,
  });
}

function useAccountChange<Change>(
  mutationFn: (change: Change) => Promise<User>,
  formShowsError: boolean,
): UseMutationResult<User, Error, Change> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { formShowsError },
    async onSuccess(user) {
      await client.cancelQueries({ queryKey: ME });
      updateUser(user);
    },
  });
}

export function useUpdateProfile({ formShowsError = false } = {}): Write<'PATCH /me', User> {
  return useAccountChange((body) => call('PATCH /me', { body }), formShowsError);
}

export function useSetPassword(): Write<'PUT /me/password', User> {
  return useAccountChange((body) => call('PUT /me/password', { body }), true);
}

export function useLinkMembership(): Write<'POST /membership/link', User> {
  const client = useQueryClient();
  return useAccountChange(async (body) => {
    const user = await call('POST /membership/link', { body });
    // A member sees more than a guest on most screens.
    void client.invalidateQueries();
    return user;
  }, true);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const token = useAccount.getState().signIn?.token;
      // Signing out must work with no signal; the forgotten token then lapses by itself.
      await Promise.all([
        endSignIn('signedOut'),
        call('POST /auth/logout', { token }).catch(() => undefined),
      ]);
    },
  });
}
