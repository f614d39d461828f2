import { randomUUID } from 'node:crypto';
import { findExercise } from '@gym/content/exercises/library';
import type { User } from '@gym/domain/contracts/account';
import type {
  AuthoredDay,
  DayContent,
  NewProgram,
  ProgramChanges,
} from '@gym/domain/contracts/authoring';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { equipmentFor, placeKey, shapeFault, spacedWeekdays } from '@gym/domain/rules/programShape';
import { programMinutes } from '@gym/domain/rules/sessionLength';
import type { ClientSession } from 'mongoose';
import { Enrolment } from '../models/Enrolment';
import { Program, type ProgramRow } from '../models/Program';
import { ProgramDay, type ProgramDayRow } from '../models/ProgramDay';
import { badField, conflict, found } from '../utils/apiError';
import { refreshProgram } from './catalogue';
import { inMemberTransaction } from './transactions';

export async function ownProgram(
  creatorId: string,
  _id: string,
  session?: ClientSession,
): Promise<ProgramRow> {
  return found(await Program.findOne({ _id, creatorId }, null, { session }).lean(), 'Program');
}

export function daysOf(programId: string, session?: ClientSession): Promise<ProgramDayRow[]> {
  return ProgramDay.find({ programId }, null, { session }).sort({ week: 1, day: 1 }).lean();
}

export async function hasBeenFollowed(
  programId: string,
  session?: ClientSession,
): Promise<boolean> {
  return (await Enrolment.exists({ programId }).session(session ?? null)) !== null;
}

/** A library exercise shows the library's clip unless its creator has given one. */
function withDemonstration(line: DayExercise): DayExercise {
  if (!line.exerciseId) return line;
  const known = findExercise(line.exerciseId);
  if (!known) throw badField('exerciseId', `The library has no exercise "${line.exerciseId}"`);
  return { ...line, videoUrl: line.videoUrl ?? known.videoUrl };
}

function figuresOf(
  weeks: number,
  days: DayContent[],
): Pick<ProgramRow, 'weeks' | 'daysPerWeek' | 'suggestedWeekdays' | 'minutes' | 'equipment'> {
  const daysPerWeek = days.length / weeks;
  const equipment = equipmentFor(days, findExercise);
  return {
    weeks,
    daysPerWeek,
    suggestedWeekdays: spacedWeekdays(daysPerWeek),
    minutes: programMinutes(days),
    equipment,
  };
}

/** A day's id comes from its place, so rewriting it never changes what logs and slots point at. */
async function storeDays(
  programId: string,
  weeks: number,
  days: AuthoredDay[],
  session: ClientSession,
): Promise<void> {
  const fault = shapeFault(weeks, days);
  if (fault) throw badField('days', fault);
  const rows = days.map((day) => ({
    ...day,
    _id: `${programId}-${placeKey(day)}`,
    programId,
    exercises: day.exercises.map(withDemonstration),
  }));
  await ProgramDay.deleteMany({ programId }, { session });
  await ProgramDay.insertMany(rows, { session, lean: true });
}

async function applyChanges(
  before: ProgramRow,
  changes: ProgramChanges,
  session: ClientSession,
): Promise<ProgramRow> {
  const { weeks = before.weeks, days, ...details } = changes;
  if (!days && weeks !== before.weeks)
    throw badField('days', 'Send the days along with a new number of weeks');
  if (days) {
    const reshaped = weeks !== before.weeks || days.length !== weeks * before.daysPerWeek;
    // A first follow writes the program's row too, so it cannot slip past this check.
    if (reshaped && (await hasBeenFollowed(before._id, session))) {
      throw conflict(
        'This program has been followed, so its weeks and days are fixed',
        'days_fixed',
      );
    }
    await storeDays(before._id, weeks, days, session);
  }
  const update = { ...details, ...(days && figuresOf(weeks, days)) };
  await Program.updateOne({ _id: before._id }, { $set: update }, { session });
  return { ...before, ...update };
}

async function write<Result>(
  creatorId: string,
  programId: string,
  work: (session: ClientSession) => Promise<Result>,
): Promise<Result> {
  const result = await inMemberTransaction(creatorId, work);
  await refreshProgram(programId);
  return result;
}

export function createProgram(
  creator: User,
  { id = randomUUID(), ...content }: NewProgram,
  createdAt: Date,
): Promise<ProgramRow> {
  return write(creator.id, id, async (session) => {
    if (await Program.exists({ _id: id }).session(session)) {
      return applyChanges(await ownProgram(creator.id, id, session), content, session);
    }
    const { days, ...details } = content;
    await storeDays(id, content.weeks, days, session);
    const credit = { creatorId: creator.id, creatorName: creator.displayName, familyId: id };
    const program = new Program({
      _id: id,
      ...details,
      ...figuresOf(content.weeks, days),
      ...credit,
      createdAt,
    });
    return (await program.save({ session })).toObject();
  });
}

export function changeProgram(
  creatorId: string,
  id: string,
  changes: ProgramChanges,
): Promise<ProgramRow> {
  return write(creatorId, id, async (session) =>
    applyChanges(await ownProgram(creatorId, id, session), changes, session),
  );
}

export function changeDay(
  creatorId: string,
  id: string,
  dayId: string,
  changes: Partial<DayContent>,
): Promise<ProgramDayRow> {
  return write(creatorId, id, async (session) => {
    const program = await ownProgram(creatorId, id, session);
    const days = (await daysOf(id, session)).map((day) =>
      day._id === dayId ? { ...day, ...changes } : day,
    );
    await applyChanges(program, { days }, session);
    return found(
      await ProgramDay.findOne({ _id: dayId, programId: id }).session(session).lean(),
      'Program day',
    );
  });
}

/** Cards carry a copy of their creator's name. */
export async function renameCreator({
  id: creatorId,
  displayName: creatorName,
}: User): Promise<void> {
  await Program.updateMany({ creatorId }, { creatorName });
}
