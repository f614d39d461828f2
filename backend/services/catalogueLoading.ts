import { createHash } from 'node:crypto';
import type { Program as Resource, ProgramDay as Day } from '@gym/domain/contracts/programs';
import { database } from '../config/database';
import { Program } from '../models/Program';
import { ProgramDay, type ProgramDayRow } from '../models/ProgramDay';
import { log } from '../utils/log';

export interface BuiltInProgram extends Omit<Resource, 'followerCount' | 'published'> {
  days: Day[];
}

type Edition = BuiltInProgram & { contentHash: string };

function withHash(program: BuiltInProgram): Edition {
  const contentHash = createHash('sha1').update(JSON.stringify(program)).digest('base64url');
  return { ...program, contentHash };
}

/** Through the driver, and inserting where it can: a first start writes over ten thousand. */
async function writeDays(programs: Edition[]): Promise<void> {
  const programId = { $in: programs.map(({ id }) => id) };
  const stored = new Set(await ProgramDay.distinct('_id', { programId }));
  const writes = programs
    .flatMap(({ days }) => days)
    .map(({ id: _id, ...day }) =>
      stored.has(_id)
        ? { replaceOne: { filter: { _id }, replacement: day } }
        : { insertOne: { document: { _id, ...day } } },
    );
  await database()
    .collection<ProgramDayRow>(ProgramDay.collection.name)
    .bulkWrite(writes, { ordered: false, ignoreUndefined: true });
}

async function writePrograms(programs: Edition[]): Promise<void> {
  await Program.bulkWrite(
    programs.map(({ id, days, createdAt, ...fields }) => ({
      updateOne: {
        filter: { _id: id },
        update: { $set: { ...fields, createdAt: new Date(createdAt), published: true } },
        upsert: true,
      },
    })),
  );
}

/**
 * Brings the stored built-in programs up to this release, writing only those that changed. It
 * removes no day and leaves follower counts alone. Run it under the start-up lease.
 */
export async function loadPrograms(content: readonly BuiltInProgram[]): Promise<void> {
  const rows = await Program.find({ contentHash: { $ne: null } })
    .select('contentHash published weeks daysPerWeek')
    .lean();
  const stored = new Map(rows.map((row) => [row._id, row]));

  const changed = content.map(withHash).filter(({ id, contentHash, weeks, daysPerWeek }) => {
    const row = stored.get(id);
    if (!row) return true;
    if (row.weeks !== weeks || row.daysPerWeek !== daysPerWeek) {
      // Progress is a share of a program's days, so another set of days would falsify it.
      log.warn({ programId: id }, 'Kept the stored program: other weeks or days need a new id');
      return false;
    }
    return row.contentHash !== contentHash || !row.published;
  });
  if (changed.length > 0) {
    // The hash goes in last, so a start that is cut short writes these days again.
    await writeDays(changed);
    await writePrograms(changed);
  }

  const withdrawn = await Program.updateMany(
    { contentHash: { $ne: null }, published: true, _id: { $nin: content.map(({ id }) => id) } },
    { published: false },
  );
  log.info({ written: changed.length, withdrawn: withdrawn.modifiedCount }, 'Loaded the catalogue');
}
