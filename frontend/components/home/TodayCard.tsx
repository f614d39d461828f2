import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { agendaFor, type Agenda, type Upcoming } from '@gym/domain/rules/agenda';
import { slotDate } from '@gym/domain/rules/slots';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { MissedNotice } from '@/components/planning/MissedNotice';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import type { Accent } from '@/constants/theme';
import { useDayFacts } from '@/hooks/useDayFacts';
import { useNearSlots } from '@/hooks/useNearSlots';
import { useToday } from '@/hooks/useNow';
import { useEnrolments } from '@/queries/enrolments';
import { openDay, openEnrolment, openSlot } from '@/utils/planNavigation';
import { dayFromNow, daysDone } from '@/utils/planWords';
import { dotted } from '@/utils/words';
import { TODAY_COVER_HEIGHT, TodayCover } from './TodayCover';

const start = ({ enrolment, dayId, slot }: Upcoming): void => openDay(enrolment, dayId, slot?.id);

function whenPlanned({ slot }: Upcoming, today: string): string | undefined {
  return slot && dotted(dayFromNow(slotDate(slot), today), slot.time);
}

function DayToDo({
  day,
  badge,
  accent,
}: {
  day: Upcoming;
  badge: string;
  accent?: Accent;
}): ReactNode {
  const { title, facts } = useDayFacts(day);
  const { program } = day.enrolment;
  return (
    <TodayCover
      coverUrl={program.coverUrl}
      badge={badge}
      accent={accent}
      title={title}
      lines={[program.title, facts]}
      action={{ label: 'Start', icon: Play, onPress: () => start(day) }}
    />
  );
}

function DayDone({
  last,
  next,
  today,
}: {
  last: Upcoming;
  next: Upcoming;
  today: string;
}): ReactNode {
  const { title } = useDayFacts(next);
  return (
    <TodayCover
      coverUrl={last.enrolment.program.coverUrl}
      badge="Done for today"
      accent="success"
      title="Time to recover"
      lines={[`Next: ${title}`, whenPlanned(next, today) ?? daysDone(next.enrolment)]}
      action={{ label: 'Start next day', icon: Play, onPress: () => start(next) }}
    />
  );
}

function AgendaCover({ agenda, today }: { agenda: Agenda; today: string }): ReactNode {
  switch (agenda.kind) {
    case 'planned':
      return <DayToDo day={agenda.first} badge={dotted("Today's plan", agenda.first.slot?.time)} />;
    case 'missed':
      return <DayToDo day={agenda.first} badge="Catch up" accent="warning" />;
    case 'next':
      return (
        <DayToDo day={agenda.first} badge={dotted('Up next', whenPlanned(agenda.first, today))} />
      );
    case 'done':
      return <DayDone last={agenda.last} next={agenda.next} today={today} />;
    case 'finished':
      return (
        <TodayCover
          coverUrl={agenda.enrolment.program.coverUrl}
          badge="Program completed"
          accent="success"
          title={agenda.enrolment.program.title}
          lines={[daysDone(agenda.enrolment)]}
          action={{
            label: 'What next?',
            icon: Trophy,
            onPress: () => openEnrolment(agenda.enrolment.id),
          }}
        />
      );
    case 'nothing':
      return (
        <TodayCover
          coverUrl={null}
          badge="Get started"
          title="A program that fits your life"
          lines={[
            'Tell us your goal, your level and the time you have, and we will suggest three.',
          ]}
          action={{
            label: 'Find my program',
            icon: Compass,
            onPress: () => router.push('/find-program'),
          }}
        />
      );
  }
}

/** Today's sessions, else the next day of a followed program. It waits only for the enrolments. */
export function TodayCard(): ReactNode {
  const today = useToday();
  const slots = useNearSlots(today);

  function show(enrolments: Enrolment[]): ReactNode {
    const agenda = agendaFor(today, enrolments, slots);
    return (
      <>
        <AgendaCover agenda={agenda} today={today} />
        {agenda.kind === 'planned' &&
          agenda.later.map((slot) => (
            <Row
              key={slot.id}
              icon={Play}
              title={slot.dayTitle}
              detail={dotted(slot.time ?? 'Also today', slot.programTitle)}
              onPress={() => openSlot(slot)}
            />
          ))}
        {enrolments.map((enrolment) => (
          <MissedNotice key={enrolment.id} enrolment={enrolment} />
        ))}
      </>
    );
  }

  return (
    <Stack>
      <Loaded query={useEnrolments()} skeleton={{ rows: 1, height: TODAY_COVER_HEIGHT }}>
        {show}
      </Loaded>
    </Stack>
  );
}
