import {
  type ExerciseRecord,
  type Mark,
  type Performance,
  type PerformedSet,
  RECORD_KINDS,
  type RecordKind,
} from '../contracts/history';
import type { LogEntry, NewSessionLog } from '../contracts/sessionLogs';

/** A stored log or a queued one. */
export type CountedLog = Pick<NewSessionLog, 'id' | 'doneAt' | 'entries'> & { easy?: boolean };

/** One exercise as one log has it. */
export interface LoggedExercise extends Pick<
  ExerciseRecord,
  'key' | 'exerciseId' | 'name' | 'assisted'
> {
  performance: Performance;
}

export interface BeatenRecord extends Pick<ExerciseRecord, 'key' | 'name' | 'assisted'> {
  kind: RecordKind;
  mark: Mark;
  previous: Mark;
}

/** The library's id, or else the name without its case, accents and punctuation. */
export function exerciseKey(exerciseId: string | undefined, name: string): string {
  if (exerciseId) return exerciseId;
  const folded = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s\-_.,'’()/]/g, '')
    .toLowerCase();
  return `name:${folded}`;
}

export function volumeKg(entries: readonly LogEntry[]): number {
  return entries.reduce(
    (sum, { sets = 1, reps = 0, weightKg = 0, assisted }) =>
      assisted ? sum : sum + sets * reps * weightKg,
    0,
  );
}

export function setCount(entries: readonly LogEntry[]): number {
  return entries.reduce((sum, { sets = 1 }) => sum + sets, 0);
}

