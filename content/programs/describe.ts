import type { Equipment } from '@gym/domain/contracts/exercises';
import type { Goal, ProgramDay } from '@gym/domain/contracts/programs';
import { isHardPattern } from '@gym/domain/rules/weeklySets';
import { along } from './calendar';
import { exerciseOf } from './exerciseOf';
import { type Edition, type Family, type Ramp, sessionsOf } from './notation';
import { SCHEMES } from './progression';
import { isMultiJoint } from './rest';

interface Facts {
  family: Family;
  edition: Edition;
  days: readonly ProgramDay[];
  minutes: number;
  equipment: readonly Equipment[];
  nextTitle: string;
}
type Sentence = string | false;

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const COUNTS = ['no', 'one', 'two', 'three', 'four', 'five', 'six'];
const LONGEST_TASTER_WEEKS = 4;
const NOTABLE_CARDIO_RISE = 5;

const ADVICE: Record<Goal, Sentence> = {
  lose_weight:
    'Training helps you keep muscle and feel better, but your diet decides most of what the scales do. Aim for a small calorie deficit that you can live with, and eat protein at every meal.',
  gain_muscle:
    'Muscle needs enough food, protein and sleep. Add some brisk walking or other easy cardio on your days off, for your heart’s sake.',
  stay_fit: false,
};

const conjunction = new Intl.ListFormat('en-GB');
const rises = (ramp: Ramp | undefined): boolean =>
  ramp !== undefined && along(ramp, 1) > along(ramp, 0);
const falls = (ramp: Ramp | undefined): boolean =>
  ramp !== undefined && along(ramp, 1) < along(ramp, 0);

export function isTaster(family: Family, edition: Edition): boolean {
  return edition.weeks <= LONGEST_TASTER_WEEKS && edition !== family.editions[0];
}

function walking({ walking: target }: Edition): Sentence {
  if (target === undefined) return false;
  const [first, last] = [along(target, 0), along(target, 1)];
  return first === last
    ? `Outside the sessions, walk briskly for ${first} minutes a week.`
    : `Outside the sessions there is a brisk walking target, which grows from ${first} to ${last} minutes a week.`;
}

function theWeek({ edition, minutes, equipment }: Facts): Sentence[] {
  const sessions = sessionsOf(edition);
  const plan = sessions.map(({ weekday, session }) => `“${session.title}” on ${WEEKDAYS[weekday]}`);
  return [
    `You train ${COUNTS[sessions.length]} days a week, for about ${minutes} minutes on average.`,
    `The suggested week is ${conjunction.format(plan)}.`,
    equipment.length === 0 && 'You need no equipment beyond what a home already has.',
    walking(edition),
  ];
}

function sessionCardioMinutes(days: readonly ProgramDay[], week: number): number {
  const lines = days.filter((day) => day.week === week).flatMap((day) => day.exercises);
  const cardio = lines.filter((line) => !line.warmUp && exerciseOf(line).pattern === 'cardio');
  return Math.round(
    cardio.reduce((sum, { sets = 1, durationSec = 0 }) => sum + sets * durationSec, 0) / 60,
  );
}

function easyWeeks(days: readonly ProgramDay[]): Sentence {
  const weeks = [...new Set(days.filter((day) => day.easy).map((day) => String(day.week)))];
  if (weeks.length === 0) return false;
  const subject =
    weeks.length === 1 ? `Week ${weeks[0]} is` : `Weeks ${conjunction.format(weeks)} are`;
  return `${subject} easy on purpose, with about half the sets.`;
}

function theProgress({ family, edition, days }: Facts): Sentence[] {
  if (edition.weeks === 1)
    return [
      'It lasts one week, so nothing gets harder: log what you do, and you will know where to start next time.',
    ];
  const blocks = sessionsOf(edition).flatMap(({ session }) => session.blocks);
  const lifting = blocks.filter((block) =>
    block.moves.some(({ ladder }) => isHardPattern(exerciseOf({ exerciseId: ladder[0] }).pattern)),
  );
  const lifts = lifting
    .flatMap((block) => block.moves)
    .flatMap((move) => move.ladder)
    .map((exerciseId) => exerciseOf({ exerciseId }))
    .filter(isMultiJoint);
  const lastFullWeek = days.findLast((day) => !day.easy)?.week ?? 1;
  const [firstCardio, lastCardio] = [
    sessionCardioMinutes(days, 1),
    sessionCardioMinutes(days, lastFullWeek),
  ];
  const changes = [
    lifts.some(({ load }) => load === 'none') && 'the reps climb on moves done without weights',
    lifting.some((block) => block.moves.some((move) => move.ladder.length > 1)) &&
      'new variations take over from earlier ones',
    lifting.some((block) => rises(block.sets)) && 'some exercises gain a set',
    blocks.some((block) => falls(block.roundRestSec)) && 'the rests between rounds shorten',
  ].filter((change) => change !== false);
  return [
    lifts.some(({ load }) => load !== 'none') &&
      SCHEMES[edition.progression ?? family.progression].explained,
    changes.length > 0 && `Over the ${edition.weeks} weeks, ${conjunction.format(changes)}.`,
    lifts.every(({ load }) => load === 'none') &&
      'The reps are a guide: do more or fewer, so that each set ends with the stated reps in hand.',
    lifts.some(({ equipment }) => equipment.join() === 'band') &&
      'When a band gets easy, shorten it or take a stronger one.',
    lastCardio >= firstCardio + NOTABLE_CARDIO_RISE &&
      `Cardio in the sessions grows from ${firstCardio} to ${lastCardio} minutes a week.`,
    easyWeeks(days),
  ];
}

function afterwards({ family, edition, nextTitle }: Facts): Sentence[] {
  return [
    isTaster(family, edition)
      ? `If it suits you, carry on with “${nextTitle}”, which runs for ${family.editions[0].weeks} weeks.`
      : `When you finish, start again from your new level, or move on to “${nextTitle}” ${family.next.why}.`,
  ];
}

/** The figures come from the built days, so the text cannot drift from the plan. */
export function describe(facts: Facts): string {
  const { family, edition } = facts;
  const paragraphs: Sentence[][] = [
    [family.about, edition.intro],
    theWeek(facts),
    theProgress(facts),
    [ADVICE[family.goal]],
    afterwards(facts),
  ];
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
