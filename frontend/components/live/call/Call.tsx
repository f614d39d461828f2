import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/theme';
import { useCallOff } from '@/hooks/useCallOff';
import { useLiveCall } from '@/hooks/useLiveCall';
import { useRoomFor } from '@/hooks/useRoomFor';
import type { TimedSession } from '@/queries/liveSessions';
import type { CallState } from '@/services/live/LiveCall';
import { Outcome } from './Outcome';
import { Stage } from './Stage';

function refusalIn({ microphoneRefused, cameraRefused }: CallState): string | undefined {
  if (microphoneRefused) return 'Nobody can hear you. Allow the microphone, then join again.';
  if (cameraRefused) return 'Your camera is not available. To be seen, allow it in your settings.';
}

function EndButton({ session, icon }: { session: TimedSession; icon?: Glyph }): ReactNode {
  return <Button kind="danger" icon={icon} {...useCallOff(session)} />;
}

interface Props {
  session: TimedSession;
  isCoach: boolean;
  header: ReactNode;
  onLeave: () => void;
}

export function Call({ session, isCoach, header, onLeave }: Props): ReactNode {
  const call = useLiveCall(session);
  // Without their icons the buttons still share a line, which leaves the height to the video.
  const icons = useRoomFor(350) ? { camera: call.camera ? VideoOff : Video, hangUp: PhoneOff } : {};
  if (call.failure) {
    return (
      <Screen header={header}>
        <Outcome failure={call.failure} onPress={call.failure === 'ended' ? onLeave : call.retry} />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      header={header}
      footer={
        <Stack row wrap>
          <Button
            kind="secondary"
            icon={icons.camera}
            label={call.camera ? 'Turn camera off' : 'Turn camera on'}
            onPress={call.toggleCamera}
            style={styles.wide}
          />
          {isCoach ? (
            <EndButton session={session} icon={icons.hangUp} />
          ) : (
            <Button kind="danger" icon={icons.hangUp} label="Leave" onPress={onLeave} />
          )}
        </Stack>
      }
    >
      <Stack grow style={styles.content}>
        {!!session.clipUrl && (
          <Notice accent="purple" message="Demo: a looping clip. Nobody sees or hears you." />
        )}
        <Notice accent="primary" message={refusalIn(call)} />
        <Stage call={call} isCoach={isCoach} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  wide: { flexGrow: 1 },
});
