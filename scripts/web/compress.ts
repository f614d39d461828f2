import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from '../support/files';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The top quality takes many times as long, for files about a tenth smaller.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };

async function writeCopies(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

/** Puts a .gz and a .br beside each file, so the server compresses nothing per request. */
export async function writeCompressedCopies(build: string): Promise<void> {
  const files = await filesUnder(build);
  await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(writeCopies));
}
