import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Collection, Ref, Stored, Tombstone, Version } from '@domain/records/collections';
import { judge, type Write } from '@domain/records/judge';
import { tombstone } from '@domain/records/merge';
import { asOwner, type Database, type Transaction } from '@server/db/database';
import { found, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { eraseReportPdfs } from '../reports/reports.erase';
import { forgetClientInTrials } from '../trials/trials.erase';
import { readRecord, recordsWhere } from './records.queries';
import { keep, readAround, takeSeq } from './records.store';
import { records } from './records.tables';

type Grave = { collection: Collection; doc: Tombstone };

async function gravesUnder(tx: Transaction, client: Tombstone): Promise<Grave[]> {
  const children = await tx
    .select({ collection: records.collection, id: records.id })
    .from(records)
    .where(and(eq(records.ownerId, client.ownerId), eq(records.clientId, client.id)));
  await takeSeq(tx, client.ownerId, children.length);
  return children.map(({ collection, id }, at) => ({
    collection,
    doc: tombstone({ ...client, id, writeId: randomUUID() }, client.seq + at + 1),
  }));
}

/** Leaves only tombstones of a record and, for a client, of everything about them. */
async function bury(tx: Transaction, grave: Grave): Promise<void> {
  const { ownerId, id } = grave.doc;
  const isClient = grave.collection === 'clients';
  const graves = isClient ? [grave, ...(await gravesUnder(tx, grave.doc))] : [grave];
  await tx.execute(sql`
    WITH grave AS (
      SELECT collection, (doc->>'id')::uuid AS id, (doc->>'seq')::bigint AS seq, doc
      FROM json_to_recordset(${JSON.stringify(graves)}) AS given (collection text, doc json)
    ), history AS (
      DELETE FROM record_versions
      WHERE owner_id = ${ownerId} AND (collection, id) IN (SELECT collection, id FROM grave)
    )
    INSERT INTO records (owner_id, collection, id, seq, deleted, doc)
    SELECT ${ownerId}, collection, id, seq, true, doc FROM grave
    ON CONFLICT (owner_id, collection, id) DO UPDATE
    SET seq = excluded.seq, deleted = true, doc = excluded.doc, client_id = NULL, search = NULL`);
  const reportIds = graves.flatMap(({ collection, doc }) => (collection === 'reports' ? doc.id : []));
  await eraseReportPdfs(tx, ownerId, reportIds);
  if (isClient) await forgetClientInTrials(tx, ownerId, id);
}

/** Two round trips for a save: lock and read, then write and commit. */
export const applyWrite = (
  { db, now }: Services,
  write: Write,
): Promise<{ current: Version; epoch: string }> =>
  asOwner(db, write.ownerId, async (tx) => {
    const [{ seq, epoch }, around] = await Promise.all([takeSeq(tx, write.ownerId), readAround(tx, write)]);
    const verdict = judge(write, { ...around, seq }, now());
    if (verdict.outcome === 'refused')
      throw new Refusal(verdict.status, verdict.code, verdict.message, verdict.fields);
    if (verdict.outcome === 'kept') keep(tx, write.collection, verdict);
    if (verdict.outcome === 'deleted') await bury(tx, { collection: write.collection, doc: verdict.current });
    return { current: verdict.current, epoch };
  });

/** Takes "Another version exists" off a record on every device. The versions stay in its history. */
export const settleConflict = (db: Database, ownerId: string, { collection, id }: Ref): Promise<Stored> =>
  asOwner(db, ownerId, async (tx) => {
    const { seq } = await takeSeq(tx, ownerId);
    const doc = { ...found(await readRecord(tx, ownerId, collection, id), 'record'), seq, conflict: false };
    await tx
      .update(records)
      .set({ seq, doc })
      .where(recordsWhere(ownerId, collection, { ids: [id] }));
    return doc;
  });
