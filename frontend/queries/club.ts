import {
  clubApi,
  type Club,
  type Debit,
  type Referral,
  type Visit,
} from '@gym/domain/contracts/club';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { useUser } from '@/stores/account';
import type { Loadable } from '@/utils/loadable';
import { everyPage, useFeed, type Feed } from './paging';

const call = callerFor(clubApi);

export const VISITS = ['visits'];
export const DEBITS = ['debits'];
const REFERRALS = ['referrals'];

/** It stays unread for a guest. */
export function useHomeClub(): Loadable<Club> {
  const id = useUser().homeClubId;
  return useQuery({
    queryKey: ['club', id],
    queryFn: id === null ? skipToken : () => call('GET /clubs/:id', { params: { id } }),
    meta: { offline: true },
  });
}

export function useVisits(): Feed<Visit> {
  const key = [...VISITS, useUser().membershipNo];
  return useFeed(key, (query) => call('GET /visits', { query }), { offline: true });
}

export function useDebits(): Feed<Debit> {
  const key = [...DEBITS, useUser().membershipNo];
  return useFeed(key, (query) => call('GET /debits', { query }), { offline: true });
}

export function useReferrals(): Loadable<Referral[]> {
  return useQuery({
    queryKey: REFERRALS,
    queryFn: () => everyPage((query) => call('GET /referrals', { query })),
    staleTime: 0,
    meta: { offline: true },
  });
}

export function useNoteInvitation(): UseMutationResult<Referral, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => call('POST /referrals'),
    onSuccess: () => client.invalidateQueries({ queryKey: REFERRALS }),
    // The code works whether or not the invitation was noted, so a failure is not worth a toast.
    meta: { formShowsError: true },
  });
}
