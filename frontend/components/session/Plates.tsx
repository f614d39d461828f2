import { BAR_WEIGHT, PLATES, platesFor } from '@gym/domain/rules/plates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useUser } from '@/stores/account';
import { dotted } from '@/utils/words';

const TALLEST = 36;

/** One end of the bar, drawn and in words. */
export function Plates({ weightKg }: { weightKg: number }): ReactNode {
  const { weightUnit: unit } = useUser();
  const loading = platesFor(weightKg, unit);
  if (!loading) return null;
  const { perSide, short } = loading;
  return (
    <Stack row>
      <Stack row gap={0} aria-hidden style={styles.drawing}>
        <View style={styles.sleeve} />
        <View style={styles.collar} />
        {perSide.map((plate, index) => (
          <View
            key={index}
            style={[styles.plate, { height: TALLEST - 4 * PLATES[unit].indexOf(plate) }]}
          />
        ))}
      </Stack>
      <Stack grow gap={0}>
        <Text variant="label">
          {perSide.length > 0 ? `Each side: ${perSide.join(' + ')} ${unit}` : 'Just the bar'}
        </Text>
        <Text variant="caption" tone="secondary">
          {dotted(
            `${BAR_WEIGHT[unit]} ${unit} bar`,
            short > 0 && `${short} ${unit} short with usual plates`,
          )}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  drawing: { minWidth: 56, height: TALLEST, paddingHorizontal: 10 },
  sleeve: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 5,
    borderRadius: 2,
    backgroundColor: colors.raised,
  },
  collar: { width: 4, height: 12, borderRadius: 1, backgroundColor: colors.secondary },
  plate: { width: 6, marginLeft: 2, borderRadius: 2, backgroundColor: colors.primary },
});
