import { WEEKDAYS } from '@gym/domain/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/theme';
import { WEEKDAY_NAMES } from '@/utils/dates';

interface Props {
  label: string;
  /** `radio` where exactly one is chosen. */
  role: 'checkbox' | 'radio';
  chosen: readonly number[];
  onPress: (weekday: number) => void;
  /** Turns weekdays into dates, each with a dot for every session that it holds. */
  detail?: (weekday: number) => { dayOfMonth: number; sessions: number };
}

export function WeekdayStrip({ label, role, chosen, onPress, detail }: Props): ReactNode {
  return (
    <Stack
      row
      gap={0}
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.strip}
    >
      {WEEKDAYS.map((weekday) => {
        const name = WEEKDAY_NAMES[weekday];
        const isChosen = chosen.includes(weekday);
        const tone = isChosen ? 'onAccent' : 'soft';
        const date = detail?.(weekday);
        return (
          <Tappable
            key={weekday}
            role={role}
            aria-label={date ? `${name} ${date.dayOfMonth}, ${date.sessions} planned` : name}
            aria-checked={isChosen}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isChosen && styles.chosen]}>
              <Text variant="label" tone={tone} maxFontSizeMultiplier={1.15}>
                {name.slice(0, 3)}
              </Text>
              {date && (
                <>
                  <Text variant="row" tone={isChosen ? tone : 'text'} maxFontSizeMultiplier={1.5}>
                    {date.dayOfMonth}
                  </Text>
                  <View style={styles.dots}>
                    {Array.from({ length: date.sessions }, (_, dot) => (
                      <View key={dot} style={[styles.dot, isChosen && styles.chosenDot]} />
                    ))}
                  </View>
                </>
              )}
            </View>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones seven full targets reach into the gutters.
  strip: { width: '100%', minWidth: size.target * WEEKDAYS.length, alignSelf: 'center' },
  target: { flex: 1, paddingHorizontal: 2 },
  day: {
    minHeight: size.target + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2, height: 4, marginTop: 2 },
  dot: { width: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
  chosenDot: { backgroundColor: colors.onAccent },
});
