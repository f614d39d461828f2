import { type Exercise, Muscle, type Pattern } from '../contracts/exercises';
import type { DayExercise } from '../contracts/programs';

type Worked = Pick<Exercise, 'pattern' | 'muscles' | 'secondaryMuscles'>;
type Days = readonly { exercises: readonly DayExercise[] }[];
export type FindExercise = (exerciseId: string) => Worked | undefined;

/** Nothing here is taken close to failure, so none of it builds a muscle as a hard set does. */
const NOT_HARD: readonly Pattern[] = ['cardio', 'mobility', 'balance', 'power'];
const INDIRECT_SHARE = 0.5;

export function isHardPattern(pattern: Pattern): boolean {
  return !NOT_HARD.includes(pattern);
}

/** Hard sets for a group of muscles. A set counts once, however many of them it works. */
export function hardSetsFor(group: readonly Muscle[], days: Days, find: FindExercise): number {
  const inGroup = (muscle: Muscle): boolean => group.includes(muscle);
  let total = 0;
  for (const { exerciseId, warmUp, sets = 1 } of days.flatMap((day) => day.exercises)) {
    const exercise = exerciseId && !warmUp ? find(exerciseId) : undefined;
    if (!exercise || !isHardPattern(exercise.pattern)) continue;
    if (exercise.muscles.some(inGroup)) total += sets;
    else if (exercise.secondaryMuscles.some(inGroup)) total += sets * INDIRECT_SHARE;
  }
  return total;
}

/** Hard sets for every muscle over the given days. Exercises outside the library count for none. */
export function weeklySets(days: Days, find: FindExercise): Record<Muscle, number> {
  const totals = Muscle.options.map((muscle) => [muscle, hardSetsFor([muscle], days, find)]);
  return Object.fromEntries(totals);
}