/** Epley's formula, which holds for 2 to 10 reps of a loaded lift. A single is its own maximum. */
export function estimatedMaxKg({ weightKg, reps }: PerformedSet): number | undefined {
  if (!weightKg || !reps || reps > 10) return undefined;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** The log's working sets, gathered by exercise in the order first done. */
export function exercisesIn({ id, doneAt, entries }: CountedLog): LoggedExercise[] {
  const byKey = new Map<string, LoggedExercise>();
  for (const entry of entries.filter(({ warmUp }) => !warmUp)) {
    const { exerciseId, reps, weightKg, durationSec, targetReps, targetRepsMax } = entry;
    const key = exerciseKey(exerciseId, entry.exercise);
    const logged: LoggedExercise = byKey.get(key) ?? {
      key,
      exerciseId,
      name: entry.exercise,
      assisted: entry.assisted ?? false,
      performance: { logId: id, doneAt, sets: [], targetReps, targetRepsMax },
    };
    const sets = Array.from({ length: entry.sets ?? 1 }, () => ({ reps, weightKg, durationSec }));
    logged.performance.sets.push(...sets);
    byKey.set(key, logged);
  }
  return [...byKey.values()];
}

const MEASURES: Record<RecordKind, (set: PerformedSet, assisted: boolean) => number | undefined> = {
  weight: ({ weightKg }, assisted) => (assisted ? weightKg : weightKg || undefined),
  estimatedMax: (set, assisted) => (assisted ? undefined : estimatedMaxKg(set)),
  reps: ({ reps }) => reps,
  duration: ({ durationSec }) => durationSec,
};

/** Higher is better. Differences under a gram are rounding, not progress. */
export function scoreOf(kind: RecordKind, assisted: boolean, { value }: Mark): number {
  const thousandths = Math.round(value * 1000);
  return kind === 'weight' && assisted ? -thousandths : thousandths;
}

/** Positive when `a` is the better value. */
function lead(kind: RecordKind, assisted: boolean, a: Mark, b: Mark): number {
  return scoreOf(kind, assisted, a) - scoreOf(kind, assisted, b);
}

function oldestFirst(a: Pick<Mark, 'logId' | 'doneAt'>, b: typeof a): number {
  return Date.parse(a.doneAt) - Date.parse(b.doneAt) || a.logId.localeCompare(b.logId);
}

/** The performance's best set for that kind, if the kind applies to it. */
export function markOf(
  { logId, doneAt, sets }: Performance,
  kind: RecordKind,
  assisted: boolean,
): Mark | undefined {
  return sets
    .flatMap((set) => {
      const value = MEASURES[kind](set, assisted);
      return value === undefined ? [] : [{ ...set, value, logId, doneAt }];
    })
    .sort((a, b) => lead(kind, assisted, b, a) || (b.reps ?? 0) - (a.reps ?? 0))[0];
}

function foldExercise(
  record: ExerciseRecord | undefined,
  { performance, ...identity }: LoggedExercise,
  easy: boolean,
): ExerciseRecord {
  const { logId, doneAt } = performance;
  const isLatest = !record || Date.parse(doneAt) >= Date.parse(record.lastDoneAt);
  const latest = isLatest ? { ...identity, lastDoneAt: doneAt } : record;
  const fromOtherLogs = <Item extends { logId: string }>(items: Item[] = []): Item[] =>
    items.filter((item) => item.logId !== logId);
  const bestTwo = (kind: RecordKind): Mark[] =>
    fromOtherLogs(record?.bests[kind])
      .concat(markOf(performance, kind, latest.assisted) ?? [])
      .sort((a, b) => lead(kind, latest.assisted, b, a) || oldestFirst(a, b))
      .slice(0, 2);
  return {
    ...latest,
    recent: fromOtherLogs(record?.recent)
      .concat(easy ? [] : performance)
      .sort((a, b) => oldestFirst(b, a))
      .slice(0, 2),
    bests: {
      weight: bestTwo('weight'),
      estimatedMax: bestTwo('estimatedMax'),
      reps: bestTwo('reps'),
      duration: bestTwo('duration'),
    },
  };
}

/** The records with these logs counted, latest exercise first. Order and repeats change nothing. */
export function foldLogs(
  records: readonly ExerciseRecord[],
  logs: readonly CountedLog[],
): ExerciseRecord[] {
  const byKey = new Map(records.map((record) => [record.key, record]));
  for (const log of logs) {
    for (const exercise of exercisesIn(log)) {
      byKey.set(exercise.key, foldExercise(byKey.get(exercise.key), exercise, log.easy ?? false));
    }
  }
  return [...byKey.values()].sort(
    (a, b) => Date.parse(b.lastDoneAt) - Date.parse(a.lastDoneAt) || a.key.localeCompare(b.key),
  );
}

/** What the log beats, whether or not `records` counts it yet. A first attempt beats nothing. */
export function recordsBeaten(records: readonly ExerciseRecord[], log: CountedLog): BeatenRecord[] {
  return exercisesIn(log).flatMap(({ key, name, assisted, performance }) => {
    const record = records.find((each) => each.key === key);
    return RECORD_KINDS.flatMap((kind) => {
      const mark = markOf(performance, kind, assisted);
      const previous = record?.bests[kind].find(({ logId }) => logId !== log.id);
      return mark && previous && lead(kind, assisted, mark, previous) > 0
        ? [{ key, name, assisted, kind, mark, previous }]
        : [];
    });
  });
}

/** One exercise's performances with these logs counted once each, oldest first. */
export function seriesWithLogs(
  known: readonly Performance[],
  logs: readonly CountedLog[],
  key: string,
): Performance[] {
  const added = logs
    .filter(({ id }) => !known.some(({ logId }) => logId === id))
    .flatMap(exercisesIn)
    .filter((exercise) => exercise.key === key);
  return [...known, ...added.map(({ performance }) => performance)].sort(oldestFirst);
}

/** The records that a log still holds. As above, an only attempt holds none. */
export function recordsHeld({ bests, assisted }: ExerciseRecord, logId: string): RecordKind[] {
  return RECORD_KINDS.filter((kind) => {
    const [best, runnerUp] = bests[kind];
    return best?.logId === logId && runnerUp && lead(kind, assisted, best, runnerUp) > 0;
  });
}
