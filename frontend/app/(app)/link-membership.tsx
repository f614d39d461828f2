import type { ReactNode } from 'react';
import { LinkMembershipForm } from '@/components/account/LinkMembershipForm';
import { goBack } from '@/utils/navigation';

export default function LinkMembership(): ReactNode {
  return <LinkMembershipForm onDone={goBack} />;
}
