import { TIMETABLE_DAYS } from '@gym/domain/contracts/classes';
import { dateIn } from '@gym/domain/rules/calendar';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useTimetable } from '@/queries/classes';
import { useHomeClub } from '@/queries/club';
import { dayName } from '@/utils/classWords';
import { mapLoadable } from '@/utils/loadable';
import { BookableRow } from './BookableRow';
import { ClassesByDay } from './ClassesByDay';

const NO_CLUB_NAME = 'Your club';
const MY_BOOKINGS = { icon: Ticket, label: 'My bookings', onPress: () => router.push('/bookings') };

function ClubTimetable(): ReactNode {
  const { name = NO_CLUB_NAME, timeZone: zone = 'UTC' } = useHomeClub().data ?? {};
  const timetable = useTimetable();
  const now = useNow(60_000);
  const roomy = useRoomFor(375);
  const [chosen, choose] = useState<string>();
  const dates = [...new Set(timetable.data?.map(({ startAt }) => dateIn(zone, startAt)))];
  // A chosen day drops off once its last class has started.
  const day = dates.find((date) => date === chosen);
  const shown = mapLoadable(timetable, (classes) =>
    day ? classes.filter(({ startAt }) => dateIn(zone, startAt) === day) : classes,
  );

  return (
    <Screen
      fixed
      header={
        <>
          <TabHeader
            eyebrow={name}
            title="Classes"
            action={
              roomy ? (
                <Button compact kind="secondary" {...MY_BOOKINGS} />
              ) : (
                <IconButton {...MY_BOOKINGS} />
              )
            }
          />
          {dates.length > 1 && (
            <ChipStrip>
              <Chip label="All days" selected={!day} onPress={() => choose(undefined)} />
              {dates.map((date) => (
                <Chip
                  key={date}
                  label={dayName(date, zone, now, 'day')}
                  selected={date === day}
                  onPress={() => choose(date === day ? undefined : date)}
                />
              ))}
            </ChipStrip>
          )}
        </>
      }
    >
      <ClassesByDay
        key={day}
        query={shown}
        classOf={(groupClass) => groupClass}
        Row={BookableRow}
        empty={
          <EmptyCard
            icon={CalendarX}
            title="No classes yet"
            message={`Your club has nothing planned for the next ${TIMETABLE_DAYS} days. Look again soon.`}
          />
        }
      />
    </Screen>
  );
}

export function Timetable(): ReactNode {
  return (
    <MembersOnly
      header={<TabHeader eyebrow={NO_CLUB_NAME} title="Classes" />}
      message="Members book their club's group classes here, free of charge."
    >
      <ClubTimetable />
    </MembersOnly>
  );
}
