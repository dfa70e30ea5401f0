import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dropDatabase, siblingDatabase } from '../../../dev/database';
import { exportWeb } from '../../../scripts/export-web';
import { freePort } from '../../support/free-port';

/**
 * Builds the dev entry as a release is built, and serves it with the sample data from a database of its own.
 * With E2E_WEB_URL and E2E_API_URL set, the tests use an `npm run dev` that is already running instead.
 */
export default async function serve() {
  if (process.env.E2E_WEB_URL) return undefined;
  const WEB_FOLDER = await exportWeb('dev');
  const PORT = await freePort();
  const database = `plumbline_test_e2e_${process.pid}`;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    env: { ...process.env, PORT, WEB_FOLDER, DATABASE_URL: siblingDatabase(database), SMTP_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  await new Promise((ready, failed) => {
    server.stdout.on('data', (text) => String(text).includes('Test logins') && ready(true));
    exited.then(() => failed(new Error('The server stopped before it was ready.')));
  });
  process.env.E2E_WEB_URL = process.env.E2E_API_URL = `http://localhost:${PORT}`;

  return async () => {
    server.kill();
    await exited;
    await dropDatabase(database);
  };
}
