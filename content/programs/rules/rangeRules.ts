import { dayMinutes } from '@gym/domain/rules/sessionLength';
import { LEAST_CIRCUIT_REST_SEC, LONG_PROGRAM_WEEKS, MOST_UNLOADED_REPS } from './ranges';
import {
  cardioMinutes,
  isLiftingDay,
  isOutside,
  isWorking,
  MAJOR_GROUPS,
  place,
  type Rule,
  setsFor,
  topReps,
} from './reading';

/** Each figure stays inside the range for the program's level and goal. */
export const rangeRules = {
  *daysInRange({ weeks, ranges }) {
    for (const { number, days } of weeks) {
      if (isOutside(days.length, ranges.days)) yield `week ${number} has ${days.length} days`;
    }
  },

  *liftingDaysInRange({ weeks, ranges }) {
    for (const { number, days } of weeks) {
      const lifting = days.filter(isLiftingDay).length;
      if (isOutside(lifting, ranges.liftingDays)) yield `week ${number} lifts on ${lifting} days`;
    }
  },

  *minutesInRange({ program, weeks, ranges }) {
    if (isOutside(program.minutes, ranges.minutes)) yield `it averages ${program.minutes} minutes`;
    for (const { days, mayFallShort } of weeks) {
      for (const day of days) {
        const minutes = Math.round(dayMinutes(day.exercises) / 5) * 5;
        if (isOutside(minutes, ranges.minutes, mayFallShort))
          yield `${place(day)} takes about ${minutes} minutes`;
      }
    }
  },

  *setsInRange({ weeks, ranges }) {
    for (const { number, days, mayFallShort } of weeks) {
      for (const [name, group] of Object.entries(MAJOR_GROUPS)) {
        const sets = setsFor(group, days);
        if (isOutside(sets, ranges.sets, mayFallShort))
          yield `week ${number} has ${sets} sets for ${name}`;
      }
    }
  },

  *repsInRange({ days, ranges }) {
    for (const day of days) {
      for (const line of day.work) {
        const highest = line.exercise.load === 'none' ? MOST_UNLOADED_REPS : ranges.reps[1];
        const stray = [line.reps, topReps(line)].find(
          (reps) => reps !== undefined && isOutside(reps, [ranges.reps[0], highest]),
        );
        if (stray !== undefined) yield `${place(day)} asks for ${stray} reps of ${line.name}`;
      }
    }
  },

  *restInRange({ days, ranges }) {
    for (const day of days) {
      for (const { name, group, restSec = 0 } of day.work.filter(isWorking)) {
        const lowest = group ? LEAST_CIRCUIT_REST_SEC : ranges.restSec[0];
        if (isOutside(restSec, [lowest, ranges.restSec[1]]))
          yield `${place(day)} rests ${restSec} s after ${name}`;
      }
    }
  },

  *cardioInRange({ program, fullWeeks, ranges: { cardio } }) {
    if (!cardio) return;
    for (const week of fullWeeks) {
      const isPeak = program.weeks >= LONG_PROGRAM_WEEKS && week === fullWeeks.at(-1);
      const minutes = cardioMinutes(week);
      if (
        isOutside(
          minutes,
          [isPeak ? cardio.to : cardio.from, cardio.most ?? Infinity],
          week.mayFallShort,
        )
      ) {
        yield `week ${week.number} has ${minutes} minutes of cardio`;
      }
    }
  },
} satisfies Record<string, Rule>;
