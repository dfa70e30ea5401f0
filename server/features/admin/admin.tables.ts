import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Audience } from '@domain/admin/announcements';
import { moment } from '@server/db/columns';

export const announcements = pgTable('announcements', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  audience: jsonb().$type<Audience>().notNull(),
  recipients: integer().notNull(),
  sentAt: moment().notNull(),
});

/** A row for each import under way, so that whichever server process is asked can say how far it is. */
export const importProgress = pgTable('import_progress', {
  fingerprint: text().primaryKey(),
  saved: integer().notNull(),
});
