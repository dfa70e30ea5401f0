import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Job } from '@server/lib/jobs';
import { sessions } from '../auth/auth.tables';
import { notifications, pushTokens } from './notifications.tables';

/** Hands a notice to the operator's push service, if there is one. The inbox does not depend on it. */
export const pushNotice: Job<{ key: string }> = {
  name: 'push_notice',
  async run({ db, push, now }, { key }) {
    if (!push) return;
    const { id, topic, title, body, link, readAt, pushedAt } = notifications;
    const batches = await db
      .select({
        message: { topic, title, body, link },
        ids: sql<string[]>`array_agg(DISTINCT ${id})`,
        tokens: sql<string[]>`array_agg(${pushTokens.token})`,
      })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .innerJoin(notifications, eq(notifications.userId, sessions.userId))
      .where(and(eq(notifications.key, key), isNull(pushedAt), isNull(readAt)))
      .groupBy(topic, title, body, link);
    for (const { message, ids, tokens } of batches) {
      await push.send(tokens, message);
      await db
        .update(notifications)
        .set({ pushedAt: now() })
        .where(sql`${id} = ANY(${sql.param(ids)})`);
    }
  },
};
