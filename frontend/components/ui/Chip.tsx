import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** `radio` where exactly one of a group is chosen. */
  role?: 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({ label, selected, icon, role = 'checkbox', ...props }: ChipProps): ReactNode {
  const tone = selected ? 'onAccent' : 'soft';
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={styles.target}
    >
      <Stack row style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Stack>
    </Tappable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled group of chips, of which one is chosen. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoicesProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Stack row wrap gap={0} role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Stack>
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

/** No phone's shorter side is this long. */
const BEYOND_PHONES = 500;

interface StripProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls out to the screen's edges. A mouse cannot swipe, so a big window wraps it. */
export function ChipStrip({ children, ref }: StripProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const wraps = Math.min(width, height) >= BEYOND_PHONES;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, wraps && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  choices: { columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { flex: 1, flexWrap: 'wrap', rowGap: space.xs },
});
