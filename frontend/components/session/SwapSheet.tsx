import type { Exercise } from '@gym/domain/contracts/exercises';
import { swapExercise } from '@gym/domain/rules/session/exercises';
import type { ReactNode } from 'react';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { useLifter } from '@/hooks/useLifter';
import { useEditSession } from '@/stores/session';

interface Props {
  exerciseKey: number;
  original: Exercise;
  onClose: () => void;
}

export function SwapSheet({ exerciseKey, original, onClose }: Props): ReactNode {
  const edit = useEditSession();
  const { lifter } = useLifter();
  const { gym, home } = original.substitutes;
  const substitutes = [...new Set([...gym, ...home])].flatMap((id) => lifter.library[id] ?? []);

  function choose(substitute: Exercise): void {
    const now = Date.now();
    edit((session) => swapExercise(session, exerciseKey, substitute, { ...lifter, now }));
    onClose();
  }

  return (
    <Sheet title="Swap exercise" onClose={onClose}>
      <Text tone="secondary">
        {substitutes.length > 0
          ? `In place of ${original.name}, for today only. Sets you have logged are kept.`
          : `${original.name} has no close substitute. Skip it, or come back to it later.`}
      </Text>
      <Stack gap="sm">
        {substitutes.map((substitute) => (
          <Row
            key={substitute.id}
            leading={<ExerciseThumbnail stillUrl={substitute.stillUrl} />}
            title={substitute.name}
            detail={
              substitute.equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') ||
              'No equipment'
            }
            onPress={() => choose(substitute)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
