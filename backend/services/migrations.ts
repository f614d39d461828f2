import type { mongo } from 'mongoose';
import { database } from '../config/database';
import { SchemaVersion } from '../models/Bookkeeping';
import { log } from '../utils/log';

/** Works on collections, not models, which move on. A crash repeats it, so it must bear a rerun. */
type Migration = (db: mongo.Db) => Promise<unknown>;

/** The first takes version 1 to version 2, and so on. Append; never edit or reorder. */
const MIGRATIONS: Migration[] = [];

const ROW = { _id: 'schema' };

export async function migrate(migrations = MIGRATIONS): Promise<void> {
  const latest = migrations.length + 1;
  await SchemaVersion.updateOne(ROW, { $setOnInsert: { version: latest } }, { upsert: true });
  let { version } = await SchemaVersion.findOne(ROW).orFail().lean();
  if (version > latest) {
    throw new Error(
      `The database has schema version ${version}, but this release knows only ${latest}. ` +
        'Run the newer release, or restore a backup from before the upgrade.',
    );
  }
  for (const migration of migrations.slice(version - 1)) {
    await migration(database());
    version += 1;
    await SchemaVersion.updateOne(ROW, { version });
    log.info({ version }, 'Migrated the database');
  }
}
