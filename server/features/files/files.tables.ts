import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from '@server/db/columns';

/** The supplier's shared pictures, documents and videos. Nothing clinical is kept here. */
export const files = pgTable('files', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  contentType: text().notNull(),
  size: integer().notNull(),
  content: bytes().notNull(),
  createdAt: moment().notNull().defaultNow(),
});
