import { date, doublePrecision, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Certificate } from '@domain/cpd/certificate';
import { moment } from '@server/db/columns';
import { users } from '../me/me.tables';

/** A certificate keeps its own copy of what it says, so it outlives its course or webinar. */
export const certificates = pgTable(
  'certificates',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    source: text().$type<Certificate['source']>().notNull(),
    refId: uuid().notNull(),
    title: text().notNull(),
    hours: doublePrecision().notNull(),
    recipient: text().notNull(),
    presenter: text(),
    date: date().notNull(),
    issuedAt: moment().notNull(),
  },
  (table) => [unique('certificates_once').on(table.userId, table.source, table.refId)],
);
