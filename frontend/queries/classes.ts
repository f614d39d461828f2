import {
  classApi,
  type Booking,
  type BookingGroup,
  type GroupClass,
} from '@gym/domain/contracts/classes';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import { useUser } from '@/stores/account';
import { toast } from '@/stores/toasts';
import type { Loadable } from '@/utils/loadable';
import { requireConnection } from './connected';
import { everyPage, useFeed, type Feed } from './paging';

const call = callerFor(classApi);

export const CLASSES = ['classes'];
const BOOKINGS = ['bookings'];
const timetableKey = (clubId: string | null): unknown[] => [...CLASSES, 'timetable', clubId];
const classKey = (id: string): unknown[] => [...CLASSES, 'one', id];

/** Others take places all the time, so these are read again on each return, and while in view. */
export function useWhileInView(): {
  subscribed: boolean;
  staleTime: number;
  refetchInterval: number;
} {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: 30_000 };
}

export function useTimetable(): Loadable<GroupClass[]> {
  return useQuery({
    queryKey: timetableKey(useUser().homeClubId),
    queryFn: () => everyPage((query) => call('GET /classes', { query })),
    ...useWhileInView(),
    meta: { offline: true },
  });
}

/** A class that is on the timetable opens at once, and offline. */
export function useClass(id: string): Loadable<GroupClass> {
  const client = useQueryClient();
  const timetable = timetableKey(useUser().homeClubId);
  return useQuery({
    queryKey: classKey(id),
    queryFn: () => call('GET /classes/:id', { params: { id } }),
    initialData: () =>
      client.getQueryData<GroupClass[]>(timetable)?.find((listed) => listed.id === id),
    initialDataUpdatedAt: 0,
    ...useWhileInView(),
  });
}

export function useBookings(group: BookingGroup): Feed<Booking> {
  return useFeed(
    [...BOOKINGS, group, useUser().homeClubId],
    (paging) => call('GET /bookings', { query: { ...paging, group } }),
    { offline: true },
  );
}

function showClass(client: QueryClient, changed: GroupClass): void {
  client.setQueryData(classKey(changed.id), changed);
  client.setQueryData<GroupClass[]>(timetableKey(changed.clubId), (classes) =>
    classes?.map((listed) => (listed.id === changed.id ? changed : listed)),
  );
}

/** A write that answers with its class. It is never queued, and a refusal refreshes the places too. */
export function useClassChange<Change>(
  write: (change: Change) => Promise<GroupClass>,
  { formShowsError = false } = {},
): UseMutationResult<GroupClass, Error, Change> {
  const client = useQueryClient();
  return useMutation({
    mutationFn(change) {
      requireConnection();
      return write(change);
    },
    onSuccess: (changed) => showClass(client, changed),
    onSettled() {
      for (const queryKey of [CLASSES, BOOKINGS]) void client.invalidateQueries({ queryKey });
    },
    meta: { formShowsError },
  });
}

export function useBookPlace(): UseMutationResult<GroupClass, Error, string> {
  return useClassChange(
    async (id) => (await call('POST /classes/:id/bookings', { params: { id } })).groupClass,
  );
}

export function useGiveUpPlace(): UseMutationResult<GroupClass, Error, string> {
  return useClassChange(async (id) => {
    const { groupClass } = await call('POST /bookings/:id/cancel', { params: { id } });
    // Said here, because the row that asked may have left its list by now.
    toast({ message: 'Booking cancelled' });
    return groupClass;
  });
}
