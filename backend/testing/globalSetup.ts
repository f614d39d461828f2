import { bundleApi } from '../../scripts/support/bundle';
import { startThrowAwayDatabase } from '../scripts/throwAwayDatabase';
import { startApiProcess } from './apiProcess';

/** One MongoDB for the run. A server fills a first database, which each test file then copies. */
export default async function globalSetup() {
  await bundleApi();
  const database = await startThrowAwayDatabase();
  try {
    const server = await startApiProcess({ MONGO_URI: database.uri });
    await server.stop();
  } catch (error) {
    await database.stop();
    throw error;
  }
  process.env.TEST_TEMPLATE_URI = database.uri;
  globalThis.testDatabase = database;
}
