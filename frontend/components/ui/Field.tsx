import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, size, space } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as for a search box. */
  labelHidden?: boolean;
  icon?: Glyph;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere, as for a row of fields. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  icon,
  trailing,
  hint,
  error,
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const line = error ?? hint;
  const refused = invalid || !!error;
  return (
    <Stack gap="sm">
      {!labelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Stack row gap={0} style={[styles.box, focused && styles.focused, refused && styles.refused]}>
        {icon && (
          <Stack style={styles.icon}>
            <Icon icon={icon} tone="secondary" />
          </Stack>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={refused}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.primary}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </Stack>
      {!!line && (
        <Text
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {line}
        </Text>
      )}
    </Stack>
  );
}

interface FormFieldProps<Typed extends FieldValues, Parsed> extends FieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** A `Field` bound to a text value of a react-hook-form. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: colors.page,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.primary },
  refused: { borderColor: colors.danger },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
