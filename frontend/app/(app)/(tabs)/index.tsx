import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/account';

export default function Home(): ReactNode {
  return <Screen header={<TabHeader eyebrow="Welcome" title={useUser().displayName} />} />;
}
