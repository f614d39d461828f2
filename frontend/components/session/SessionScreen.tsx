import { Redirect, router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenedSession } from '@/hooks/useOpenedSession';
import { useSession } from '@/stores/session';
import type { SessionAddress } from '@/utils/sessionLink';
import { Logger } from './Logger';
import { UnfinishedSession } from './UnfinishedSession';

const SKELETON = { rows: 4, height: 96 };
const GO_HOME = { label: 'Go to Home', onPress: (): void => router.dismissTo('/') };

export function SessionScreen({ address }: { address: SessionAddress }): ReactNode {
  const { stage, day } = useOpenedSession(address);
  const session = useSession((state) => state.session);
  const logId = useSession(({ completed }) => completed?.id);

  if (session && stage === 'running') return <Logger session={session} />;
  if (session && stage === 'anotherUnfinished') return <UnfinishedSession session={session} />;
  if (stage === 'completed')
    return <Redirect href={{ pathname: '/session/summary', params: { logId } }} />;
  return (
    <Screen header={<PageHeader title="Session" />}>
      {stage === 'ended' ? (
        <EmptyCard
          icon={CircleCheck}
          title="This session has ended"
          message="If it was completed, you will find it in History."
          action={GO_HOME}
        />
      ) : (
        <Loaded query={day} skeleton={SKELETON}>
          {(found) =>
            found ? (
              <Skeleton {...SKELETON} />
            ) : (
              <EmptyCard
                icon={SearchX}
                title="Nothing to train here"
                message="This day is not in the program, or has no exercises."
                action={GO_HOME}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
