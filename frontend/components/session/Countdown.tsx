import type { DayExercise } from '@gym/domain/contracts/programs';
import type { Timer } from '@gym/domain/rules/session/model';
import { dropTimer, endTimer } from '@gym/domain/rules/session/timer';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { haptics } from '@/services/haptics';
import { useEditSession } from '@/stores/session';
import { dotted } from '@/utils/words';

/** Large enough to read from the floor. The set logs itself when the time is up. */
export function Countdown({ timer, exercise }: { timer: Timer; exercise: DayExercise }): ReactNode {
  const edit = useEditSession();
  const left = useSecondsLeft(timer);
  const half = timer.seconds / 2;
  const firstSide = exercise.perSide && left > half;
  const changingSides = exercise.perSide && left === half;

  useEffect(() => {
    if (changingSides) haptics.success();
  }, [changingSides]);

  function stop(): void {
    const now = Date.now();
    edit((session) => endTimer(session, now));
  }

  return (
    <Stack>
      <Stack gap={0}>
        <Text variant="eyebrow" tone="primary" centred aria-live="polite">
          {dotted(exercise.name, exercise.perSide && (firstSide ? 'First side' : 'Second side'))}
        </Text>
        <Text variant="hero" role="timer" centred maxFontSizeMultiplier={1.2} style={styles.digits}>
          {formatClock(firstSide ? left - half : left)}
        </Text>
      </Stack>
      <ProgressBar label="Time done" percent={100 - (left / timer.seconds) * 100} />
      <Stack row gap="sm" align="stretch">
        <Button kind="secondary" label="Cancel" onPress={() => edit(dropTimer)} />
        <Button label="Stop and log" onPress={stop} style={{ flex: 1 }} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 64, lineHeight: 72, fontVariant: ['tabular-nums'] },
});
