import {
  classApi,
  type Attendee,
  type GroupClass,
  type NewClass,
} from '@gym/domain/contracts/classes';
import type { Debit, Visit } from '@gym/domain/contracts/club';
import {
  membershipApi,
  type Membership,
  type NewDebit,
  type NewMembership,
  type NewVisit,
} from '@gym/domain/contracts/memberships';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import type { Loadable } from '@/utils/loadable';
import { CLASSES, useClassChange, useWhileInView } from './classes';
import { DEBITS, VISITS } from './club';
import { requireConnection } from './connected';
import { everyPage, useFeed, type Feed } from './paging';

const call = callerFor({ ...classApi, ...membershipApi });

const MEMBERSHIPS = ['memberships'];

export function useStaffClasses(): Loadable<GroupClass[]> {
  return useQuery({
    queryKey: [...CLASSES, 'staff'],
    queryFn: () => everyPage((query) => call('GET /staff/classes', { query })),
    ...useWhileInView(),
  });
}

export function useAttendees(id: string): Loadable<Attendee[]> {
  return useQuery({
    queryKey: [...CLASSES, 'attendees', id],
    queryFn: () =>
      everyPage((query) => call('GET /classes/:id/bookings', { params: { id }, query })),
    ...useWhileInView(),
  });
}

export function useCreateClass(): UseMutationResult<GroupClass, Error, NewClass> {
  return useClassChange((body) => call('POST /classes', { body }), { formShowsError: true });
}

export function useCancelClass(): UseMutationResult<GroupClass, Error, string> {
  return useClassChange((id) => call('POST /classes/:id/cancel', { params: { id } }));
}

export function useMemberships(q: string): Feed<Membership> {
  return useFeed([...MEMBERSHIPS, q], (paging) =>
    call('GET /memberships', { query: { ...paging, q } }),
  );
}

function useDeskWrite<Answer, Change>(
  queryKey: QueryKey,
  write: (change: Change) => Promise<Answer>,
  { formShowsError = true } = {},
): UseMutationResult<Answer, Error, Change> {
  const client = useQueryClient();
  return useMutation({
    mutationFn(change) {
      requireConnection();
      return write(change);
    },
    onSuccess: () => void client.invalidateQueries({ queryKey }),
    meta: { formShowsError },
  });
}

export function useAddMembership(): UseMutationResult<Membership, Error, NewMembership> {
  return useDeskWrite(MEMBERSHIPS, (body) => call('POST /memberships', { body }));
}

export function useReleaseMembership(): UseMutationResult<Membership, Error, string> {
  return useDeskWrite(
    MEMBERSHIPS,
    (id) => call('POST /memberships/:id/release', { params: { id } }),
    { formShowsError: false },
  );
}

export function useRecordVisit(): UseMutationResult<Visit, Error, NewVisit> {
  return useDeskWrite(VISITS, (body) => call('POST /visits', { body }));
}

export function useRecordDebit(): UseMutationResult<Debit, Error, NewDebit> {
  return useDeskWrite(DEBITS, (body) => call('POST /debits', { body }));
}
