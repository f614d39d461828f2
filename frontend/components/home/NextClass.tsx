import { endOf } from '@gym/domain/rules/bookings';
import { dateIn } from '@gym/domain/rules/calendar';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ClassRow } from '@/components/classes/ClassRow';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useBookings } from '@/queries/classes';
import { useHomeClub } from '@/queries/club';
import { useUser } from '@/stores/account';
import { dayName } from '@/utils/classWords';
import { allOf } from '@/utils/loadable';

function NextBooking(): ReactNode {
  const now = useNow(60_000);
  return (
    <Loaded
      query={allOf({ club: useHomeClub(), bookings: useBookings('upcoming') })}
      skeleton={{ rows: 1, height: 88 }}
    >
      {({ club: { timeZone: zone }, bookings }) => {
        // A list that was kept offline may begin with classes that are over.
        const next = bookings.find(
          ({ groupClass }) => endOf(groupClass).getTime() > now,
        )?.groupClass;
        return next ? (
          <ClassRow
            groupClass={next}
            zone={zone}
            standing={{
              label: dayName(dateIn(zone, next.startAt), zone, now, 'longDay'),
              accent: 'success',
            }}
            onPress={() => router.push(`/classes/${next.id}`)}
          />
        ) : (
          <Row
            icon={Users}
            accent="success"
            title="No class booked"
            detail="See what is on at your club"
            onPress={() => router.navigate('/classes')}
          />
        );
      }}
    </Loaded>
  );
}

export function NextClass(): ReactNode {
  if (useUser().homeClubId === null) return null;
  return (
    <Section
      title="Next class"
      action={{ label: 'My bookings', onPress: () => router.push('/bookings') }}
    >
      <NextBooking />
    </Section>
  );
}
