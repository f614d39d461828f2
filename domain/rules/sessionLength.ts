import type { DayExercise } from '../contracts/programs';

const SECONDS_A_REP = 3;
const DEFAULT_REST_SEC = 60;
const CHANGE_OVER_SEC = 30;

function exerciseSeconds(exercise: DayExercise): number {
  const { sets = 1, reps = 0, repsMax = reps, durationSec, perSide } = exercise;
  const effort = (durationSec ?? ((reps + repsMax) / 2) * SECONDS_A_REP) * (perSide ? 2 : 1);
  const rest = exercise.restSec ?? (sets > 1 ? DEFAULT_REST_SEC : 0);
  return sets * (effort + rest) + CHANGE_OVER_SEC;
}

/** How long a day takes: its sets, the rest after each, and moving between exercises. */
export function dayMinutes(exercises: readonly DayExercise[]): number {
  return Math.round(exercises.reduce((sum, exercise) => sum + exerciseSeconds(exercise), 0) / 60);
}

/** The figure on a program's card: its average full session, to the nearest five minutes. */
export function programMinutes(
  days: readonly { exercises: readonly DayExercise[]; easy?: boolean }[],
): number {
  const full = days.filter((day) => !day.easy);
  const total = full.reduce((sum, day) => sum + dayMinutes(day.exercises), 0);
  return Math.max(5, Math.round(total / Math.max(1, full.length) / 5) * 5);
}
