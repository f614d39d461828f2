import type { Timer } from '@gym/domain/rules/session/model';
import { dropTimer, lengthenRest } from '@gym/domain/rules/session/timer';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, tint } from '@/constants/theme';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useEditSession } from '@/stores/session';

const EXTRA_REST_SEC = 15;

export function RestBar({ timer, undo }: { timer: Timer; undo: ReactNode }): ReactNode {
  const edit = useEditSession();
  const left = useSecondsLeft(timer);
  return (
    <Stack row wrap gap={0} style={styles.bar}>
      <View style={[styles.remaining, { width: `${(left / timer.seconds) * 100}%` }]} />
      {undo}
      <Stack
        row
        gap="sm"
        role="timer"
        accessible
        aria-label={`Rest, ${formatClock(left)} left`}
        style={styles.clock}
      >
        <Text variant="label" tone="soft">
          Rest
        </Text>
        <Text variant="section" style={styles.digits}>
          {formatClock(left)}
        </Text>
      </Stack>
      <Button
        kind="link"
        label={`+${EXTRA_REST_SEC} s`}
        aria-label={`Rest ${EXTRA_REST_SEC} seconds longer`}
        onPress={() => edit((session) => lengthenRest(session, EXTRA_REST_SEC))}
        style={styles.button}
      />
      <Button
        kind="link"
        label="Skip"
        aria-label="Skip rest"
        onPress={() => edit(dropTimer)}
        style={styles.button}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.card },
  remaining: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: tint('primary') },
  clock: { flexGrow: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: space.gap },
});
