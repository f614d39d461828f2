import type { ExerciseRecord, Performance, PerformedSet } from '../contracts/history';
import { MAX_DURATION_SEC, type WeightUnit } from '../contracts/measures';
import { addLoad, type Lift, loadableIn, loadStep, scaleLoad } from './loadSteps';

/** What the program asks for. With `repsMax`, `reps` is the bottom of a range. */
export interface Target {
  sets: number;
  reps?: number;
  repsMax?: number;
  durationSec?: number;
  /** Set in a superset or a circuit. */
  group?: string;
}

export interface LoadQuestion {
  target: Target;
  lift: Lift;
  /** Absent the first time. */
  record?: Pick<ExerciseRecord, 'recent' | 'lastDoneAt'>;
  /** Today is in an easy week. */
  easy?: boolean;
  unit: WeightUnit;
  now: number;
}

export interface Suggestion {
  sets: PerformedSet[];
  why?: string;
}

const WEEK_MS = 7 * 24 * 3_600_000;
const HOLD_STEP_SEC = 5;
/** Ranges that start this far apart belong to different kinds of day: heavy against light. */
const OTHER_RANGE_REPS = 3;
const MOST_RISE = 1.15;
const BREAKS = [
  { weeks: 8, percent: 30 },
  { weeks: 4, percent: 20 },
  { weeks: 2, percent: 10 },
];

/** The load of most sets (the harder of a tie), and the sets from the first of them on. */
function workOf({ sets }: Performance, lift: Lift): { weightKg?: number; sets: PerformedSet[] } {
  const weights = sets.map((set) => set.weightKg);
  const uses = (weight?: number): number => weights.filter((other) => other === weight).length;
  const harder = lift.load === 'assisted' ? -1 : 1;
  const [weightKg] = [...weights].sort(
    (a, b) => uses(b) - uses(a) || harder * ((b ?? 0) - (a ?? 0)),
  );
  return { weightKg, sets: sets.slice(weights.indexOf(weightKg)) };
}

function inSameRange({ targetReps }: Performance, { reps }: Target): boolean {
  return !targetReps || !reps || Math.abs(targetReps - reps) < OTHER_RANGE_REPS;
}

function everySet({ sets }: Target, values: (index: number) => PerformedSet): PerformedSet[] {
  return Array.from({ length: sets }, (_, index) => values(index));
}

function firstTime({ target, lift }: LoadQuestion): Suggestion {
  const { reps, durationSec } = target;
  const sets = everySet(target, () => (durationSec ? { durationSec } : { reps }));
  if (lift.load === 'none' || lift.load === 'added') return { sets };
  const spare = durationSec
    ? 'you can control for the whole time'
    : 'that leaves about 3 reps in hand';
  return { sets, why: `No numbers for this one yet. Pick a weight ${spare}.` };
}

/** Holds grow, up to twice the program's time. Cardio, mobility and circuits keep the program's. */
function nextHold(question: LoadQuestion, last: Performance, asked: number): Suggestion {
  const { target, lift, unit, easy } = question;
  const work = workOf(last, lift);
  const weightKg = work.weightKg && loadableIn(unit, lift, work.weightKg);
  const held = Math.min(...work.sets.map((set) => set.durationSec ?? 0));
  const paced = target.group || lift.pattern === 'cardio' || lift.pattern === 'mobility';
  const grows = !easy && !paced && held >= asked;
  const durationSec = grows ? Math.min(held + HOLD_STEP_SEC, asked * 2, MAX_DURATION_SEC) : asked;
  return {
    sets: everySet(target, () => ({ weightKg, durationSec })),
    why:
      durationSec > held && grows
        ? `You held ${held} s last time. Try a little longer.`
        : undefined,
  };
}

function nextReps(question: LoadQuestion, last: Performance, before?: Performance): Suggestion {
  const { target, lift, unit, record, now } = question;
  const work = workOf(last, lift);
  const done = work.sets.map((set) => set.reps ?? 0);
  const kept = work.weightKg && loadableIn(unit, lift, work.weightKg);
  const { reps: bottom, repsMax: top = bottom } = target;
  const lastReps = (index: number): number | undefined => done[index] ?? done.at(-1);
  if (bottom === undefined || top === undefined) {
    const sets = everySet(target, (i) => ({ weightKg: kept, reps: lastReps(i) || undefined }));
    return { sets, why: 'The same as last time.' };
  }

  const restart = (weightKg: number | undefined, why: string): Suggestion => ({
    sets: everySet(target, () => ({ weightKg, reps: bottom })),
    why,
  });
  const assisted = lift.load === 'assisted';
  const scaled = (share: number): number | undefined =>
    kept && scaleLoad(lift, kept, assisted ? 2 - share : share, unit);
  const easier = assisted ? 'more help' : 'lighter';

  const weeksAway = (now - Date.parse(record?.lastDoneAt ?? last.doneAt)) / WEEK_MS;
  const away = BREAKS.find(({ weeks }) => weeksAway >= weeks);
  if (away) {
    const how = kept ? `about ${away.percent} % ${easier}` : 'start low';
    const why = `${Math.floor(weeksAway)} weeks since last time, so ${how} to ease back in.`;
    return restart(scaled(1 - away.percent / 100), why);
  }

  const fewest = Math.min(...done);
  if (kept && !inSameRange(last, target)) {
    // Equal effort by the one-rep-max estimate: weight × (30 + reps) stays the same.
    const share = Math.min(MOST_RISE, (30 + fewest) / (30 + bottom));
    return restart(scaled(share), "Last time's weight, adjusted for today's rep range.");
  }
  const fellShort = (session: Performance): boolean => {
    const { weightKg, sets } = workOf(session, lift);
    const asked = session.targetReps ?? bottom;
    return weightKg === work.weightKg && sets.some(({ reps = 0 }) => reps < asked);
  };
  if (kept && before && fellShort(last) && fellShort(before)) {
    return restart(scaled(0.9), `Under the rep range twice running, so about 10 % ${easier}.`);
  }
  if (question.easy) return restart(kept, 'An easy week: keep it comfortable.');

  const toppedOut =
    fewest >= top &&
    done.length >= Math.min(2, target.sets) &&
    work.sets.every((set) => set.weightKg === work.weightKg);
  if (toppedOut && kept) {
    const step = loadStep(lift, kept, unit);
    const change = assisted ? `${step} ${unit} less help` : `up ${step} ${unit}`;
    const why = `You reached ${top} reps on every set, so ${change}.`;
    return restart(addLoad(kept, assisted ? -step : step, unit), why);
  }

  const oneMore = (index: number): number =>
    Math.max(bottom, Math.min(top, (lastReps(index) ?? 0) + 1));
  const sets = everySet(target, (index) => ({ weightKg: kept, reps: oneMore(index) }));
  if (toppedOut) return { sets, why: 'You are at the top of the range. Slow each rep down.' };
  const aim = fewest < top ? 'one more rep' : `${top} reps on every set`;
  return { sets, why: kept ? `Same weight as last time. Aim for ${aim}.` : `Aim for ${aim}.` };
}

/** Today's sets for one exercise, from what the member really lifted, with a few words on why. */
export function nextLoad(question: LoadQuestion): Suggestion {
  const { record, target } = question;
  const recent = record?.recent ?? [];
  const alike = recent.filter((performance) => inSameRange(performance, target));
  const [last, before] = alike.length > 0 ? alike : recent;
  if (!last) return firstTime(question);
  return target.durationSec
    ? nextHold(question, last, target.durationSec)
    : nextReps(question, last, before);
}
