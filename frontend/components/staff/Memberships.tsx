import type { Membership } from '@gym/domain/contracts/memberships';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Field } from '@/components/ui/Field';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useMemberships, useReleaseMembership } from '@/queries/staff';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';
import { formatDate } from '@/utils/dates';
import { MEMBERSHIP_NO_FIELD } from './deskFields';

const NONE_YET = {
  title: 'No memberships yet',
  message: 'Add one, so that its member can link their account.',
};
const NO_MATCH = {
  title: 'No such number',
  message: 'No membership of this club starts with what you typed.',
};

export function Memberships(): ReactNode {
  const [typed, setTyped] = useState('');
  const roomy = useRoomFor(375);
  const release = useReleaseMembership();

  async function askToRelease({ id, membershipNo, displayName }: Membership): Promise<void> {
    const sure = await confirm({
      title: `Release ${membershipNo}?`,
      message: `${displayName} becomes a guest and loses their bookings. Any account can then link this membership.`,
      confirmLabel: 'Release membership',
      destructive: true,
    });
    if (sure)
      release.mutate(id, { onSuccess: () => toast({ message: `${membershipNo} released` }) });
  }

  return (
    <Screen
      fixed
      header={
        <>
          <PageHeader title="Memberships" fallback="/staff" />
          <Field
            {...MEMBERSHIP_NO_FIELD}
            labelHidden
            label="Search by number"
            placeholder="Search by number"
            icon={Search}
            maxLength={32}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      footer={
        <Button
          icon={Plus}
          label="Add a membership"
          onPress={() => router.push('/staff/memberships/new')}
        />
      }
    >
      <List
        query={useMemberships(typed.trim())}
        keyOf={(membership) => membership.id}
        skeleton={{ height: 88 }}
        empty={<EmptyCard icon={IdCard} {...(typed.trim() ? NO_MATCH : NONE_YET)} />}
        renderItem={(membership) => {
          const { id, membershipNo, dob, userId, displayName } = membership;
          return (
            <Row
              icon={roomy ? IdCard : undefined}
              accent={userId ? 'success' : 'secondary'}
              title={membershipNo}
              detail={`${displayName ?? 'Not linked'}\nBorn ${formatDate(dob, 'date')}`}
              action={
                !!userId && (
                  <Button
                    compact
                    kind="secondary"
                    label="Release"
                    aria-label={`Release ${membershipNo}`}
                    busy={release.isPending && release.variables === id}
                    onPress={() => askToRelease(membership)}
                  />
                )
              }
            />
          );
        }}
      />
    </Screen>
  );
}
