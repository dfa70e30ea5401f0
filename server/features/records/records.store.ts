import { clientSearchText } from '@domain/clients/search';
import { clientIdOf, pathOf, type Collection, type Ref, type Version } from '@domain/records/collections';
import { refsOf, type Held, type Kept, type Write } from '@domain/records/judge';
import { sendAhead, type Transaction } from '@server/db/database';
import { found } from '@server/lib/refusal';

// Every save runs these three statements, so they are written by hand and prepared once for each connection.

/** Takes the next `count` numbers and gives the last. Other writers of this owner wait until the commit. */
export async function takeSeq(
  tx: Transaction,
  ownerId: string,
  count = 1,
): Promise<{ seq: number; epoch: string }> {
  const { rows } = await tx.$client.query<{ seq: number; epoch: string }>({
    name: 'records_take_seq',
    text: `INSERT INTO record_counters AS counter (owner_id, seq) VALUES ($1, $2)
           ON CONFLICT (owner_id) DO UPDATE SET seq = counter.seq + $2
           RETURNING seq::float8, epoch`,
    values: [ownerId, count],
  });
  return found(rows[0], 'account');
}

export async function readAround(tx: Transaction, write: Write): Promise<Omit<Held, 'seq'>> {
  const refs = refsOf(write);
  // One key look-up for each record. A join on an array would leave the planner free to scan the caseload.
  const lookups = refs.map(
    (_ref, at) => `SELECT collection, id, doc, ${
      at > 0
        ? 'false'
        : `EXISTS (SELECT FROM record_versions
                   WHERE owner_id = $1 AND write_id = $2 AND collection = $3 AND id = $4)`
    } AS seen
    FROM records WHERE owner_id = $1 AND collection = $${2 * at + 3} AND id = $${2 * at + 4}`,
  );
  const { rows } = await tx.$client.query<Ref & { doc: Version; seen: boolean }>({
    name: `records_around_${refs.length}`,
    text: lookups.join(' UNION ALL '),
    values: [write.ownerId, write.writeId, ...refs.flatMap(({ collection, id }) => [collection, id])],
  });
  const versions = new Map(rows.map((row) => [pathOf(row), row.doc]));
  return { find: (ref) => versions.get(pathOf(ref)), seen: rows.some((row) => row.seen) };
}

/** Stores the record and adds to its history. */
export function keep(tx: Transaction, collection: Collection, kept: Omit<Kept, 'outcome'>): void {
  const { current, version, overruled } = kept;
  sendAhead(tx, {
    name: 'records_keep',
    text: `WITH history AS (
             INSERT INTO record_versions (owner_id, collection, id, seq, write_id, conflict, doc)
             VALUES ($1, $2, $3, $4, $8, $8 IS NOT DISTINCT FROM $9::uuid, coalesce($10::json, $7::json))
           ), overruled AS (
             UPDATE record_versions SET conflict = true
             WHERE owner_id = $1 AND collection = $2 AND id = $3 AND write_id = $9
           )
           INSERT INTO records (owner_id, collection, id, seq, client_id, search, doc)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (owner_id, collection, id) DO UPDATE SET seq = $4, client_id = $5, search = $6, doc = $7`,
    values: [
      current.ownerId,
      collection,
      current.id,
      current.seq,
      clientIdOf(current),
      'displayName' in current ? clientSearchText(current) : null,
      JSON.stringify(current),
      version.writeId,
      overruled,
      version === current ? null : JSON.stringify(version),
    ],
  });
}
