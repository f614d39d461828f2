import type { Exercise } from '@gym/domain/contracts/exercises';
import { searchableTitle, titleMatcher } from '@gym/domain/rules/titleSearch';
import type { ReactNode } from 'react';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Row } from '@/components/ui/Row';
import { useExerciseLibrary } from '@/queries/exercises';

const MOST_MATCHES = 4;

/** Library exercises like the typed name. With none, the name is the creator's own exercise. */
export function LibraryMatches({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (exercise: Exercise) => void;
}): ReactNode {
  const library = useExerciseLibrary().data ?? {};
  if (typed.trim().length < 2) return null;
  const matches = titleMatcher(typed);
  return Object.values(library)
    .filter(({ name }) => matches(searchableTitle(name)))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MOST_MATCHES)
    .map((exercise) => (
      <Row
        key={exercise.id}
        title={exercise.name}
        leading={<ExerciseThumbnail stillUrl={exercise.stillUrl} />}
        onPress={() => onPick(exercise)}
      />
    ));
}
