import { watchCatalogue } from './catalogue';

/** Loads the catalogue and keeps it current. The server listens only once this has resolved. */
export async function startCatalogue(): Promise<void> {
  await watchCatalogue();
}
