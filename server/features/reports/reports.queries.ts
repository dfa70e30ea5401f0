import { and, eq } from 'drizzle-orm';
import { dayInRegion } from '@domain/cpd/local-day';
import type { Stored } from '@domain/records/collections';
import { takeSnapshot, type CaseFile } from '@domain/reports/freeze';
import type { Snapshot } from '@domain/reports/snapshot';
import type { Queryable } from '@server/db/database';
import { found } from '@server/lib/refusal';
import { unpricedProducts } from '../catalogue/catalogue.queries';
import type { UserRow } from '../me/me.tables';
import { readRecord, readRecords } from '../records/records.queries';
import { listTrials } from '../trials/trials.queries';
import { readWording } from '../wording/wording.queries';
import { reportPdfs } from './reports.tables';

const MOST_TRIALS = 1000;

export async function readCaseFile(
  tx: Queryable,
  user: UserRow,
  clientId: string,
  now: Date,
): Promise<CaseFile> {
  return {
    author: user,
    client: found(await readRecord(tx, user.id, 'clients', clientId), 'client'),
    measurements: await readRecords(tx, user.id, 'measurements', { clientId }),
    assessments: await readRecords(tx, user.id, 'assessments', { clientId }),
    trials: await listTrials(tx, user, { clientId }, MOST_TRIALS),
    wording: await readWording(tx),
    today: dayInRegion(now, user.region),
    localDay: (instant) => dayInRegion(new Date(instant), user.region),
  };
}

export const readReport = async (tx: Queryable, ownerId: string, id: string): Promise<Stored<'reports'>> =>
  found(await readRecord(tx, ownerId, 'reports', id), 'report');

export const liveSnapshot = async (
  tx: Queryable,
  user: UserRow,
  draft: Stored<'reports'>,
  now: Date,
): Promise<Snapshot> =>
  takeSnapshot(
    draft,
    await readCaseFile(tx, user, draft.clientId, now),
    await unpricedProducts(tx, draft.productIds),
  );

export async function readPdf(tx: Queryable, ownerId: string, reportId: string): Promise<Buffer | undefined> {
  const [kept] = await tx
    .select({ content: reportPdfs.content })
    .from(reportPdfs)
    .where(and(eq(reportPdfs.ownerId, ownerId), eq(reportPdfs.reportId, reportId)));
  return kept?.content;
}

/** The first PDF to be kept stands, and is the one given back. The caller holds the owner's lock. */
export async function keepPdf(
  tx: Queryable,
  ownerId: string,
  reportId: string,
  content: Buffer,
): Promise<Buffer> {
  const first = await readPdf(tx, ownerId, reportId);
  if (!first) await tx.insert(reportPdfs).values({ ownerId, reportId, content });
  return first ?? content;
}
