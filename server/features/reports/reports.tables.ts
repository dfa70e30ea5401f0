import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytes, ownerOnly } from '@server/db/columns';
import { users } from '../me/me.tables';

/** An issued report's PDF, kept from its first rendering so that every later download is the same file. */
export const reportPdfs = pgTable(
  'report_pdfs',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reportId: uuid().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.reportId] }), ownerOnly(table.ownerId)],
);
