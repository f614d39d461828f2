import { MAX_SETS } from '@gym/domain/contracts/measures';
import { fieldsOf, type SessionExercise } from '@gym/domain/rules/session/model';
import { addSet, removableSet, removeSet } from '@gym/domain/rules/session/sets';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/stores/account';
import { useEditSession } from '@/stores/session';
import { fieldUnit } from '@/utils/setText';
import { FIELD_WIDTHS } from './SetInput';
import { setColumns, SetRow } from './SetRow';

export function SetList({ exercise }: { exercise: SessionExercise }): ReactNode {
  const { key, plan, sets } = exercise;
  const { weightUnit } = useUser();
  const edit = useEditSession();
  const weightNote = { assisted: ' of help', added: ' added', dumbbell: ' each' }[
    plan.lift.load as string
  ];
  return (
    <Stack gap="sm">
      <Stack row gap="sm" aria-hidden style={{ paddingHorizontal: 6 }}>
        <Text
          variant="badge"
          tone="secondary"
          centred
          maxFontSizeMultiplier={1.2}
          style={setColumns.number}
        >
          Set
        </Text>
        {fieldsOf(plan).map((field) => (
          <Text
            key={field}
            variant="badge"
            tone="secondary"
            centred
            style={{ flex: FIELD_WIDTHS[field] }}
          >
            {fieldUnit(field, weightUnit)}
            {field === 'weightKg' && plan.prescribed.exerciseId && weightNote}
          </Text>
        ))}
        <View style={setColumns.tick} />
      </Stack>
      {sets.map((set, index) => (
        <SetRow
          key={`${set.key} ${weightUnit}`}
          set={set}
          number={index + 1}
          plan={plan}
          unit={weightUnit}
        />
      ))}
      <Stack row wrap justify="space-between" gap={0}>
        <Button
          kind="link"
          icon={Plus}
          label="Add set"
          disabled={sets.length >= MAX_SETS}
          onPress={() => edit((session) => addSet(session, key))}
        />
        {removableSet(exercise) && (
          <Button
            kind="link"
            icon={Minus}
            label="Remove set"
            onPress={() => edit((session) => removeSet(session, key))}
          />
        )}
      </Stack>
    </Stack>
  );
}
