import { buildCatalogue } from '@gym/content/catalogue';
import { watchCatalogue } from './catalogue';
import { loadPrograms } from './catalogueLoading';

/** Loads the catalogue and keeps it current. The server listens only once this has resolved. */
export async function startCatalogue(): Promise<void> {
  await loadPrograms(buildCatalogue().map(({ coverExerciseId, ...program }) => program));
  await watchCatalogue();
}
