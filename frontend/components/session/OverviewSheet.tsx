import {
  isLogged,
  isOpen,
  type Session,
  type SessionExercise,
} from '@gym/domain/rules/session/model';
import { goTo } from '@gym/domain/rules/session/order';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useExerciseLibrary } from '@/queries/exercises';
import { useEditSession } from '@/stores/session';
import { counted, dotted } from '@/utils/words';
import { groupName } from './ExerciseIntro';

interface Props {
  session: Session;
  onDiscard: () => void;
  onClose: () => void;
}

function standing(exercise: SessionExercise, isCurrent: boolean): ReactNode {
  if (exercise.skipped) return undefined;
  if (!isOpen(exercise)) return <Icon icon={CircleCheck} tone="success" />;
  return isCurrent && <Badge label="Now" />;
}

export function OverviewSheet({ session, onDiscard, onClose }: Props): ReactNode {
  const edit = useEditSession();
  const library = useExerciseLibrary().data;
  // On a narrow row, a badge would leave no room for the name.
  const badged = useRoomFor(375);
  return (
    <Sheet title="All exercises" onClose={onClose}>
      <Stack gap="sm">
        {session.exercises.map((exercise) => {
          const { key, plan, sets, skipped } = exercise;
          const done = `${sets.filter(isLogged).length} of ${counted(sets.length, 'set')}`;
          const isCurrent = key === session.currentKey && isOpen(exercise);
          return (
            <Row
              key={key}
              leading={
                <ExerciseThumbnail
                  stillUrl={library?.[plan.prescribed.exerciseId ?? '']?.stillUrl}
                />
              }
              title={plan.prescribed.name}
              detail={dotted(
                isCurrent && !badged && 'Now',
                skipped ? 'Skipped' : done,
                groupName(session, exercise),
              )}
              trailing={standing(exercise, isCurrent && badged)}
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
