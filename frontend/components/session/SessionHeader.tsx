import { trainingMs } from '@gym/domain/rules/session/finish';
import { isLogged, type Session, setTally } from '@gym/domain/rules/session/model';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Headers';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { SessionEnding } from '@/hooks/useSessionEnding';
import { counted, dotted } from '@/utils/words';

/** "4 of 15 sets · 12:03". */
export function SessionClock({ session }: { session: Session }): ReactNode {
  const seconds = Math.floor(trainingMs(session, useNow(1000)) / 1000);
  const { logged, open } = setTally(session);
  return (
    <Text
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.digits}
    >
      {dotted(`${logged} of ${counted(logged + open, 'set')}`, formatClock(seconds))}
    </Text>
  );
}

/** One stretch of track for each exercise, filled as its sets are logged. */
function Track({ session: { exercises, currentKey } }: { session: Session }): ReactNode {
  return (
    <Stack row gap="xs" aria-hidden>
      {exercises.map(({ key, sets }) => (
        <View key={key} style={[styles.stretch, key === currentKey && styles.current]}>
          <View
            style={[
              styles.fill,
              { width: `${(sets.filter(isLogged).length / sets.length) * 100}%` },
            ]}
          />
        </View>
      ))}
    </Stack>
  );
}

export function SessionHeader({
  session,
  ending,
}: {
  session: Session;
  ending: SessionEnding;
}): ReactNode {
  return (
    <>
      <Stack row gap="sm">
        <BackButton />
        <Stack grow gap={0}>
          <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {session.day.dayTitle}
          </Text>
          <SessionClock session={session} />
        </Stack>
        {setTally(session).open > 0 && (
          <Button
            compact
            kind="secondary"
            label="Complete"
            busy={ending.completing}
            onPress={ending.complete}
            style={styles.complete}
          />
        )}
      </Stack>
      <Track session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  complete: { paddingHorizontal: 14 },
  stretch: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  current: { backgroundColor: colors.secondary },
  fill: { height: '100%', backgroundColor: colors.primary },
});
