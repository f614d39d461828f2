import { skipExercise, unskipExercise } from '@gym/domain/rules/session/exercises';
import { isLogged, isOpen, type SessionExercise } from '@gym/domain/rules/session/model';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { useEditSession } from '@/stores/session';
import { counted } from '@/utils/words';

interface Props {
  exercise: SessionExercise;
  hasNote: boolean;
  /** Absent for an exercise that the library has no substitutes for. */
  onSwap?: () => void;
  onNote: () => void;
}

const PILL = {
  compact: true,
  kind: 'secondary',
  style: { flexGrow: 1, paddingHorizontal: 10 },
} as const;

export function ExerciseActions({ exercise, hasNote, onSwap, onNote }: Props): ReactNode {
  const edit = useEditSession();
  const open = isOpen(exercise);
  return (
    <Stack row wrap gap="sm">
      {open && onSwap && (
        <Button
          {...PILL}
          icon={ArrowLeftRight}
          label="Swap"
          aria-label="Swap exercise"
          onPress={onSwap}
        />
      )}
      {open && (
        <Button
          {...PILL}
          icon={SkipForward}
          label="Skip"
          aria-label="Skip exercise"
          onPress={() => edit((session) => skipExercise(session, exercise.key))}
        />
      )}
      <Button
        {...PILL}
        icon={NotebookPen}
        label={hasNote ? 'Edit note' : 'Note'}
        onPress={onNote}
      />
    </Stack>
  );
}

export function SkippedNotice({ exercise }: { exercise: SessionExercise }): ReactNode {
  const edit = useEditSession();
  const kept = exercise.sets.filter(isLogged).length;
  return (
    <Notice
      accent="secondary"
      message={
        kept > 0
          ? `Skipped after ${counted(kept, 'set')}, which will be saved.`
          : 'You skipped this exercise.'
      }
      action={{
        label: 'Bring it back',
        onPress: () => edit((session) => unskipExercise(session, exercise.key)),
      }}
    />
  );
}
