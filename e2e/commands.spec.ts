import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from './support/test';

/** Runs a command that is meant to refuse, and gives what it said. */
async function refusalOf(command, env) {
  const run = promisify(execFile)(process.execPath, ['scripts/run.mjs', command], {
    env: { ...process.env, ...env },
    timeout: 60_000,
  });
  const { code, stdout, stderr } = await run.catch((failure) => failure);
  expect(code).toBe(1);
  return stdout + stderr;
}

test('npm start names a taken port before it builds or starts anything', async ({ server }) => {
  const { port } = new URL(server.url);

  const said = await refusalOf('start', { PORT: port });

  expect(said).toContain(`Port ${port} is taken`);
  expect(said).not.toMatch(/web app|MongoDB/);
});

test('npm run serve names every missing setting, whatever MODE says', async () => {
  const unset = { MONGO_URI: '', TOKEN_SECRET: '', SMTP_URL: '' };

  const said = await refusalOf('serve', { ...unset, MODE: 'stand-in' });

  for (const name of Object.keys(unset)) expect(said).toContain(`${name} is missing`);
});
