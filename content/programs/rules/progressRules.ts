import { isMultiJoint } from '../rest';
import { LONG_PROGRAM_WEEKS } from './ranges';
import {
  cardioMinutes,
  countSets,
  isHard,
  type Line,
  MAJOR_GROUPS,
  type ReadWeek,
  type Rule,
  setsFor,
} from './reading';

const BLOCK_WEEKS = 4;
const LONGEST_CYCLE_WEEKS = 8;
const EASY_CUT = { least: 0.4, most: 0.5 };

const workOf = (week: ReadWeek): Line[] => week.days.flatMap((day) => day.work);

function isHarder(later: Line, earlier: Line): boolean {
  if (later.exerciseId !== earlier.exerciseId) return true;
  const moreReps = (later.reps ?? 0) - (earlier.reps ?? 0);
  return (
    later.sets > earlier.sets ||
    (later.exercise.load === 'none' ? moreReps > 0 : moreReps < 0) ||
    (later.durationSec ?? 0) > (earlier.durationSec ?? 0) ||
    (later.restSec ?? 0) < (earlier.restSec ?? 0)
  );
}

export const progressRules = {
  *weeksProgress({ fullWeeks }) {
    const [first, last] = [fullWeeks[0], fullWeeks.at(-1)];
    if (!first || !last || first === last) return;
    const opening = workOf(first);
    if (!workOf(last).some((line, index) => isHarder(line, opening[index] ?? line)))
      yield 'the last full week is no harder than the first';
  },

  *setsRiseSlowly({ fullWeeks }) {
    for (const [name, group] of Object.entries(MAJOR_GROUPS)) {
      const totals = fullWeeks.map(({ number, days }) => ({ number, sets: setsFor(group, days) }));
      for (const { number, sets } of totals) {
        const recent = totals.filter(
          (other) => other.number < number && other.number >= number - BLOCK_WEEKS,
        );
        const fewest = Math.min(...recent.map((other) => other.sets));
        if (sets > Math.max(fewest * 1.2, fewest + 2))
          yield `${name} sets rise from ${fewest} to ${sets} by week ${number}`;
      }
    }
  },

  *cardioRisesSlowly({ fullWeeks }) {
    const minutes = fullWeeks.map(cardioMinutes);
    for (const [index, now] of minutes.entries()) {
      const before = minutes[index - 1] ?? now;
      if (now > Math.max(before * 1.1, before + 15))
        yield `cardio rises from ${before} to ${now} minutes in week ${fullWeeks[index]?.number}`;
    }
  },

  *mainLiftsStay({ program, days }) {
    const weeksOn = new Map<string, Set<number>>();
    for (const { day, week, work } of days) {
      for (const { name } of work.filter(({ exercise }) => isMultiJoint(exercise))) {
        const slot = `${name} on day ${day}`;
        weeksOn.set(slot, (weeksOn.get(slot) ?? new Set<number>()).add(week));
      }
    }
    for (const [slot, weeks] of weeksOn) {
      const run = Math.min(BLOCK_WEEKS, program.weeks);
      const first = Math.min(...weeks);
      const stays = Array.from({ length: run }, (_, index) => first + index).every((week) =>
        weeks.has(week),
      );
      if (!stays) yield `${slot} is dropped within ${run} weeks`;
    }
  },

  *easyWeeksCome({ program, weeks }) {
    if (program.level === 'beginner' || program.weeks < LONG_PROGRAM_WEEKS) return;
    let lastEasy = 0;
    for (const { number, easy } of weeks) {
      if (easy && number - lastEasy < BLOCK_WEEKS) yield `week ${number} is easy too soon`;
      if (easy) lastEasy = number;
      if (number - lastEasy === LONGEST_CYCLE_WEEKS)
        yield `no easy week has come by week ${number}`;
    }
  },

  *easyWeeksAreEasy({ weeks }) {
    for (const [index, { number, easy, days }] of weeks.entries()) {
      const before = weeks[index - 1];
      if (!easy || !before) continue;
      const full = countSets(before.days, isHard);
      const cut = (full - countSets(days, isHard)) / full;
      if (cut < EASY_CUT.least || cut > EASY_CUT.most)
        yield `easy week ${number} has ${Math.round(cut * 100)} % fewer sets`;
      if (days.length !== before.days.length) yield `easy week ${number} has other days`;
    }
  },
} satisfies Record<string, Rule>;
