import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Topic } from '@domain/terms';
import { moment } from '@server/db/columns';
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
  },
  (table) => [
    unique('notifications_once').on(table.userId, table.key),
    index('notifications_inbox').on(table.userId, table.sentAt),
  ],
);
