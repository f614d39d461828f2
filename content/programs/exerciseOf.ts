import type { Exercise } from '@gym/domain/contracts/exercises';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { exerciseById, type ExerciseId } from '../exercises/library';

/** Every line of a built-in program names a library exercise. */
export function exerciseOf({ exerciseId }: Pick<DayExercise, 'exerciseId'>): Exercise {
  return exerciseById[exerciseId as ExerciseId];
}
