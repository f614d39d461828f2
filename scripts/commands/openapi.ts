import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openApiText } from '@gym/backend/openapi/document';
import { ROOT } from '../support/paths';

export default async function openapi(): Promise<void> {
  await writeFile(join(ROOT, 'docs/openapi.json'), openApiText());
  console.log('Wrote docs/openapi.json.');
}
