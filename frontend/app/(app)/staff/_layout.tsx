import type { ReactNode } from 'react';
import { RoleOnly } from '@/components/account/RoleOnly';

export default function StaffLayout(): ReactNode {
  return <RoleOnly role="staff" />;
}
