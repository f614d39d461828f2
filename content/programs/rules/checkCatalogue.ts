import { Goal, Level } from '@gym/domain/contracts/programs';
import type { BuiltInProgram } from '../buildProgram';

const MOST_SHARED = 0.8;
const LENGTHS_DIFFER = 0.25;

type Programs = readonly BuiltInProgram[];

export function groupOf({ level, goal, location }: BuiltInProgram): string {
  return `${level} ${goal} ${location}`;
}

function exercisesOf({ days }: BuiltInProgram): Set<string | undefined> {
  const work = days.flatMap((day) => day.exercises).filter((line) => !line.warmUp);
  return new Set(work.map((line) => line.exerciseId));
}

/** Measured on the shorter list, so that padding a copy with extras does not make it new. */
function sharedExercises(a: BuiltInProgram, b: BuiltInProgram): number {
  const [ours, theirs] = [exercisesOf(a), exercisesOf(b)];
  return [...ours].filter((id) => theirs.has(id)).length / Math.min(ours.size, theirs.size);
}

function isNearCopy(a: BuiltInProgram, b: BuiltInProgram): boolean {
  if (groupOf(a) !== groupOf(b) || a.daysPerWeek !== b.daysPerWeek) return false;
  const lengthsDiffer =
    Math.abs(a.minutes - b.minutes) >= LENGTHS_DIFFER * Math.min(a.minutes, b.minutes);
  return !lengthsDiffer && sharedExercises(a, b) > MOST_SHARED;
}

export function nearCopies(programs: Programs): [string, string][] {
  return programs.flatMap((program, index) =>
    programs
      .slice(index + 1)
      .filter((other) => isNearCopy(program, other))
      .map((other): [string, string] => [program.id, other.id]),
  );
}

export function repeatedTitles(programs: Programs): string[] {
  const titles = programs.map(({ title }) => title.toLowerCase());
  return titles.filter((title, index) => titles.indexOf(title) < index);
}

/** An advanced lifter cannot keep gaining muscle with nothing to lift or hang from, so none claims it. */
export function lackingAnEquipmentFreeProgram(programs: Programs): string[] {
  const served = programs.filter(({ equipment }) => equipment.length === 0).map(groupOf);
  return Level.options
    .flatMap((level) => Goal.options.map((goal) => `${level} ${goal} home`))
    .filter((group) => group !== 'advanced gain_muscle home' && !served.includes(group));
}
