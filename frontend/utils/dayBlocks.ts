import type { DayExercise } from '@gym/domain/contracts/programs';

export interface DayBlock {
  /** Absent for a day that is one plain run of sets. */
  heading?: string;
  exercises: DayExercise[];
}

const blockKey = ({ warmUp, group }: DayExercise): string =>
  warmUp ? 'warm-up' : group ? `group ${group}` : 'sets';

function headingOf(exercises: DayExercise[]): string {
  const [first] = exercises;
  if (first?.warmUp) return 'Warm-up';
  if (!first?.group || exercises.length === 1) return 'Straight sets';
  return exercises.length === 2 ? 'Superset: take turns' : 'Circuit: one set of each, then repeat';
}

/** Splits a day where the way of working changes: the warm-up, plain sets, a superset or a circuit. */
export function dayBlocks(exercises: readonly DayExercise[]): DayBlock[] {
  const runs: DayExercise[][] = [];
  for (const exercise of exercises) {
    const run = runs[runs.length - 1];
    if (run?.[0] && blockKey(run[0]) === blockKey(exercise)) run.push(exercise);
    else runs.push([exercise]);
  }
  const plain = exercises.every((exercise) => blockKey(exercise) === 'sets');
  return runs.map((run) => ({ heading: plain ? undefined : headingOf(run), exercises: run }));
}
