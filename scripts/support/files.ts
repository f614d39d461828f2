import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Every file under a folder, in a fixed order, leaving out files and folders by name. */
export async function filesUnder(folder: string, leaveOut?: RegExp): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const found = await Promise.all(
    entries
      .filter(({ name }) => !leaveOut?.test(name))
      .map((entry) => {
        const path = join(folder, entry.name);
        return entry.isDirectory() ? filesUnder(path, leaveOut) : [path];
      }),
  );
  return found.flat().sort();
}
