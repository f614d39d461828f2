import { EMPTY_DATE, type DateParts } from '@gym/domain/rules/typedDates';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field } from './Field';
import { Stack } from './Stack';
import { Text } from './Text';

const PARTS = [
  { part: 'day', label: 'Day', placeholder: 'DD', flex: 2 },
  { part: 'month', label: 'Month', placeholder: 'MM', flex: 2 },
  { part: 'year', label: 'Year', placeholder: 'YYYY', flex: 3 },
] as const;

interface Props<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  /** A form value parsed by `TypedDate`. */
  name: Path<Typed>;
  label: string;
}

/** Separate fields, because 01/02 is a different day in different countries. */
export function DateFields<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
}: Props<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const date: DateParts = value ?? EMPTY_DATE;
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Stack row gap="sm">
        {PARTS.map(({ part, flex, ...input }) => (
          <Stack key={part} style={{ flex }}>
            <Field
              {...input}
              // A refused form focuses it, which brings the error into view.
              ref={part === 'day' ? ref : undefined}
              labelHidden
              invalid={fieldState.invalid}
              inputMode="numeric"
              value={date[part]}
              onChangeText={(typed) => onChange({ ...date, [part]: typed })}
            />
          </Stack>
        ))}
      </Stack>
      {fieldState.error && (
        <Text variant="caption" tone="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}
