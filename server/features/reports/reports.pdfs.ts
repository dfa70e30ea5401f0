import type { Stored } from '@domain/records/collections';
import { reportProblems, type ReportBody } from '@domain/records/report';
import { asIssued } from '@domain/reports/freeze';
import { recordFileName, reportFileName, reportPdfPath } from '@domain/reports/naming';
import { recordPaper } from '@domain/reports/papers/record';
import { gatherPictures, reportPaper } from '@domain/reports/papers/report';
import type { Snapshot } from '@domain/reports/snapshot';
import { asOwner } from '@server/db/database';
import { renderPaper } from '@server/lib/papers';
import { invalid, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import type { UserRow } from '../me/me.tables';
import { lockRecords, readRecords, writeRecord } from '../records/records.queries';
import { printablePicture } from './reports.pictures';
import { keepPdf, liveSnapshot, readCaseFile, readPdf, readReport } from './reports.queries';

// Nothing here renders inside a transaction, so a queue of PDFs holds no database connection.

export type NamedPdf = { name: string; content: Buffer };

async function render(
  services: Services,
  report: ReportBody & { id: string },
  snapshot: Snapshot,
): Promise<Buffer> {
  const pictures = await gatherPictures(snapshot.products, (address) =>
    printablePicture(services.db, address),
  );
  return renderPaper(services, reportPaper(report, snapshot, pictures));
}

/** A draft is made afresh from the live records. An issued report is made once, from its snapshot. */
export async function reportPdf(services: Services, user: UserRow, id: string): Promise<NamedPdf> {
  const { db, now } = services;
  const { report, snapshot, kept } = await asOwner(db, user.id, async (tx) => {
    const stored = await readReport(tx, user.id, id);
    return {
      report: stored,
      snapshot: stored.snapshot ?? (await liveSnapshot(tx, user, stored, now())),
      kept: await readPdf(tx, user.id, id),
    };
  });
  const name = reportFileName(report, snapshot);
  const content = kept ?? (await render(services, report, snapshot));
  if (kept || report.status === 'draft') return { name, content };
  return asOwner(db, user.id, async (tx) => {
    // A report that was deleted meanwhile must not leave a PDF behind.
    await lockRecords(tx, user.id);
    await readReport(tx, user.id, id);
    return { name, content: await keepPdf(tx, user.id, id, content) };
  });
}

function insistOn(writeId: string, report: Stored<'reports'>): void {
  if (report.writeId !== writeId)
    throw new Refusal(
      409,
      'draft_changed',
      'The server holds a different version of this draft. Check it, then export again.',
    );
}

/**
 * Renders first and issues second, so a failed PDF leaves the draft as it was. `seen` is the version and the facts
 * that the author had in front of them; without it the live records are used.
 */
export async function issueReport(
  services: Services,
  user: UserRow,
  id: string,
  seen: { writeId?: string; snapshot?: Snapshot },
): Promise<NamedPdf> {
  const { db, now } = services;
  const ready = await asOwner(db, user.id, async (tx) => {
    const draft = await readReport(tx, user.id, id);
    if (draft.status === 'issued') return undefined;
    insistOn(seen.writeId ?? draft.writeId, draft);
    const snapshot = seen.snapshot ?? (await liveSnapshot(tx, user, draft, now()));
    const issued = asIssued(draft, snapshot);
    const problems = reportProblems(
      issued,
      await readRecords(tx, user.id, 'assessments', { ids: issued.assessmentIds }),
    );
    if (Object.keys(problems).length > 0) throw invalid(problems);
    return { issued, snapshot, writeId: draft.writeId };
  });
  if (!ready) return reportPdf(services, user, id);

  const content = await render(services, { ...ready.issued, id }, ready.snapshot);
  await asOwner(db, user.id, async (tx) => {
    await lockRecords(tx, user.id);
    const current = await readReport(tx, user.id, id);
    if (current.status === 'issued') return;
    insistOn(ready.writeId, current);
    await writeRecord(tx, user.id, 'reports', id, { ...ready.issued, pdfPath: reportPdfPath(id) }, now());
    await keepPdf(tx, user.id, id, content);
  });
  return reportPdf(services, user, id);
}

export async function clientRecordPdf(
  services: Services,
  user: UserRow,
  clientId: string,
): Promise<NamedPdf> {
  const { file, reports } = await asOwner(services.db, user.id, async (tx) => ({
    file: await readCaseFile(tx, user, clientId, services.now()),
    reports: await readRecords(tx, user.id, 'reports', { clientId }),
  }));
  return {
    name: recordFileName(file.client, file.today, 'pdf'),
    content: await renderPaper(services, recordPaper(file, reports)),
  };
}
