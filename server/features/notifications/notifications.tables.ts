import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Topic } from '@domain/terms';
import { moment } from '@server/db/columns';
import { sessions } from '../auth/auth.tables';
import { users } from '../me/me.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    topic: text().$type<Topic>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text(),
    sentAt: moment().notNull(),
    readAt: moment(),
    pushedAt: moment(),
  },
  (table) => [
    unique('notifications_once').on(table.userId, table.key),
    index('notifications_inbox').on(table.userId, table.sentAt),
    index('notifications_unread')
      .on(table.userId, table.sentAt)
      .where(sql`read_at IS NULL`),
  ],
);

/** A token belongs to a session, so signing out stops a device's pushes. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index('push_tokens_session').on(table.sessionId)],
);
