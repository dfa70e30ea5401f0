import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Collection, Stored, Version } from '@domain/records/collections';
import { ownerOnly } from '@server/db/columns';
import { users } from '../me/me.tables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

const place = () => ({
  ownerId: owner(),
  collection: text().$type<Collection>().notNull(),
  id: uuid().notNull(),
  seq: bigint({ mode: 'number' }).notNull(),
});

/** Every write holds its owner's row until it commits, so `seq` order is commit order. */
export const recordCounters = pgTable(
  'record_counters',
  {
    ownerId: owner().primaryKey(),
    seq: bigint({ mode: 'number' }).notNull(),
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [ownerOnly(table.ownerId)],
);

export const records = pgTable(
  'records',
  {
    ...place(),
    clientId: uuid(),
    deleted: boolean().notNull().default(false),
    /** A client's folded name and identifier. */
    search: text(),
    /** The record or tombstone exactly as the API sends it. */
    doc: json().$type<Version>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.collection, table.id] }),
    index('records_seq').on(table.ownerId, table.seq),
    index('records_client')
      .on(table.ownerId, table.clientId, table.collection, table.id)
      .where(isNotNull(table.clientId)),
    ownerOnly(table.ownerId),
  ],
);

export const recordVersions = pgTable(
  'record_versions',
  {
    ...place(),
    writeId: uuid().notNull(),
    /** It lost, or was replaced by a write that was not based on it. */
    conflict: boolean().notNull(),
    doc: json().$type<Stored>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.collection, table.id, table.writeId] }),
    ownerOnly(table.ownerId),
  ],
);
