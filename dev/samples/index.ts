import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { hashPassword } from '@server/features/auth/auth.passwords';
import { endSession } from '@server/features/auth/auth.sessions';
import { users } from '@server/features/me/me.tables';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { callerFor } from '../caller';
import { LOGINS, PASSWORD } from '../logins';
import { caseload } from './caseload';
import { catalogue } from './catalogue';
import { adminConsole } from './console';
import { dealers } from './dealers';
import { learning } from './learning';
import { notices } from './notices';
import { reports } from './reports';
import type { SampleContext, SampleSet } from './sample-set';

// In order: a later set may cite an earlier one.
const SETS: Record<string, SampleSet> = {
  caseload,
  catalogue,
  dealers,
  reports,
  learning,
  notices,
  adminConsole,
};

async function signInLogins(app: FastifyInstance, services: Services): Promise<SampleContext['as']> {
  const passwordHash = await hashPassword(PASSWORD);
  const callers = Object.entries(LOGINS).map(async ([name, { about: _about, ...login }]) => {
    const [user] = await services.db
      .insert(users)
      .values({ ...login, passwordHash, dealerAppliedAt: 'businessNumber' in login ? services.now() : null })
      .onConflictDoUpdate({ target: users.email, set: { email: login.email } })
      .returning();
    return [name, await callerFor(app, services, found(user, 'login'))];
  });
  return Object.fromEntries(await Promise.all(callers));
}

export async function addSamples(app: FastifyInstance, services: Services): Promise<void> {
  const { db } = services;
  await db.execute(sql`CREATE TABLE IF NOT EXISTS dev_samples (name text PRIMARY KEY)`);
  const { rows: added } = await db.execute<{ name: string }>(sql`SELECT name FROM dev_samples`);
  const as = await signInLogins(app, services);
  for (const [name, set] of Object.entries(SETS)) {
    if (!added.some((row) => row.name === name)) {
      await set.add?.({ services, as });
      await db.execute(sql`INSERT INTO dev_samples VALUES (${name})`);
    }
    await set.refresh?.(services);
  }
  await Promise.all(Object.values(as).map(({ refreshToken }) => endSession(services, refreshToken)));
}
