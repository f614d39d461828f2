import { type LogEntry, MAX_LOG_ENTRIES } from '../contracts/sessionLogs';
import { exerciseKey, setCount } from './records';

export interface ExerciseSets {
  key: string;
  name: string;
  sets: LogEntry[];
}

/** A log set by set, warm-ups included, under its exercises in the order first done. */
export function setsByExercise(entries: readonly LogEntry[]): ExerciseSets[] {
  // With more sets than a log has entries, equal sets stay together so that it can be saved again.
  const fits = setCount(entries) <= MAX_LOG_ENTRIES;
  const exercises = new Map<string, ExerciseSets>();
  for (const entry of entries) {
    const key = exerciseKey(entry.exerciseId, entry.exercise);
    const exercise = exercises.get(key) ?? { key, name: entry.exercise, sets: [] };
    const split = Array.from({ length: entry.sets ?? 1 }, () => ({ ...entry, sets: 1 }));
    exercise.sets.push(...(fits ? split : [entry]));
    exercises.set(key, exercise);
  }
  return [...exercises.values()];
}
