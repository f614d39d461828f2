import { createHash, randomBytes } from 'node:crypto';
import { Club } from '../models/Club';
import { ImportKey } from '../models/ImportKey';
import { found } from '../utils/apiError';

// 256 random bits cannot be guessed, so a quick hash is enough.
const hashOf = (key: string): string => createHash('sha256').update(key).digest('hex');

/** Replaces the club's key. Only its hash is kept, so it cannot be shown again. */
export async function issueImportKey(clubId: string): Promise<string> {
  found(await Club.exists({ _id: clubId }), `Club "${clubId}"`);
  const key = `club_${randomBytes(32).toString('base64url')}`;
  await ImportKey.updateOne({ _id: clubId }, { hash: hashOf(key) }, { upsert: true });
  return key;
}

export async function clubWithKey(key: string): Promise<string | undefined> {
  return (await ImportKey.exists({ hash: hashOf(key) }))?._id;
}
