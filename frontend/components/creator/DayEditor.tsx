import { MAX_EXERCISES_A_DAY } from '@gym/domain/contracts/programs';
import { placeKey, type Place } from '@gym/domain/rules/programShape';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/useProgramEditor';
import { weekAndDay } from '@/utils/planWords';
import { prescription } from '@/utils/prescription';
import type { DraftDay } from '@/utils/programDraft';
import { ExerciseSheet } from './ExerciseSheet';

export function DayEditor({
  form: { control },
  place,
}: {
  form: DraftForm;
  place: Place;
}): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: `days.${placeKey(place)}.exercises`,
  });
  const lines = field.value;
  const [openAt, setOpenAt] = useState<number>();

  function splice(start: number, count: number, ...added: DraftDay['exercises']): void {
    field.onChange([...lines.slice(0, start), ...added, ...lines.slice(start + count)]);
    setOpenAt(undefined);
  }

  return (
    <Card role="group" aria-label={weekAndDay(place)}>
      <FormField
        control={control}
        name={`days.${placeKey(place)}.title`}
        label={`Day ${place.day} title`}
      />
      {lines.map((line, index) => (
        <Stack row key={index}>
          <Tappable
            accessibilityHint="Edits this exercise"
            onPress={() => setOpenAt(index)}
            style={{ flex: 1 }}
          >
            <Text variant="row">{line.name}</Text>
            <Text variant="label" tone="primary">
              {prescription(line)}
            </Text>
          </Tappable>
          {index > 0 && (
            <IconButton
              icon={ArrowUp}
              label={`Move ${line.name} up`}
              onPress={() => splice(index - 1, 2, ...lines.slice(index - 1, index + 1).reverse())}
            />
          )}
        </Stack>
      ))}
      <Notice message={fieldState.error?.message} />
      {lines.length < MAX_EXERCISES_A_DAY ? (
        <Button
          compact
          kind="secondary"
          icon={Plus}
          label="Add an exercise"
          onPress={() => setOpenAt(lines.length)}
        />
      ) : (
        <Notice
          accent="primary"
          message={`A day holds at most ${MAX_EXERCISES_A_DAY} exercises.`}
        />
      )}
      {openAt !== undefined && (
        <ExerciseSheet
          line={lines[openAt]}
          onSave={(line) => splice(openAt, 1, line)}
          onRemove={() => splice(openAt, 1)}
          onClose={() => setOpenAt(undefined)}
        />
      )}
    </Card>
  );
}
