import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { afterAll, inject } from 'vitest';
import { buildApp } from '@server/app';
import { openPool } from '@server/db/database';
import { jobs } from '@server/features';
import { hashPassword } from '@server/features/auth/auth.passwords';
import { users } from '@server/features/me/me.tables';
import { runnerOptions } from '@server/lib/jobs';
import { createLogger } from '@server/lib/logger';
import { closeServices, openServices } from '@server/lib/services';
import { readSettings, settingsSchema } from '@server/lib/settings';
import { callerFor, callerWith } from '../../dev/caller';
import { createDatabase, dropDatabase, siblingDatabase } from '../../dev/database';

export const PASSWORD = 'a long test phrase';
export const VERIFIED_DEALER = { role: 'dealer', dealerStatus: 'verified', businessNumber: '34999000001' };

const passwordHash = await hashPassword(PASSWORD);

/** The real API on a database of its own, with a clock that tests can move and a mailer that keeps its mail. */
export async function startApi(handIns = {}) {
  const database = `plumbline_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(database, inject('templateDatabase'));
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: siblingDatabase(database),
    PUBLIC_URL: 'https://plumbline.test',
    AUTH_SECRET: randomUUID() + randomUUID(),
    SMTP_URL: 'smtp://mail.plumbline.test',
    MAIL_FROM: 'hello@plumbline.test',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
  const mails = [];
  const logs = [];
  let offset = 0;
  const services = openServices(settings, {
    log: createLogger('info', { write: (line) => logs.push(line) }),
    mailer: { send: async (mail) => void mails.push(mail) },
    now: () => new Date(Date.now() + offset),
    ...handIns,
  });
  const app = await buildApp(services, async (root) => {
    // The product's log leaves messages out. A failing test needs them.
    root.addHook('onError', async (_request, _reply, error) => {
      if (!error.statusCode && process.env.SHOW_ERRORS) console.error(error);
    });
  });
  // The login's own role, which row-level security does not restrain.
  const pool = openPool({ connectionString: settings.DATABASE_URL, max: 3 }, services.log);

  afterAll(async () => {
    await app.close();
    await Promise.all([closeServices(services), pool.end()]);
    await dropDatabase(database);
  });

  return {
    app,
    services,
    mails,
    logs,
    anonymous: callerWith(app),
    sql: async (text, values?) => (await pool.query(text, values)).rows,
    /** Access tokens last 15 minutes by this clock; `signIn` gets a fresh one. */
    advanceClock: (ms) => void (offset += ms),
    setClock: (instant) => void (offset = Date.parse(instant) - Date.now()),
    runQueuedJobs: () => runOnce(runnerOptions(services, jobs, pool)),
    signIn: (user) => callerFor(app, services, user),
    /** A new signed-in user: a clinician in New South Wales unless `fields` says otherwise. */
    async account(fields = {}) {
      const profile = { name: 'Test Clinician', profession: 'ot', region: 'AU-NSW' };
      const [user] = await services.db
        .insert(users)
        .values({ email: `${randomUUID()}@plumbline.test`, passwordHash, ...profile, ...fields })
        .returning();
      return callerFor(app, services, user);
    },
  };
}
