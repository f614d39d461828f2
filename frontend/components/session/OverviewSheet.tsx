import {
  isLogged,
  isOpen,
  type Session,
  type SessionExercise,
} from '@gym/domain/rules/session/model';
import { goTo } from '@gym/domain/rules/session/order';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, type RowProps } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEditSession } from '@/stores/session';
import { prescription } from '@/utils/prescription';
import { dotted } from '@/utils/words';
import { groupName } from './ExerciseIntro';

interface Props {
  session: Session;
  onDiscard: () => void;
  onClose: () => void;
}

function emblem(exercise: SessionExercise, isCurrent: boolean): Pick<RowProps, 'icon' | 'accent'> {
  if (exercise.skipped) return { icon: SkipForward, accent: 'secondary' };
  if (!isOpen(exercise)) return { icon: Check, accent: 'success' };
  return isCurrent ? { icon: Play, accent: 'primary' } : { icon: Dumbbell, accent: 'secondary' };
}

export function OverviewSheet({ session, onDiscard, onClose }: Props): ReactNode {
  const edit = useEditSession();
  return (
    <Sheet title="All exercises" onClose={onClose}>
      <Stack gap="sm">
        {session.exercises.map((exercise) => {
          const { key, plan, sets, skipped } = exercise;
          return (
            <Row
              key={key}
              {...emblem(exercise, key === session.currentKey)}
              title={plan.prescribed.name}
              detail={
                skipped
                  ? 'Skipped'
                  : dotted(prescription(plan.prescribed), groupName(session, exercise))
              }
              trailing={
                <Text variant="label" tone="secondary">
                  {sets.filter(isLogged).length} of {sets.length}
                </Text>
              }
              onPress={() => {
                edit((latest) => goTo(latest, key));
                onClose();
              }}
            />
          );
        })}
      </Stack>
      <Button kind="danger" label="Discard session" onPress={onDiscard} />
    </Sheet>
  );
}
