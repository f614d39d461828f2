import { isChangeable } from '@gym/domain/rules/bookings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useClass } from '@/queries/classes';
import { useHomeClub } from '@/queries/club';
import { allOf } from '@/utils/loadable';
import { BookingButton } from './BookingButton';
import { ClassFacts } from './ClassFacts';

const header = <PageHeader title="Class" fallback="/classes" />;

function OpenedClass(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = allOf({ club: useHomeClub(), groupClass: useClass(id) });
  const now = useNow(30_000);
  const { data } = query;
  const footer =
    data &&
    (isChangeable(data.groupClass, now) ? (
      <>
        <Text variant="caption" tone="secondary" centred>
          Classes are free. You can cancel until the start.
        </Text>
        <BookingButton groupClass={data.groupClass} zone={data.club.timeZone} />
      </>
    ) : (
      <Button
        kind="secondary"
        label="Find another class"
        onPress={() => router.dismissTo('/classes')}
      />
    ));
  return (
    <Screen header={header} footer={footer}>
      <Loaded query={query} skeleton={{ rows: 2, height: 160 }}>
        {(facts) => <ClassFacts {...facts} />}
      </Loaded>
    </Screen>
  );
}

export function ClassDetail(): ReactNode {
  return (
    <MembersOnly header={header}>
      <OpenedClass />
    </MembersOnly>
  );
}
