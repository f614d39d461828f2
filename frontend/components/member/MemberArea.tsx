import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ClubCard } from '@/components/club/ClubCard';
import { MembersOnly } from '@/components/club/MembersOnly';
import { PageLinks, type PageLink } from '@/components/club/PageLinks';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useHomeClub } from '@/queries/club';
import { useUser } from '@/stores/account';
import { Avatar } from './Avatar';
import { MembershipCard } from './MembershipCard';

/** In letters. A longer name is set smaller, so that it shows whole. */
const LONG_NAME = 12;

const CLUB: PageLink[] = [
  { href: '/visits', title: 'Visits', detail: 'When you came in', icon: DoorOpen },
  {
    href: '/payments',
    title: 'Payments',
    detail: 'Your direct debits',
    icon: CreditCard,
    accent: 'success',
  },
  {
    href: '/news',
    title: 'News',
    detail: 'From your club and the network',
    icon: Newspaper,
    accent: 'warning',
  },
  {
    href: '/refer',
    title: 'Refer a friend',
    detail: 'Train together',
    icon: Gift,
    accent: 'purple',
  },
];

const TRAINING: PageLink[] = [
  { href: '/following', title: 'My programs', detail: 'What you follow', icon: Dumbbell },
  {
    href: '/history',
    title: 'History',
    detail: 'Sessions and records',
    icon: ChartLine,
    accent: 'success',
  },
  {
    href: '/live',
    title: 'Live home',
    detail: 'Coaching over video',
    icon: Video,
    accent: 'purple',
  },
];

const SETTINGS: PageLink = {
  href: '/settings',
  title: 'Settings',
  detail: 'Notifications, units and data',
  icon: Settings,
  accent: 'secondary',
};

const WORK: Record<'staff' | 'creator', PageLink> = {
  staff: {
    href: '/staff',
    title: 'Staff console',
    detail: 'News, classes and memberships',
    icon: Briefcase,
    accent: 'warning',
  },
  creator: {
    href: '/creator',
    title: 'Creator studio',
    detail: 'Your programs and live sessions',
    icon: Clapperboard,
    accent: 'warning',
  },
};

export function MemberArea(): ReactNode {
  const { displayName, role } = useUser();
  const homeClub = useHomeClub();
  return (
    <Screen
      header={
        <Stack row>
          <Stack grow gap={0}>
            <Text variant="eyebrow" tone="secondary">
              Member area
            </Text>
            <Text
              variant={displayName.length > LONG_NAME ? 'section' : 'title'}
              role="heading"
              numberOfLines={2}
            >
              {displayName}
            </Text>
          </Stack>
          <Avatar large name={displayName} />
        </Stack>
      }
    >
      <Stack>
        <MembersOnly message="See your club's hours, your visits and payments, and book classes.">
          <Loaded query={homeClub} skeleton={{ rows: 2, height: 180 }}>
            {(club) => (
              <>
                <MembershipCard club={club} />
                <ClubCard club={club} />
              </>
            )}
          </Loaded>
        </MembersOnly>
      </Stack>
      {role !== 'member' && <PageLinks title="Work" links={[WORK[role]]} />}
      <PageLinks title="Club" links={CLUB} />
      <PageLinks title="Training" links={TRAINING} />
      <PageLinks title="Account" links={[SETTINGS]} />
    </Screen>
  );
}
