import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from '@server/db/columns';

/** The supplier's shared pictures, documents and videos. Nothing clinical is kept here. */
export const files = pgTable('files', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  contentType: text().notNull(),
  size: integer().notNull(),
  createdAt: moment().notNull().defaultNow(),
});

/** A file is kept in parts, so that seeking in a long video reads only the parts that are asked for. */
export const fileParts = pgTable(
  'file_parts',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    /** The place of the part's first byte in the file. */
    start: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ name: 'file_parts_key', columns: [table.fileId, table.start] })],
);
