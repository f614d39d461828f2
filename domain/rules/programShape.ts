import { Equipment, type Exercise } from '../contracts/exercises';
import type { DayExercise } from '../contracts/programs';

export interface Place {
  week: number;
  day: number;
}

/** Every day of a program of that size, in order. */
export function placesOf(weeks: number, daysPerWeek: number): Place[] {
  return Array.from({ length: weeks * daysPerWeek }, (_, index) => ({
    week: Math.floor(index / daysPerWeek) + 1,
    day: (index % daysPerWeek) + 1,
  }));
}

export const placeKey = ({ week, day }: Place): string => `w${week}d${day}`;

/** Why these are not the same days, numbered from 1, in each of the weeks. Undefined if they are. */
export function shapeFault(weeks: number, days: readonly Place[]): string | undefined {
  const given = new Set<string>();
  for (const place of days) {
    if (place.week > weeks) return `There is a day in week ${place.week}, but weeks is ${weeks}`;
    if (given.has(placeKey(place))) return `Week ${place.week} has day ${place.day} twice`;
    given.add(placeKey(place));
  }
  const daysPerWeek = Math.max(1, ...days.map(({ day }) => day));
  const missing = placesOf(weeks, daysPerWeek).find((place) => !given.has(placeKey(place)));
  return (
    missing && `Week ${missing.week} has no day ${missing.day}: every week needs the same days`
  );
}

/** As far apart as the week allows, with Sunday kept free while it can be. */
const SPACED_WEEKDAYS = [
  [0],
  [0, 3],
  [0, 2, 4],
  [0, 1, 3, 4],
  [0, 1, 2, 4, 5],
  [0, 1, 2, 3, 4, 5],
  [0, 1, 2, 3, 4, 5, 6],
];

export function spacedWeekdays(daysPerWeek: number): number[] {
  return SPACED_WEEKDAYS[daysPerWeek - 1] ?? [];
}

/** What the days need, as far as the library knows their exercises. */
export function equipmentFor(
  days: readonly { exercises: readonly DayExercise[] }[],
  findExercise: (id: string) => Pick<Exercise, 'equipment'> | undefined,
): Equipment[] {
  const ids = new Set<string | undefined>();
  for (const day of days) for (const line of day.exercises) ids.add(line.exerciseId);
  const needed = new Set([...ids].flatMap((id) => (id && findExercise(id)?.equipment) || []));
  return Equipment.options.filter((item) => needed.has(item));
}
