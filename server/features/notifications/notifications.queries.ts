import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Notification, Unread } from '@domain/notifications/notification';
import type { Paged } from '@domain/schema';
import { inTransaction, type Database, type Queryable } from '@server/db/database';
import { pageOf } from '@server/lib/paging';
import { notifications, pushTokens } from './notifications.tables';

const PAGE_SIZE = 50;
const { id, userId, sentAt, readAt } = notifications;
const NEWEST_FIRST = [desc(sentAt), desc(id)];

const toNotification = (row: typeof notifications.$inferSelect): Notification => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
  readAt: row.readAt?.toISOString() ?? null,
});

export async function inboxPage(
  db: Queryable,
  owner: string,
  { after, unread }: { after?: string; unread?: boolean },
): Promise<Paged<Notification>> {
  const older = sql`(${sentAt}, ${id}) < (SELECT sent_at, id FROM ${notifications} WHERE id = ${after} AND user_id = ${owner})`;
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(userId, owner), unread ? isNull(readAt) : undefined, older.if(after)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  return pageOf(rows.map(toNotification), PAGE_SIZE, (last) => last.id);
}

/** Prepared, since every open app asks it every few seconds. */
export function unreadReader(db: Queryable): (owner: string) => Promise<Unread> {
  const query = db
    .select({ newest: notifications, count: sql<number>`(count(*) OVER ())::int` })
    .from(notifications)
    .where(and(eq(userId, sql.placeholder('owner')), isNull(readAt)))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .prepare('unread_notifications');
  return async (owner) => {
    const [row] = await query.execute({ owner });
    return { count: row?.count ?? 0, newest: row ? toNotification(row.newest) : null };
  };
}

/** One that was read before keeps its first time. */
export async function markRead(
  db: Queryable,
  owner: string,
  which: SQL | undefined,
  now: Date,
): Promise<Notification[]> {
  const rows = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${readAt}, ${now})` })
    .where(and(eq(userId, owner), which))
    .returning();
  return rows.map(toNotification);
}

/** A device that changes hands keeps its token, which then follows the newer session. */
export const keepPushToken = (db: Database, sessionId: string, token: string): Promise<void> =>
  inTransaction(db, async (tx) => {
    await tx.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    await tx
      .insert(pushTokens)
      .values({ token, sessionId })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
  });
