import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { scripts } from '../../package.json';
import { buildServer } from '../../scripts/build-server';
import { freePort } from './free-port';

const BUNDLE = `.cache/server-${process.env.VITEST_POOL_ID ?? 0}/main.mjs`;
const NODE_FLAGS = scripts.start.match(/--\S+/g);
const AUTH_SECRET = randomBytes(32).toString('hex');
let built;

/** A process of the server as `npm run build` makes it. `settings` needs at least DATABASE_URL. */
export async function startProduction(settings) {
  await (built ??= buildServer(BUNDLE));
  const PORT = settings.PORT ?? (await freePort());
  const url = `http://localhost:${PORT}`;
  const env = {
    ...process.env,
    PORT,
    AUTH_SECRET,
    PUBLIC_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'hello@plumbline.test',
    ...settings,
  };
  const child = spawn(process.execPath, [...NODE_FLAGS, BUNDLE], { env });
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = output.slice(-20_000) + text));

  while (!output.includes('Server listening')) {
    if (await Promise.race([exited, pause(25)])) throw new Error(output);
  }
  return {
    url,
    env,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
