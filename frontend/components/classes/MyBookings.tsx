import type { BookingGroup } from '@gym/domain/contracts/classes';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SubTabs } from '@/components/ui/SubTabs';
import { useBookings } from '@/queries/classes';
import { BookableRow } from './BookableRow';
import { ClassesByDay, type ListedClass } from './ClassesByDay';
import { ClassRow } from './ClassRow';

const header = <PageHeader title="My bookings" fallback="/classes" />;

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

const WHEN_EMPTY = {
  upcoming: {
    title: 'No classes booked',
    message: 'Pick one from the timetable. It is free.',
    action: { label: 'See classes', onPress: () => router.dismissTo('/classes') },
  },
  past: {
    title: 'No past classes',
    message: 'A class that you booked moves here once it is over.',
  },
  cancelled: {
    title: 'Nothing cancelled',
    message: 'Bookings that you or the club cancel will show here.',
  },
};

function CancelledRow({ groupClass, zone }: ListedClass): ReactNode {
  const label = groupClass.status === 'cancelled' ? 'Cancelled by the club' : 'You cancelled';
  return (
    <ClassRow
      groupClass={groupClass}
      zone={zone}
      standing={{ label, accent: 'danger' }}
      onPress={() => router.push(`/classes/${groupClass.id}`)}
    />
  );
}

function BookingList({ group }: { group: BookingGroup }): ReactNode {
  return (
    <ClassesByDay
      query={useBookings(group)}
      classOf={(booking) => booking.groupClass}
      Row={group === 'cancelled' ? CancelledRow : BookableRow}
      empty={<EmptyCard icon={Ticket} {...WHEN_EMPTY[group]} />}
    />
  );
}

export function MyBookings(): ReactNode {
  const [group, setGroup] = useState<BookingGroup>('upcoming');
  return (
    <MembersOnly header={header}>
      <Screen
        fixed
        header={
          <>
            {header}
            <SubTabs tabs={TABS} value={group} onChange={setGroup} />
          </>
        }
      >
        <BookingList key={group} group={group} />
      </Screen>
    </MembersOnly>
  );
}
