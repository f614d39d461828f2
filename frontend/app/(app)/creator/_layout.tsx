import type { ReactNode } from 'react';
import { RoleOnly } from '@/components/account/RoleOnly';

export default function CreatorLayout(): ReactNode {
  return <RoleOnly role="creator" />;
}
