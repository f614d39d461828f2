import type { GroupClass } from '@gym/domain/contracts/classes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClassFacts } from '@/components/classes/ClassFacts';
import { Avatar } from '@/components/member/Avatar';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClass } from '@/queries/classes';
import { useHomeClub } from '@/queries/club';
import { useAttendees, useCancelClass } from '@/queries/staff';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';
import { allOf } from '@/utils/loadable';

function Attendees({ classId }: { classId: string }): ReactNode {
  return (
    <Section title="Who booked">
      <Loaded
        query={useAttendees(classId)}
        skeleton={{ rows: 1 }}
        empty={<Text tone="secondary">Nobody has booked yet.</Text>}
      >
        {(attendees) =>
          attendees.map(({ id, displayName, membershipNo }) => (
            <Row
              key={id}
              leading={<Avatar name={displayName} />}
              title={displayName}
              detail={membershipNo ?? undefined}
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

export function StaffClass(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = allOf({ club: useHomeClub(), groupClass: useClass(id) });
  const cancel = useCancelClass();
  const open = query.data?.groupClass.status === 'open' ? query.data.groupClass : undefined;

  async function askToCancel({ name }: GroupClass): Promise<void> {
    const sure = await confirm({
      title: `Cancel ${name}?`,
      message:
        'Everyone who booked loses their place and gets a notification. This cannot be undone.',
      confirmLabel: 'Cancel the class',
      cancelLabel: 'Keep the class',
      destructive: true,
    });
    if (sure) cancel.mutate(id, { onSuccess: () => toast({ message: `${name} cancelled` }) });
  }

  return (
    <Screen
      header={<PageHeader title="Class" fallback="/staff/classes" />}
      footer={
        open && (
          <Button
            kind="danger"
            label="Cancel class"
            busy={cancel.isPending}
            onPress={() => askToCancel(open)}
          />
        )
      }
    >
      <Loaded query={query} skeleton={{ rows: 2, height: 160 }}>
        {(facts) => <ClassFacts {...facts} />}
      </Loaded>
      {open && <Attendees classId={id} />}
    </Screen>
  );
}
