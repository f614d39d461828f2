import type { Exercise } from '@gym/domain/contracts/exercises';
import type { DayExercise } from '@gym/domain/contracts/programs';

export type Notes = readonly (string | false | undefined)[];

/** One line of a day. It is assigned, not spread: spreads made the whole build several times slower. */
export function lineOf(exercise: Exercise, asked: Partial<DayExercise>, notes: Notes): DayExercise {
  const line: DayExercise = {
    name: exercise.name,
    exerciseId: exercise.id,
    videoUrl: exercise.videoUrl,
  };
  const note = notes.filter(Boolean).join(' ');
  return Object.assign(line, asked, exercise.perSide && { perSide: true }, note && { note });
}
