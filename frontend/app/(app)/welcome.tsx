import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkMembershipForm } from '@/components/account/LinkMembershipForm';
import { useDestination } from '@/stores/destination';

export default function Welcome(): ReactNode {
  const { path } = useDestination();
  return <LinkMembershipForm onDone={() => router.dismissTo(path)} />;
}
