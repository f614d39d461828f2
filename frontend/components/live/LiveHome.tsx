import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SessionList } from './SessionList';

export function LiveHome(): ReactNode {
  const header = <PageHeader title="Live home" />;
  return (
    <MembersOnly header={header} message="Members train at home with a coach, over video.">
      <Screen fixed header={header}>
        <SessionList
          whose="all"
          empty={
            <EmptyCard
              icon={Video}
              title="No live sessions yet"
              message="They appear here as soon as a coach schedules one."
              action={{ label: 'See home programs', onPress: () => router.push('/home-training') }}
            />
          }
        />
      </Screen>
    </MembersOnly>
  );
}
