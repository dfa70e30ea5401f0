import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { reportPdfs } from './reports.tables';

export async function eraseReportPdfs(tx: Queryable, ownerId: string, reportIds: string[]): Promise<void> {
  if (reportIds.length === 0) return;
  await tx
    .delete(reportPdfs)
    .where(and(eq(reportPdfs.ownerId, ownerId), inArray(reportPdfs.reportId, reportIds)));
}
