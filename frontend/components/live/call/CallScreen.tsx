import { joinWindow } from '@gym/domain/rules/joinWindow';
import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, type ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useOnline';
import { useSessionClock } from '@/hooks/useSessionClock';
import { useLiveSession, type TimedSession } from '@/queries/liveSessions';
import { webRtc } from '@/services/live/webRtc';
import { useUser } from '@/stores/account';
import { useCallEntry } from '@/stores/callEntry';
import { toastError } from '@/stores/toasts';
import { OFFLINE_MESSAGE, Refusal } from '@/utils/errors';
import { goBack } from '@/utils/navigation';
import { onServer } from '@/utils/serverAddress';
import { SessionCard } from '../SessionCard';
import { Call } from './Call';
import { Outcome } from './Outcome';

const HEADER = <PageHeader title="Live session" fallback="/live" />;

function BrowserOffer({ id }: { id: string }): ReactNode {
  const onPress = (): void => void openURL(onServer(`/live/${id}`)).catch(toastError);
  return (
    <EmptyCard
      icon={Globe}
      title="Join in your browser"
      message="Expo Go cannot make video calls. Sign in there with the same e-mail address."
      action={{ label: 'Open in browser', onPress }}
    />
  );
}

function Invitation({ session }: { session: TimedSession }): ReactNode {
  const online = useOnline();
  return (
    <>
      {!online && <Notice accent="warning" message={OFFLINE_MESSAGE} />}
      <SessionCard session={session} />
    </>
  );
}

function Doorway({ session, removed }: { session: TimedSession; removed: boolean }): ReactNode {
  const isCoach = useUser().id === session.coachId;
  const entered = useCallEntry((entry) => entry.sessionId === session.id);
  const window = joinWindow(session, useSessionClock(session));
  const list = isCoach ? '/creator/live' : '/live';
  const header = <PageHeader title={session.title} fallback={list} />;
  const leave = (): void => goBack(list);

  let page: ReactNode;
  if (removed || window === 'closed') page = <Outcome failure="ended" onPress={leave} />;
  else if (!entered) page = <Invitation session={session} />;
  else if (!session.clipUrl && !webRtc.available()) page = <BrowserOffer id={session.id} />;
  else return <Call session={session} isCoach={isCoach} header={header} onLeave={leave} />;
  return <Screen header={header}>{page}</Screen>;
}

function SessionPage({ id }: { id: string }): ReactNode {
  const session = useLiveSession(id);
  useEffect(() => () => useCallEntry.setState({ sessionId: undefined }), []);
  // A refresh that fails must not disturb a call.
  if (session.data) {
    const removed = session.error instanceof Refusal && session.error.status === 404;
    return <Doorway key={id} session={session.data} removed={removed} />;
  }
  return (
    <Screen header={HEADER}>
      <Loaded query={session} skeleton={{ rows: 1, height: 320 }}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

export function CallScreen(): ReactNode {
  const page = <SessionPage id={useLocalSearchParams<{ id: string }>().id} />;
  // A coach needs no club.
  return useUser().role === 'creator' ? page : <MembersOnly header={HEADER}>{page}</MembersOnly>;
}
