import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { PageLinks, type PageLink } from '@/components/club/PageLinks';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useHomeClub } from '@/queries/club';

const CLUB: PageLink[] = [
  {
    href: '/staff/news',
    title: 'Post news',
    detail: 'Members get a notification',
    icon: Megaphone,
    accent: 'warning',
  },
  {
    href: '/staff/classes',
    title: 'Timetable',
    detail: 'Create, cancel and see who booked',
    icon: Users,
  },
];

const DESK: PageLink[] = [
  {
    href: '/staff/memberships',
    title: 'Memberships',
    detail: 'Find, add or release one',
    icon: IdCard,
    accent: 'purple',
  },
  { href: '/staff/visit', title: 'Record a visit', detail: 'A member came in', icon: DoorOpen },
  {
    href: '/staff/debit',
    title: 'Record a debit',
    detail: 'Paid, pending or failed',
    icon: CreditCard,
    accent: 'success',
  },
];

export function StaffConsole(): ReactNode {
  return (
    <Screen header={<PageHeader title="Staff console" fallback="/member" />}>
      <PageLinks title={useHomeClub().data?.name ?? 'Your club'} links={CLUB} />
      <PageLinks title="Front desk" links={DESK} />
    </Screen>
  );
}
