import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { users, type UserRow } from '../me/me.tables';
import { sessions } from './auth.tables';

type Caller = Pick<typeof sessions.$inferSelect, 'generation' | 'confirmedAt'> & { user: UserRow };

/** Reads a session and its user. Requests that arrive together share one query, and nothing is cached. */
export function createCallerReader(db: Queryable): (sessionId: string) => Promise<Caller | undefined> {
  const query = db
    .select({
      sessionId: sessions.id,
      generation: sessions.generation,
      confirmedAt: sessions.confirmedAt,
      user: users,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = ANY(${sql.placeholder('sessionIds')})`)
    .prepare('callers');

  async function readCallers(sessionIds: readonly string[]): Promise<(Caller | undefined)[]> {
    const rows = await query.execute({ sessionIds });
    return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
  }

  const loader = new DataLoader(readCallers, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (sessionId) => loader.load(sessionId);
}
