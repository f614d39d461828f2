import { config as loadDotEnv } from 'dotenv';
import { connectDatabase, disconnectDatabase } from './config/database';
import { COMMANDS, USAGE } from './operatorCommands';
import { prepareDatabase } from './services/preparation';

async function operate([name = '--help', ...args]: string[]): Promise<string> {
  if ([name, ...args].includes('--help')) return USAGE;
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}".\n\n${USAGE}`);
  const work = command(args);

  loadDotEnv({ quiet: true });
  const uri = process.env.MONGO_URI;
  if (!uri) throw new Error('Set MONGO_URI to the address of the database.');
  try {
    await connectDatabase(uri);
    await prepareDatabase();
    return await work();
  } finally {
    await disconnectDatabase();
  }
}

operate(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
