import { and, desc, eq, lt } from 'drizzle-orm';
import type { Collection, Ref, Stored } from '@domain/records/collections';
import type { Paged } from '@domain/schema';
import { searchWords } from '@domain/text';
import { asOwner, queryAsOwner, type Database } from '@server/db/database';
import { pageOf } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import { readRecord, versionsWhere } from './records.queries';
import { takeSeq } from './records.store';
import { recordVersions } from './records.tables';

// Records are stored as the JSON that is sent, so lists are joined as text without being parsed.

const LIST_PAGE = 100;
const VERSIONS_PAGE = 50;
const CHANGES_PAGE = 500;
const CHANGES_BYTES = 1_000_000;

const pageJson = (items: string[], rest: object): string =>
  `{"items":[${items.join(',')}],${JSON.stringify(rest).slice(1)}`;

export type ListFilter = { clientId?: string; q?: string; after?: string };

export async function listJson(
  db: Database,
  ownerId: string,
  collection: Collection,
  { clientId, q = '', after }: ListFilter,
): Promise<string> {
  // Folding leaves only letters and digits, so no word holds a wildcard.
  const patterns = searchWords(q).map((word) => `%${word}%`);
  const tests = [
    { name: 'client', value: clientId, text: 'client_id = $' },
    { name: 'search', value: patterns.length > 0 && patterns, text: 'search LIKE ALL ($)' },
    { name: 'after', value: after, text: 'id > $' },
  ].filter(({ value }) => value);
  const rows = await queryAsOwner<{ id: string; doc: string }>(db, ownerId, {
    name: `records_list_${tests.map(({ name }) => name).join('_')}`,
    text: `SELECT id, doc::text FROM records WHERE owner_id = $1 AND collection = $2 AND NOT deleted
           ${tests.map(({ text }, at) => `AND ${text.replace('$', () => `$${at + 3}`)}`).join(' ')}
           ORDER BY id LIMIT ${LIST_PAGE + 1}`,
    values: [ownerId, collection, ...tests.map(({ value }) => value)],
  });
  const { items, next } = pageOf(rows, LIST_PAGE, (last) => last.id);
  return pageJson(
    items.map(({ doc }) => doc),
    { next },
  );
}

type ChangeRow = { epoch: string; latest: number; seq: string | null; collection: string; doc: string };

/** Everything after a cursor, across collections and from one snapshot, up to a page of rows or bytes. */
export async function changesJson(
  db: Database,
  ownerId: string,
  after: number,
): Promise<{ json: string; epoch: string }> {
  const rows = await queryAsOwner<ChangeRow & { fetched: number }>(db, ownerId, {
    name: 'records_changes',
    text: `WITH page AS (
             SELECT seq, collection, doc::text FROM records
             WHERE owner_id = $1 AND seq > $2 ORDER BY seq LIMIT ${CHANGES_PAGE + 1}
           ), sized AS (
             SELECT *, sum(octet_length(doc) + 30) OVER (ORDER BY seq) AS bytes, count(*) OVER () AS fetched
             FROM page
           )
           SELECT epoch, counter.seq::float8 AS latest, sized.seq, collection, doc, fetched::int
           FROM record_counters AS counter LEFT JOIN sized ON bytes < ${CHANGES_BYTES}
           WHERE owner_id = $1 ORDER BY sized.seq LIMIT ${CHANGES_PAGE}`,
    values: [ownerId, after],
  });
  const last = rows.at(-1);
  // An account that has never written gets its counter, and with it its epoch, on the first pull.
  const { epoch } = last ?? (await asOwner(db, ownerId, (tx) => takeSeq(tx, ownerId, 0)));
  const items = rows.flatMap(({ seq, collection, doc }) =>
    seq ? `{"collection":"${collection}",${doc.slice(1)}` : [],
  );
  const next = last && last.fetched > items.length ? last.seq : null;
  return { json: pageJson(items, { next, latest: last?.latest ?? 0 }), epoch };
}

/** Newest first. On a version, `conflict` means that it lost or was overwritten unseen. */
export const listVersions = (
  db: Database,
  ownerId: string,
  { collection, id }: Ref,
  { after, conflict }: { after?: number; conflict?: boolean },
): Promise<Paged<Stored>> =>
  asOwner(db, ownerId, async (tx) => {
    found(await readRecord(tx, ownerId, collection, id), 'record');
    const rows = await tx
      .select()
      .from(recordVersions)
      .where(
        and(
          versionsWhere(ownerId, collection, [id]),
          after ? lt(recordVersions.seq, after) : undefined,
          conflict === undefined ? undefined : eq(recordVersions.conflict, conflict),
        ),
      )
      .orderBy(desc(recordVersions.seq))
      .limit(VERSIONS_PAGE + 1);
    const versions = rows.map((row) => ({ ...row.doc, conflict: row.conflict }));
    return pageOf(versions, VERSIONS_PAGE, (last) => String(last.seq));
  });
