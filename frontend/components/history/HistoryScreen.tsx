import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SubTabs } from '@/components/ui/SubTabs';
import { useLogExport } from '@/hooks/useLogExport';
import { ProgressTab } from './ProgressTab';
import { SessionsTab } from './SessionsTab';

const TABS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'progress', label: 'Progress' },
] as const;

function ExportButton(): ReactNode {
  const { mutate, isPending } = useLogExport();
  return <IconButton icon={Download} label="Export as CSV" disabled={isPending} onPress={mutate} />;
}

export function HistoryScreen(): ReactNode {
  const tab = useLocalSearchParams().tab === 'progress' ? 'progress' : 'sessions';
  return (
    <Screen
      fixed
      header={
        <>
          <PageHeader title="History" action={<ExportButton />} />
          <SubTabs tabs={TABS} value={tab} onChange={(tab) => router.setParams({ tab })} />
        </>
      }
    >
      {tab === 'sessions' ? <SessionsTab /> : <ProgressTab />}
    </Screen>
  );
}
