import {
  currentExercise,
  exerciseWithSet,
  isOpen,
  nextSet,
  type Session,
} from '@gym/domain/rules/session/model';
import { moveOn } from '@gym/domain/rules/session/order';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { radius, size } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import type { SessionEnding } from '@/hooks/useSessionEnding';
import { useEditSession } from '@/stores/session';
import { Countdown } from './Countdown';
import { LastSetBar } from './LastSetBar';
import { mainButton, SetButtons } from './SetButtons';
import { Steppers } from './Steppers';

/** Past this share of the height, as with large text, the steppers give way to the rows. */
const MOST_OF_SCREEN = 0.4;

interface Props {
  session: Session;
  ending: SessionEnding;
  onOverview: () => void;
}

/** All that a set needs, under one thumb. The main button keeps its corner from first set to "Complete". */
export function Dock({ session, ending, onOverview }: Props): ReactNode {
  const edit = useEditSession();
  const typing = useKeyboardOpen();
  const { height } = useWindowDimensions();
  const [crowdedAt, setCrowdedAt] = useState<number>();
  const exercise = currentExercise(session);
  const set = nextSet(session);

  const { timer } = session;
  const timed = timer?.setKey !== undefined && exerciseWithSet(session, timer.setKey);
  if (timed) return <Countdown timer={timer} exercise={timed.plan.prescribed} />;

  const onward = session.exercises.some(isOpen) ? (
    <Button
      label="Next exercise"
      onPress={() => edit((latest) => moveOn(latest, exercise.key))}
      style={mainButton}
    />
  ) : (
    <Button
      icon={Check}
      label="Complete"
      busy={ending.completing}
      onPress={ending.complete}
      style={mainButton}
    />
  );
  return (
    <Stack
      gap="sm"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > height * MOST_OF_SCREEN && setCrowdedAt(height)
      }
    >
      {!typing && <LastSetBar session={session} />}
      {!typing && crowdedAt !== height && set && <Steppers set={set} plan={exercise.plan} />}
      <Stack row wrap gap="sm" align="stretch">
        <IconButton
          icon={ListChecks}
          label="All exercises"
          onPress={onOverview}
          style={styles.overview}
        />
        {set ? <SetButtons exercise={exercise} set={set} /> : onward}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  overview: { width: 52, height: size.control, borderRadius: radius.control },
});
