import { MAX_MEMBERS } from '@gym/domain/contracts/liveCalls';
import { OPENS_BEFORE_MIN } from '@gym/domain/rules/joinWindow';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useOnline } from '@/hooks/useOnline';
import type { CallFailure } from '@/services/live/LiveCall';
import { OFFLINE_MESSAGE } from '@/utils/errors';

type Words = ComponentProps<typeof EmptyCard> & { button?: string };

const couldNotJoin = (message: string): Words => ({
  icon: CircleAlert,
  accent: 'danger',
  title: 'Could not join',
  message,
});

const WORDS: Record<CallFailure | 'offline', Words> = {
  unreachable: couldNotJoin('The server did not answer.'),
  no_route: couldNotJoin("The coach's video cannot reach this network. Another may work."),
  not_allowed: couldNotJoin('Live sessions are for club members and the coach.'),
  early: couldNotJoin(`The call opens ${OPENS_BEFORE_MIN} minutes before the start.`),
  offline: {
    icon: WifiOff,
    accent: 'warning',
    title: OFFLINE_MESSAGE,
    message: 'A live session needs a connection.',
  },
  full: {
    icon: Users,
    accent: 'warning',
    title: 'This session is full',
    message: `It has room for ${MAX_MEMBERS} members. A place opens when one leaves.`,
  },
  replaced: {
    icon: MonitorSmartphone,
    title: 'You joined on another device',
    message: 'The call carries on there.',
    button: 'Join here',
  },
  ended: {
    icon: Flag,
    accent: 'success',
    title: 'This session has ended',
    message: 'Your camera and microphone are off.',
    button: 'Done',
  },
};

/** Why there is no call, with one thing to do about it. */
export function Outcome({
  failure,
  onPress,
}: {
  failure: CallFailure;
  onPress: () => void;
}): ReactNode {
  const online = useOnline();
  const { button = 'Try again', ...card } =
    WORDS[online || failure === 'ended' ? failure : 'offline'];
  return (
    <View role="alert">
      <EmptyCard {...card} action={{ label: button, onPress }} />
    </View>
  );
}
