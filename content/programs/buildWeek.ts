import type { DayExercise, ProgramDay } from '@gym/domain/contracts/programs';
import { along, type Week } from './calendar';
import { lineOf } from './line';
import { type Edition, type Family, type Move, type Session, sessionsOf } from './notation';
import { effortNote, repsFor, type Rung, rungOf, SCHEMES } from './progression';
import { isMultiJoint, usualRestSec } from './rest';
import { EASY_CARDIO_SHARE, type SetCounter, setCounter } from './setCounter';
import { walkingNote } from './walking';
import { warmUpFor } from './warmUp';

const MAIN_LIFTS_A_DAY = 2;
const REST_STEP_SEC = 15;
/** From here on an effort is counted in whole minutes, and an easy week shortens it. */
const LONG_EFFORT_SEC = 300;

function doseOf(move: Move, rung: Rung, isMainLift: boolean, week: Week): Partial<DayExercise> {
  if (move.reps) {
    const [reps, repsMax] = repsFor(move.reps, rung, isMainLift, week);
    return repsMax > reps ? { reps, repsMax } : { reps };
  }
  const seconds = move.seconds ?? 0;
  if (along(seconds, 0) < LONG_EFFORT_SEC) {
    const stepSec = along(seconds, 1) < 120 ? 5 : 15;
    return { durationSec: along(seconds, rung.progress, stepSec) };
  }
  const minutes = (along(seconds, week.progress) / 60) * (week.easy ? EASY_CARDIO_SHARE : 1);
  return { durationSec: Math.round(minutes) * 60 };
}

function changeNote({ exercise, replaces }: Rung): string | undefined {
  if (!replaces) return undefined;
  return exercise.load === 'none'
    ? `New this week. If it is too much, stay with the ${replaces.name.toLowerCase()}.`
    : 'New this week: start light.';
}

function buildSession(
  session: Session,
  family: Family,
  week: Week,
  countSets: SetCounter,
  reminder: string | false,
): DayExercise[] {
  const work = session.blocks.flatMap((block) => {
    const sets = countSets(block);
    return block.moves.map((move) => ({ block, move, sets, rung: rungOf(move, week) }));
  });
  const groups = session.blocks.filter((block) => block.moves.length > 1);
  const lifts = work.filter(({ rung }) => isMultiJoint(rung.exercise));
  const mainLifts = lifts
    .slice(0, MAIN_LIFTS_A_DAY)
    .filter(({ block, rung }) => rung.exercise.load !== 'none' && !groups.includes(block));

  const lines = work.map((item) => {
    const { block, move, sets, rung } = item;
    const isMainLift = mainLifts.includes(item);
    const dose = doseOf(move, rung, isMainLift, week);
    const statedRest = (move === block.moves.at(-1) && block.roundRestSec) || block.restSec;
    dose.sets = sets;
    dose.restSec =
      statedRest === undefined
        ? usualRestSec(rung.exercise, dose.repsMax ?? dose.reps ?? Infinity, isMainLift, week)
        : along(statedRest, week.progress, REST_STEP_SEC);
    if (groups.includes(block)) dose.group = String.fromCharCode(65 + groups.indexOf(block));
    return lineOf(rung.exercise, dose, [
      isMainLift &&
        (item === mainLifts[0] || rung.exercise.load === 'barbell') &&
        'Work up with lighter sets first.',
      move.note,
      changeNote(rung),
      isMainLift && !week.easy && SCHEMES[week.progression].mainLiftNote?.(week),
      item === lifts[0] && effortNote(week),
    ]);
  });
  const exercises = work.map(({ rung }) => rung.exercise);
  return [...warmUpFor(exercises, family, reminder), ...lines];
}

export function buildWeek(family: Family, edition: Edition, week: Week): ProgramDay[] {
  const countSets = setCounter(week);
  const walking = along(edition.walking ?? 0, week.progress, 5);
  return sessionsOf(edition).map(({ session }, index) => ({
    id: `${edition.id}-w${week.number}d${index + 1}`,
    programId: edition.id,
    week: week.number,
    day: index + 1,
    title: session.title,
    ...(week.easy && { easy: true }),
    exercises: buildSession(
      session,
      family,
      week,
      countSets,
      index === 0 && walking > 0 && walkingNote(walking),
    ),
  }));
}
