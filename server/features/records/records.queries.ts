import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Body, Collection, Meta, Stored } from '@domain/records/collections';
import { stampAfter } from '@domain/records/merge';
import type { Queryable, Transaction } from '@server/db/database';
import { keep, takeSeq } from './records.store';
import { records, recordVersions } from './records.tables';

// How other features reach an owner's records. Each of these needs a transaction from `asOwner`.

type Filter = { clientId?: string; ids?: string[] };

export const recordsWhere = (ownerId: string, collection: Collection, filter: Filter): SQL | undefined =>
  and(
    eq(records.ownerId, ownerId),
    eq(records.collection, collection),
    eq(records.deleted, false),
    filter.clientId ? eq(records.clientId, filter.clientId) : undefined,
    filter.ids && inArray(records.id, filter.ids),
  );

export const versionsWhere = (ownerId: string, collection: Collection, ids: string[]): SQL | undefined =>
  and(
    eq(recordVersions.ownerId, ownerId),
    eq(recordVersions.collection, collection),
    inArray(recordVersions.id, ids),
  );

export async function readRecords<C extends Collection>(
  tx: Queryable,
  ownerId: string,
  collection: C,
  filter: Filter = {},
): Promise<Stored<C>[]> {
  const rows = await tx
    .select({ doc: records.doc })
    .from(records)
    .where(recordsWhere(ownerId, collection, filter));
  return rows.map(({ doc }) => doc as Meta as Stored<C>);
}

export async function readRecord<C extends Collection>(
  tx: Queryable,
  ownerId: string,
  collection: C,
  id: string,
): Promise<Stored<C> | undefined> {
  const [record] = await readRecords(tx, ownerId, collection, { ids: [id] });
  return record;
}

/** Keeps every other write and deletion of this owner's waiting until the transaction ends. */
export async function lockRecords(tx: Transaction, ownerId: string): Promise<void> {
  await takeSeq(tx, ownerId, 0);
}

/** Writes a record on the server's own authority, unchecked. Devices pull it like any other. */
export async function writeRecord<C extends Collection>(
  tx: Transaction,
  ownerId: string,
  collection: C,
  id: string,
  body: Body<C>,
  now: Date,
): Promise<Stored<C>> {
  const { seq } = await takeSeq(tx, ownerId);
  const stored = await readRecord<Collection>(tx, ownerId, collection, id);
  const updatedAt = new Date(stampAfter(stored, now.getTime())).toISOString();
  const createdAt = stored?.createdAt ?? updatedAt;
  const record = { ...body, id, ownerId, createdAt, updatedAt, writeId: randomUUID(), seq, conflict: false };
  keep(tx, collection, { current: record, version: record, overruled: null });
  return record;
}
