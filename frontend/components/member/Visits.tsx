import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useHomeClub, useVisits } from '@/queries/club';
import { formatDate } from '@/utils/dates';
import { allOf, mapLoadable } from '@/utils/loadable';
import { dotted } from '@/utils/words';

const header = <PageHeader title="Visits" fallback="/member" />;

function VisitList(): ReactNode {
  const feed = useVisits();
  const rows = mapLoadable(allOf({ club: useHomeClub(), visits: feed }), ({ club, visits }) =>
    visits.map((visit) => ({ ...visit, zone: club.timeZone })),
  );
  return (
    <Screen fixed header={header}>
      <List
        query={{ ...feed, ...rows }}
        keyOf={(visit) => visit.id}
        renderItem={({ at, zone }) => (
          <Row
            icon={DoorOpen}
            title={formatDate(at, 'date', zone)}
            detail={dotted(formatDate(at, 'weekday', zone), formatDate(at, 'time', zone))}
          />
        )}
        empty={
          <EmptyCard
            icon={DoorOpen}
            title="No visits yet"
            message="Each time you check in at the club, it will show here."
          />
        }
      />
    </Screen>
  );
}

export function Visits(): ReactNode {
  return (
    <MembersOnly header={header} message="See each time you came to the club.">
      <VisitList />
    </MembersOnly>
  );
}
