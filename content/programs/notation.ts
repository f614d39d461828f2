import type { Goal, Level, Location } from '@gym/domain/contracts/programs';
import type { ExerciseId } from '../exercises/library';
import type { TeamId } from './teams';

/** A figure that stays put, or moves evenly from its first week's value to its last. */
export type Ramp = number | readonly [first: number, last: number];
export type RepRange = readonly [lowest: number, highest: number];
/** One exercise, or several that take over from each other at even steps through the program. */
export type Ladder = ExerciseId | readonly ExerciseId[];

export interface Move {
  ladder: readonly ExerciseId[];
  reps?: RepRange;
  seconds?: Ramp;
  note?: string;
}

/** Straight sets of one move, or rounds of several. */
export interface Block {
  sets: Ramp;
  /** Left out, the rest follows from the level, the goal and the lift. */
  restSec?: Ramp;
  /** After a round's last move, in place of `restSec`. */
  roundRestSec?: Ramp;
  moves: readonly Move[];
}

export interface Session {
  title: string;
  blocks: readonly Block[];
}

export const DAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** How the main lifts move on. `progression.ts` has each one. */
export type Progression = 'double' | 'linear' | 'wave' | 'blocks' | 'topSet';

export interface Edition {
  /** The program's id. Enrolments hold it, so it never changes. */
  id: string;
  title: string;
  /** What sets this edition apart, and for whom. */
  intro: string;
  weeks: number;
  cover: ExerciseId;
  /** In place of the family's. */
  progression?: Progression;
  /** Brisk minutes a week, outside the sessions. */
  walking?: Ramp;
  week: Partial<Record<(typeof DAY_KEYS)[number], Session>>;
}

export interface Family {
  id: string;
  team: TeamId;
  added: string;
  level: Level;
  goal: Goal;
  location: Location;
  /** Who it is for: true of every edition. */
  about: string;
  progression: Progression;
  /** What raises the pulse before lifting. */
  warmUpOn: ExerciseId;
  /** A program to move on to, and the words that finish "move on to it…". */
  next: { programId: string; why: string };
  /** The first is the standard one. */
  editions: readonly [Edition, ...Edition[]];
}

const rungs = (ladder: Ladder): readonly ExerciseId[] => [ladder].flat();

export function day(title: string, ...blocks: Block[]): Session {
  return { title, blocks };
}

export function reps(ladder: Ladder, range: RepRange, note?: string): Move {
  return { ladder: rungs(ladder), reps: range, note };
}

export function timed(ladder: Ladder, seconds: Ramp, note?: string): Move {
  return { ladder: rungs(ladder), seconds, note };
}

export function lift(ladder: Ladder, sets: Ramp, range: RepRange, note?: string): Block {
  return { sets, moves: [reps(ladder, range, note)] };
}

export function hold(ladder: Ladder, sets: Ramp, seconds: Ramp, note?: string): Block {
  return { sets, moves: [timed(ladder, seconds, note)] };
}

export function steady(ladder: Ladder, minutes: Ramp, note?: string): Block {
  const seconds: Ramp =
    typeof minutes === 'number' ? minutes * 60 : [minutes[0] * 60, minutes[1] * 60];
  return { sets: 1, restSec: 0, moves: [timed(ladder, seconds, note)] };
}

/** Intervals with one move, a superset with two, a circuit with more. */
export function rounds(
  count: Ramp,
  rest: { restSec: Ramp; roundRestSec?: Ramp },
  ...moves: Move[]
): Block {
  return { sets: count, ...rest, moves };
}

export function sessionsOf({ week }: Edition): { weekday: number; session: Session }[] {
  return DAY_KEYS.flatMap((key, weekday) => (week[key] ? [{ weekday, session: week[key] }] : []));
}
