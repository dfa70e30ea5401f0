import { and, eq } from 'drizzle-orm';
import { COLLECTIONS, type Collection } from '@domain/records/collections';
import { asOwner, type Database } from '@server/db/database';
import { versionsWhere, readRecords, recordsWhere } from '@server/features/records/records.queries';
import type { Services } from '@server/lib/services';
import { badgesOf, certificatesOf } from '../cpd/cpd.queries';
import { enrolments } from '../learning/learning.tables';
import { toUser } from '../me/me.queries';
import type { UserRow } from '../me/me.tables';
import { notifications } from '../notifications/notifications.tables';
import { records, recordVersions } from '../records/records.tables';
import { reportPdfs } from '../reports/reports.tables';
import { trialRequests } from '../trials/trials.tables';
import { attendances } from '../webinars/webinars.tables';
import { devicesOf } from './account.devices';

const BATCH = 250;

type Batches = AsyncIterable<object[]> | object[][];

async function* recordsWithHistory(
  db: Database,
  ownerId: string,
  collection: Collection,
): AsyncGenerator<object[]> {
  const all = await asOwner(db, ownerId, (tx) =>
    tx
      .select({ id: records.id })
      .from(records)
      .where(recordsWhere(ownerId, collection, {})),
  );
  for (let from = 0; from < all.length; from += BATCH) {
    const ids = all.slice(from, from + BATCH).map(({ id }) => id);
    yield await asOwner(db, ownerId, async (tx) => {
      const history = await tx
        .select()
        .from(recordVersions)
        .where(versionsWhere(ownerId, collection, ids))
        .orderBy(recordVersions.seq);
      return (await readRecords(tx, ownerId, collection, { ids })).map((record) => ({
        ...record,
        otherVersions: history
          .filter(({ id, writeId }) => id === record.id && writeId !== record.writeId)
          .map(({ doc }) => doc),
      }));
    });
  }
}

async function* storedPdfs(db: Database, ownerId: string): AsyncGenerator<object[]> {
  const owned = eq(reportPdfs.ownerId, ownerId);
  const all = await asOwner(db, ownerId, (tx) =>
    tx.select({ id: reportPdfs.reportId }).from(reportPdfs).where(owned),
  );
  for (const { id } of all) {
    const rows = await asOwner(db, ownerId, (tx) =>
      tx
        .select()
        .from(reportPdfs)
        .where(and(owned, eq(reportPdfs.reportId, id))),
    );
    yield rows.map(({ reportId, content }) => ({ reportId, base64: content.toString('base64') }));
  }
}

async function* member(name: string, batches: Batches): AsyncGenerator<string> {
  let comma = '';
  yield `,\n"${name}": [`;
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield comma + batch.map((item) => `\n${JSON.stringify(item)}`).join(',');
    comma = ',';
  }
  yield '\n]';
}

/**
 * Everything held about a user, as one JSON document in pieces. A caseload is read a batch at a time, so a slow
 * download holds neither much memory nor a database connection.
 */
export async function* exportAccount(
  { db, now }: Services,
  user: UserRow,
  sessionId: string,
): AsyncGenerator<string> {
  yield `{\n"format": 1,\n"exportedAt": ${JSON.stringify(now())},\n"user": ${JSON.stringify(toUser(user))}`;
  for (const collection of COLLECTIONS)
    yield* member(collection, recordsWithHistory(db, user.id, collection));
  yield* member('certificates', [await certificatesOf(db, user.id)]);
  yield* member('badges', [await asOwner(db, user.id, (tx) => badgesOf(tx, user))]);
  for (const [name, table] of Object.entries({ enrolments, attendances, trialRequests, notifications })) {
    yield* member(name, [await db.select().from(table).where(eq(table.userId, user.id))]);
  }
  yield* member('devices', [await devicesOf(db, user.id, sessionId)]);
  yield* member('reportPdfs', storedPdfs(db, user.id));
  yield '\n}\n';
}
