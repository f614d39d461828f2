import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { SessionLogChange } from '@gym/domain/contracts/sessionLogs';
import type { ExerciseSets } from '@gym/domain/rules/loggedSets';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { surfaces } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { typedSetOf, type TypedLog } from '@/utils/logForm';
import { fieldUnit, type SetField } from '@/utils/setText';
import { setColumns, SetFields } from './SetFields';

interface Props {
  form: UseFormReturn<TypedLog, unknown, SessionLogChange>;
  index: number;
  /** As it was logged. */
  exercise: ExerciseSets;
  unit: WeightUnit;
}

/** What was logged, and a weight beside any reps in case it was forgotten. */
function fieldsFor({ sets }: ExerciseSets): SetField[] {
  const has = (field: SetField): boolean => sets.some((set) => set[field] !== undefined);
  return (['weightKg', 'reps', 'durationSec'] as const).filter(
    (field) => has(field) || (field === 'weightKg' && has('reps')),
  );
}

export function ExerciseFields({
  form: { control, getValues },
  index,
  exercise,
  unit,
}: Props): ReactNode {
  const name = `exercises.${index}.sets` as const;
  const rows = useFieldArray({ control, name });
  const fields = fieldsFor(exercise);

  function addSet(): void {
    const last = getValues(name).at(-1) ?? exercise.sets.map((set) => typedSetOf(set, unit)).at(-1);
    if (last) rows.append({ ...last, entry: { ...last.entry, sets: 1 } }, { shouldFocus: false });
  }

  return (
    <Stack gap="sm" role="group" aria-label={exercise.name} style={surfaces.row}>
      <Text variant="row">{exercise.name}</Text>
      <Stack row gap="sm" aria-hidden>
        <Text variant="badge" tone="secondary" style={setColumns.number}>
          Set
        </Text>
        {fields.map((field) => (
          <Text key={field} variant="badge" tone="secondary" centred style={{ flex: 1 }}>
            {fieldUnit(field, unit)}
          </Text>
        ))}
        <View style={setColumns.remove} />
      </Stack>
      {rows.fields.map(({ id }, position) => (
        <SetFields
          key={id}
          control={control}
          name={`${name}.${position}`}
          number={position + 1}
          fields={fields}
          unit={unit}
          onRemove={() => rows.remove(position)}
        />
      ))}
      <Button kind="link" icon={Plus} label="Add set" onPress={addSet} />
    </Stack>
  );
}
