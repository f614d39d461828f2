import type { Referral } from '@gym/domain/contracts/club';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useNoteInvitation, useReferrals } from '@/queries/club';
import { shareText } from '@/services/share';
import { useUser } from '@/stores/account';
import { toast, toastError } from '@/stores/toasts';
import { formatDate } from '@/utils/dates';
import { SERVER_URL } from '@/utils/serverAddress';
import { Avatar } from './Avatar';

const header = <PageHeader title="Refer a friend" fallback="/member" />;
const half = { flexGrow: 1, flexBasis: 110 };

function CodeCard(): ReactNode {
  const { referralCode } = useUser();
  const invitation = useNoteInvitation();

  async function copy(): Promise<void> {
    if (!(await setStringAsync(referralCode))) throw new Error('Could not copy the code');
    toast({ message: 'Code copied' });
  }

  async function share(): Promise<void> {
    const outcome = await shareText(
      `Train with me at Gym Club. Enter my code ${referralCode} when you link your membership: ${SERVER_URL}`,
    );
    if (outcome === 'copied') toast({ message: 'Invitation copied. Paste it to a friend.' });
    if (outcome !== 'dismissed') invitation.mutate();
  }

  return (
    <Card gap="md">
      <Stack align="center" gap="sm">
        <IconTile icon={Gift} accent="purple" large />
        <Text variant="eyebrow" tone="secondary">
          Your code
        </Text>
        <Text variant="hero" selectable maxFontSizeMultiplier={1.2} style={{ letterSpacing: 3 }}>
          {referralCode}
        </Text>
        <Text tone="secondary" centred>
          Your friend enters it when they link their membership.
        </Text>
      </Stack>
      <Stack row wrap>
        <Button
          kind="secondary"
          icon={Copy}
          label="Copy"
          style={half}
          onPress={() => copy().catch(toastError)}
        />
        <Button icon={Share} label="Share" style={half} onPress={() => share().catch(toastError)} />
      </Stack>
    </Card>
  );
}

function ReferralRow({
  referral: { inviteeName, status, createdAt },
}: {
  referral: Referral;
}): ReactNode {
  const roomy = useRoomFor(350);
  const joined = status === 'joined';
  const emblem = inviteeName ? (
    <Avatar name={inviteeName} />
  ) : (
    <IconTile icon={Send} accent="warning" />
  );
  return (
    <Row
      leading={roomy && emblem}
      title={inviteeName ?? 'Invitation'}
      detail={formatDate(createdAt, 'date')}
      trailing={
        <Badge label={joined ? 'Joined' : 'Sent'} accent={joined ? 'success' : 'warning'} />
      }
    />
  );
}

function Referrals(): ReactNode {
  return (
    <Section title="Your referrals">
      <Loaded
        query={useReferrals()}
        skeleton={{ rows: 2 }}
        empty={
          <EmptyCard
            icon={Users}
            title="No referrals yet"
            message="Share your code, and friends who join will show here."
          />
        }
      >
        {(referrals) =>
          referrals.map((referral) => <ReferralRow key={referral.id} referral={referral} />)
        }
      </Loaded>
    </Section>
  );
}

export function ReferAFriend(): ReactNode {
  return (
    <MembersOnly header={header} message="Members get a personal code for inviting friends.">
      <Screen header={header}>
        <CodeCard />
        <Referrals />
      </Screen>
    </MembersOnly>
  );
}
