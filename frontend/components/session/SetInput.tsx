import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, size } from '@/constants/theme';
import type { SetEditing } from '@/hooks/useSetForm';
import type { SetField } from '@/utils/setText';

const KEYPADS: Record<SetField, TextInputProps> = {
  weightKg: { inputMode: 'decimal' },
  reps: { inputMode: 'numeric' },
  // The number pads have no colon.
  durationSec: { keyboardType: 'numbers-and-punctuation' },
};

/** A weight has more digits than reps, so it gets more of the row. */
export const FIELD_WIDTHS: Record<SetField, number> = { weightKg: 3, reps: 2, durationSec: 3 };

/** Safari needs the second, later selection. Unlike `selectTextOnFocus`, it spares a quick first digit. */
function selectAll(input: HTMLInputElement): void {
  const { value } = input;
  input.select();
  setTimeout(() => input.value === value && input.matches(':focus') && input.select());
}

interface Props {
  field: SetField;
  label: string;
  editing: SetEditing;
  logged: boolean;
}

export function SetInput({ field, label, editing, logged }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: editing.form.control, name: field });
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      {...KEYPADS[field]}
      ref={ref}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      placeholder="–"
      placeholderTextColor={colors.secondary}
      selectionColor={colors.primary}
      keyboardAppearance="dark"
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus={Platform.OS !== 'web'}
      maxFontSizeMultiplier={2}
      onChangeText={(text) => {
        onChange(text);
        editing.onType(field, text);
      }}
      onFocus={(event) => {
        if (Platform.OS === 'web') selectAll(event.target as unknown as HTMLInputElement);
        setFocused(true);
        editing.onFocus();
      }}
      onBlur={() => {
        setFocused(false);
        editing.onBlur(field);
      }}
      style={[
        styles.input,
        { flex: FIELD_WIDTHS[field] },
        logged && styles.logged,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 18,
    textAlign: 'center',
  },
  logged: { backgroundColor: colors.clear, borderColor: colors.clear },
  focused: { backgroundColor: colors.page, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
