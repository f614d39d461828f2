import { AuthoredExercise } from '@gym/domain/contracts/authoring';
import { Sets } from '@gym/domain/contracts/measures';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { formatClock, orEmpty, TypedDuration, TypedReps } from '@gym/domain/rules/typedNumbers';
import { z } from 'zod';

const blankIsNone = z.string().transform((text) => text.trim() || undefined);

// Not a union: a form would show the first branch's message, not the union's.
const TypedRest = z
  .string()
  .transform((text) => (/^[0:]+$/.test(text) ? undefined : text))
  .pipe(TypedDuration.default(0));

const Fields = z.object({
  name: z.string(),
  exerciseId: z.string().optional(),
  videoUrl: z.string().optional(),
  perSide: z.boolean(),
  sets: z.string().transform(Number).pipe(Sets),
  reps: orEmpty(TypedReps),
  repsMax: orEmpty(TypedReps),
  durationSec: orEmpty(TypedDuration),
  restSec: orEmpty(TypedRest),
  note: blankIsNone,
});
export type ExerciseFields = z.input<typeof Fields>;

/** An exercise as a creator types it. */
export const TypedExercise = Fields.refine(
  ({ reps, durationSec }) => (reps === undefined) !== (durationSec === undefined),
  {
    path: ['reps'],
    error: 'Give either reps or a time',
  },
)
  .transform((line): DayExercise => line)
  .pipe(AuthoredExercise);

const NEW_LINE: DayExercise = { name: '', sets: 3, reps: 10, restSec: 60 };

export function fieldsOf(line = NEW_LINE): ExerciseFields {
  const {
    sets = 1,
    reps = '',
    repsMax = '',
    durationSec,
    restSec,
    note = '',
    perSide = false,
  } = line;
  return {
    ...line,
    perSide,
    note,
    sets: String(sets),
    reps: String(reps),
    repsMax: String(repsMax),
    durationSec: durationSec === undefined ? '' : formatClock(durationSec),
    restSec: restSec === undefined ? '' : formatClock(restSec),
  };
}
