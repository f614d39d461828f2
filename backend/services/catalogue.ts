import { isDeepStrictEqual } from 'node:util';
import type { Program as Resource, ProgramDay as Day } from '@gym/domain/contracts/programs';
import { withRecount } from '@gym/domain/rules/keptOrders';
import { Program, type ProgramRow, toProgram } from '../models/Program';
import { ProgramDay } from '../models/ProgramDay';
import { toResource } from '../models/resources';
import { watchCollection } from './watchCollection';

interface Known {
  /** Absent once the row is deleted. */
  program?: Resource;
  /** Which read brought it. Reads finish in any order, and the one that began last wins. */
  read: number;
}

export interface Published {
  /** In no particular order. It is the same array until a program changes. */
  programs: readonly Resource[];
  /** The same array until more than a follower count changes, so its counts may be old. */
  edition: readonly Resource[];
}

const known = new Map<string, Known>();
let readsBegun = 0;
let published: Published | undefined;

/** Nearly every change is a follow, which needs no new sort. After any other, the list is made anew. */
function publishedAfter(before?: Resource, after?: Resource): Published | undefined {
  if (!published || !before || !after) return undefined;
  const onlyFollowers = isDeepStrictEqual({ ...before, followerCount: after.followerCount }, after);
  if (!onlyFollowers) return undefined;
  return { ...published, programs: withRecount(published.programs, before, after) };
}

function keep(id: string, row: ProgramRow | null | undefined, read: number): void {
  const before = known.get(id);
  if (before ? before.read > read : !row) return;
  const program = row ? toProgram(row) : undefined;
  // A write is heard twice, from its writer and from the change stream. Sort again only once.
  const changed = !isDeepStrictEqual(program, before?.program);
  known.set(id, { program: changed ? program : before?.program, read });
  if (changed) published = publishedAfter(before?.program, program);
}

/** Call after committing a change to a program. Other processes hear of it a moment later. */
export async function refreshProgram(id: string): Promise<void> {
  const read = (readsBegun += 1);
  keep(id, await Program.findById(id).lean(), read);
}

export async function refreshCatalogue(): Promise<void> {
  const read = (readsBegun += 1);
  const rows = new Map((await Program.find().lean()).map((row) => [row._id, row]));
  for (const id of new Set([...known.keys(), ...rows.keys()])) keep(id, rows.get(id), read);
}

/** Reads every program into memory and keeps them true to what any process writes. */
export async function watchCatalogue(): Promise<void> {
  await watchCollection(Program, { onChange: refreshProgram, onGap: refreshCatalogue });
  await refreshCatalogue();
}

export function publishedCatalogue(): Published {
  if (!published) {
    const programs = [...known.values()].flatMap(({ program }) =>
      program?.published ? [program] : [],
    );
    published = { programs, edition: programs };
  }
  return published;
}

/** Published or not: the caller decides who may see it. */
export async function findProgram(id: string): Promise<Resource | undefined> {
  // Another process may have created it a moment ago.
  if (!known.has(id)) await refreshProgram(id);
  return known.get(id)?.program;
}

export async function findDay(id: string): Promise<Day | undefined> {
  const row = await ProgramDay.findById(id).lean();
  return row ? toResource(row) : undefined;
}
