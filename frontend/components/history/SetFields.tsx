import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { SessionLogChange } from '@gym/domain/contracts/sessionLogs';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { get, useController, useFormState, type Control, type FieldError } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, fonts, size, space } from '@/constants/theme';
import type { TypedLog } from '@/utils/logForm';
import { FIELD_NAMES, type SetField } from '@/utils/setText';

export type LogControl = Control<TypedLog, unknown, SessionLogChange>;

const KEYPADS: Record<SetField, TextInputProps> = {
  weightKg: { inputMode: 'decimal' },
  reps: { inputMode: 'numeric' },
  durationSec: { keyboardType: 'numbers-and-punctuation' },
};

/** Holds "187.5". With large text the fields stack instead of clipping it. */
const FIELD_WIDTH = 64;

interface Props {
  control: LogControl;
  name: `exercises.${number}.sets.${number}`;
  number: number;
  fields: SetField[];
  unit: WeightUnit;
  onRemove: () => void;
}

function NumberField({
  control,
  name,
  number,
  unit,
  field,
}: Omit<Props, 'fields' | 'onRemove'> & { field: SetField }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name: `${name}.${field}` });
  return (
    <Stack style={{ flexGrow: 1, flexBasis: FIELD_WIDTH * fontScale }}>
      <Field
        {...KEYPADS[field]}
        ref={ref}
        labelHidden
        label={`Set ${number} ${FIELD_NAMES[field].toLowerCase()}${field === 'weightKg' ? ` in ${unit}` : ''}`}
        invalid={invalid}
        placeholder="–"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[styles.input, invalid && { color: colors.danger }]}
      />
    </Stack>
  );
}

export function SetFields({ fields, onRemove, ...set }: Props): ReactNode {
  const { control, name, number } = set;
  const { errors } = useFormState({ control, name });
  const fault = fields
    .map((field) => (get(errors, `${name}.${field}`) as FieldError | undefined)?.message)
    .find(Boolean);
  return (
    <Stack gap="xs">
      <Stack row gap="sm">
        <Text variant="row" tone="secondary" style={setColumns.number}>
          {number}
        </Text>
        <Stack row wrap grow gap="sm">
          {fields.map((field) => (
            <NumberField key={field} field={field} {...set} />
          ))}
        </Stack>
        <IconButton
          icon={X}
          ground="clear"
          tone="secondary"
          label={`Remove set ${number}`}
          onPress={onRemove}
          style={setColumns.remove}
        />
      </Stack>
      {!!fault && (
        <Text variant="caption" tone="danger" role="alert">
          {fault}
        </Text>
      )}
    </Stack>
  );
}

/** The fixed columns, which the headings share. */
export const setColumns = StyleSheet.create({
  number: { minWidth: 26, flexShrink: 0 },
  remove: { width: size.target, marginHorizontal: -space.sm },
});

const styles = StyleSheet.create({
  input: {
    minHeight: size.target,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
  },
});
