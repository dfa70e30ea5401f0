import { eq } from 'drizzle-orm';
import type { ImportReport } from '@domain/admin/imports';
import { inTransaction, type Transaction } from '@server/db/database';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { logChange } from '../../audit/audit.queries';
import { importProgress } from '../admin.tables';
import { lockForWriting, replaceRows } from '../admin.writes';
import { planImport, type Plan } from './plan-import';
import type { Table } from './read-table';
import { loadAll, type Subject } from './subject';

const ROWS_AT_ONCE = 1000;

type Import = {
  subject: Subject;
  table: Table;
  adminId: string;
  /** The fingerprint of the preview. */ agreed?: string;
};

async function save(
  tx: Transaction,
  { db, now }: Services,
  subject: Subject,
  { records, report: { fingerprint } }: Plan,
): Promise<void> {
  const updatedAt = now();
  try {
    for (let saved = 0; saved < records.length; saved += ROWS_AT_ONCE) {
      // Outside the transaction, or nobody would see it until the end.
      if (saved > 0) {
        await db
          .insert(importProgress)
          .values({ fingerprint, saved })
          .onConflictDoUpdate({ target: importProgress.fingerprint, set: { saved } });
      }
      await replaceRows(
        tx,
        subject.table,
        records.slice(saved, saved + ROWS_AT_ONCE).map((record) => ({ ...record, updatedAt })),
      );
    }
  } finally {
    if (records.length > ROWS_AT_ONCE)
      await db.delete(importProgress).where(eq(importProgress.fingerprint, fingerprint));
  }
}

/** Applies every row or none. */
export const applyImport = (
  services: Services,
  { subject, table, adminId, agreed }: Import,
): Promise<ImportReport> =>
  inTransaction(services.db, async (tx) => {
    await lockForWriting(tx, subject.table);
    const plan = await planImport(subject, table, await loadAll(tx, subject));
    const { report } = plan;
    const refused = report.rows.find(({ outcome }) => outcome === 'refused');
    if (refused)
      throw new Refusal(
        422,
        'rows_refused',
        `Nothing was imported. Line ${refused.line}, ${refused.problems[0]}`,
      );
    if (plan.records.length === 0) return report;
    if (agreed && agreed !== report.fingerprint) {
      throw new Refusal(
        409,
        'preview_outdated',
        `Nothing was imported, because the ${subject.name} have changed since the preview. Check the new preview.`,
      );
    }
    await save(tx, services, subject, plan);
    await logChange(tx, {
      adminId,
      action: `Imported ${subject.name}`,
      subject: `${report.added} added, ${report.changed} changed`,
    });
    return report;
  });
