import type { DayExercise, ProgramDay } from '@gym/domain/contracts/programs';
import { isHardPattern } from '@gym/domain/rules/weeklySets';
import { along, type Week } from './calendar';
import {
  type Block,
  type Edition,
  type Family,
  type Move,
  type Session,
  sessionsOf,
} from './notation';
import { effortNote, repsFor, type Rung, rungOf, SCHEMES } from './progression';
import { isMultiJoint, usualRestSec } from './rest';
import { walkingNote } from './walking';
import { lineFor, warmUpFor } from './warmUp';

const MAIN_LIFTS_A_DAY = 2;
const EASY_SHARE = { lifting: 0.55, cardio: 0.7 };
const LONG_EFFORT_SEC = 300;

type SetCounter = (block: Block) => number;

/** An easy week halves the lifting. Odd counts round up or down, whichever keeps the week on target. */
function setCounter(week: Week): SetCounter {
  let owed = 0;
  return (block) => {
    const sets = along(block.sets, week.progress);
    if (!week.easy) return sets;
    const hardMoves = block.moves.filter((move) =>
      isHardPattern(rungOf(move, week).exercise.pattern),
    ).length;
    if (hardMoves === 0) return Math.round(sets * EASY_SHARE.cardio);
    owed += sets * hardMoves * EASY_SHARE.lifting;
    const kept = Math.min(
      Math.ceil(sets / 2),
      Math.max(1, Math.floor(sets / 2), Math.round(owed / hardMoves)),
    );
    owed -= kept * hardMoves;
    return kept;
  };
}

function doseOf(
  move: Move,
  rung: Rung,
  isMainLift: boolean,
  week: Week,
): Pick<DayExercise, 'reps' | 'repsMax' | 'durationSec'> {
  if (move.reps) {
    const [reps, repsMax] = repsFor(move.reps, rung, isMainLift, week);
    return repsMax > reps ? { reps, repsMax } : { reps };
  }
  const seconds = move.seconds ?? 0;
  if (along(seconds, 0) < LONG_EFFORT_SEC) return { durationSec: along(seconds, rung.progress, 5) };
  const minutes = (along(seconds, week.progress) / 60) * (week.easy ? EASY_SHARE.cardio : 1);
  return { durationSec: Math.round(minutes) * 60 };
}

function changeNote({ exercise, replaces }: Rung): string | undefined {
  if (!replaces) return undefined;
  return exercise.load === 'none'
    ? `New this week. If it is too much, stay with the ${replaces.name.toLowerCase()}.`
    : 'New this week: start light.';
}

function withNotes(line: DayExercise, ...notes: (string | false | undefined)[]): DayExercise {
  const note = [line.note, ...notes].filter(Boolean).join(' ');
  return note ? { ...line, note } : line;
}

function buildSession(
  session: Session,
  family: Family,
  week: Week,
  countSets: SetCounter,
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
    const restSec =
      block.restSec === undefined
        ? usualRestSec(rung.exercise, dose.repsMax ?? dose.reps, isMainLift, week)
        : along(block.restSec, week.progress, 5);
    const group = groups.includes(block) && {
      group: String.fromCharCode(65 + groups.indexOf(block)),
    };
    return withNotes(
      { ...lineFor(rung.exercise), sets, ...dose, restSec, ...group },
      isMainLift &&
        (item === mainLifts[0] || rung.exercise.load === 'barbell') &&
        'Work up with lighter sets first.',
      move.note,
      changeNote(rung),
      isMainLift && !week.easy && SCHEMES[week.progression].mainLiftNote?.(week),
      item === lifts[0] && effortNote(week),
    );
  });
  return [
    ...warmUpFor(
      work.map(({ rung }) => rung.exercise),
      family,
    ),
    ...lines,
  ];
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
    exercises: buildSession(session, family, week, countSets).map((line, position) =>
      index === 0 && position === 0 ? withNotes(line, walking > 0 && walkingNote(walking)) : line,
    ),
  }));
}
