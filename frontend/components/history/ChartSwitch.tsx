import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control that chooses what a chart shows. */
export function ChartSwitch<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <Stack row gap={0} align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'text' : 'secondary'} centred>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radius.control, backgroundColor: colors.page },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: colors.raised },
});
