import { MAX_MEMBERS } from '@gym/domain/contracts/liveCalls';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SessionList } from './SessionList';

export function CoachSessions(): ReactNode {
  return (
    <Screen
      fixed
      header={<PageHeader title="My live sessions" fallback="/creator" />}
      footer={
        <Button
          label="Schedule live session"
          icon={Plus}
          onPress={() => router.push('/creator/live/new')}
        />
      }
    >
      <SessionList
        whose="own"
        empty={
          <EmptyCard
            icon={Video}
            title="Nothing scheduled"
            message={`Schedule a session and coach up to ${MAX_MEMBERS} members over video.`}
          />
        }
      />
    </Screen>
  );
}
