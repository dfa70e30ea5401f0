import type { Paper } from '@domain/documents/paper';
import type { ReportBody } from '@domain/records/report';
import { reportFileName } from '@domain/reports/naming';
import type { Snapshot } from '@domain/reports/snapshot';
import { loadTypesetter } from '@/lib/documents/load-typesetter';
import type { FilePlace } from '@/lib/documents/types';
import type { Report } from './report-list.vm';

export async function paperOf(report: ReportBody & { id: string }, snapshot: Snapshot): Promise<Paper> {
  const { reportPaper, gatherPictures, pictureAddress } = await loadTypesetter();
  return reportPaper(report, snapshot, await gatherPictures(snapshot.products, pictureAddress));
}

/** It names the version, since another device may have issued the same draft first. */
export const placeOf = (report: Report, snapshot: Snapshot): FilePlace => ({
  name: reportFileName(report, snapshot),
  about: [report.clientId, report.id, report.writeId],
});
