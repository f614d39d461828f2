import type { ReactNode } from 'react';
import { LinkMembershipForm } from '@/components/account/LinkMembershipForm';
import { BackButton } from '@/components/ui/Headers';
import { goBack } from '@/utils/navigation';

export default function LinkMembership(): ReactNode {
  return <LinkMembershipForm header={<BackButton />} onDone={goBack} />;
}
