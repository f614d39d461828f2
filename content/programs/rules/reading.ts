import type { Exercise, Muscle } from '@gym/domain/contracts/exercises';
import type { DayExercise, ProgramDay } from '@gym/domain/contracts/programs';
import { hardSetsFor, isHardPattern } from '@gym/domain/rules/weeklySets';
import { definitions, type ExerciseId } from '../../exercises/library';
import type { Definition } from '../../exercises/definition';
import type { BuiltInProgram } from '../buildProgram';
import { exerciseOf } from '../exerciseOf';
import { statedWalkingMinutes } from '../walking';
import { type Range, RANGES, type Ranges, SETTLING_IN_WEEKS } from './ranges';

export const MAJOR_GROUPS: Record<string, readonly Muscle[]> = {
  chest: ['chest'],
  back: ['back'],
  shoulders: ['shoulders'],
  quadriceps: ['quadriceps'],
  'hamstrings and glutes': ['hamstrings', 'glutes'],
};

export type Line = DayExercise & { sets: number; exercise: Exercise; facts: Definition };

export interface ReadDay extends ProgramDay {
  weekday: number;
  /** Everything after the warm-up. */
  work: Line[];
}

export interface ReadWeek {
  number: number;
  easy: boolean;
  mayFallShort: boolean;
  days: ReadDay[];
}

/** A finished program laid out for the rules, which see nothing that a member does not. */
export interface Reading {
  program: BuiltInProgram;
  ranges: Ranges;
  weeks: ReadWeek[];
  fullWeeks: ReadWeek[];
  days: ReadDay[];
}

/** A rule yields a sentence for each breach. */
export type Rule = (reading: Reading) => Iterable<string>;

function readLine(line: DayExercise): Line {
  const exercise = exerciseOf(line);
  return { ...line, sets: line.sets ?? 1, exercise, facts: definitions[exercise.id as ExerciseId] };
}

export function read(program: BuiltInProgram): Reading {
  const days = program.days.map((day) => ({
    ...day,
    weekday: program.suggestedWeekdays[day.day - 1] ?? 0,
    work: day.exercises.filter((line) => !line.warmUp).map(readLine),
  }));
  const weeks = Array.from({ length: program.weeks }, (_, index) => {
    const itsDays = days.filter((day) => day.week === index + 1);
    const easy = itsDays.some((day) => day.easy);
    return {
      number: index + 1,
      easy,
      mayFallShort: easy || index < SETTLING_IN_WEEKS,
      days: itsDays,
    };
  });
  const fullWeeks = weeks.filter((week) => !week.easy);
  return { program, ranges: RANGES[program.level][program.goal], weeks, fullWeeks, days };
}

export const place = (day: ProgramDay): string => `week ${day.week}, day ${day.day}`;
export const topReps = (line: Line): number | undefined => line.repsMax ?? line.reps;
export const isHard = (line: Line): boolean => isHardPattern(line.exercise.pattern);
/** Hard sets, and jumps and throws. */
export const isWorking = (line: Line): boolean => isHard(line) || line.exercise.pattern === 'power';

export function isOutside(value: number, [lowest, highest]: Range, mayFallShort = false): boolean {
  return value > highest || (value < lowest && !mayFallShort);
}

export function countSets(days: readonly ReadDay[], counts: (line: Line) => boolean): number {
  return days
    .flatMap((day) => day.work)
    .filter(counts)
    .reduce((sum, line) => sum + line.sets, 0);
}

export function setsFor(group: readonly Muscle[], days: readonly ReadDay[]): number {
  return hardSetsFor(group, days, (exerciseId) => exerciseOf({ exerciseId }));
}

export function isLiftingDay(day: ReadDay): boolean {
  return setsFor(Object.values(MAJOR_GROUPS).flat(), [day]) > 0;
}

/** Each day paired with the one on the next weekday, Sunday into Monday included. */
export function backToBack(days: readonly ReadDay[]): [ReadDay, ReadDay][] {
  return days.flatMap((day, index): [ReadDay, ReadDay][] => {
    const next = days[index + 1];
    return next && next.weekday === (day.weekday + 1) % 7 ? [[day, next]] : [];
  });
}

/** Time spent working, vigorous minutes doubled, plus the week's walking target. */
export function cardioMinutes({ days }: ReadWeek): number {
  const seconds = days
    .flatMap((day) => day.work)
    .filter((line) => line.exercise.pattern === 'cardio')
    .reduce(
      (sum, { sets, durationSec = 0, facts }) =>
        sum + sets * durationSec * (facts.vigorous ? 2 : 1),
      0,
    );
  return Math.round(seconds / 60) + statedWalkingMinutes(days);
}
