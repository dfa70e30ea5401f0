import { formatDay, type Day } from '../dates';
import { fileNameFor } from '../documents/paper';
import type { ClientBody } from '../records/client';
import type { ReportBody } from '../records/report';
import { OUTLINES } from './outlines';
import type { Snapshot } from './snapshot';

/** An address on the server, never a place on a device: an app's folders move when it is updated. */
export const reportPdfPath = (reportId: string): string => `/api/reports/${reportId}/pdf`;

export const reportTitle = ({ title, outline }: Pick<ReportBody, 'title' | 'outline'>): string =>
  title?.trim() || OUTLINES[outline ?? 'general'].title;

export const reportFileName = (report: ReportBody, { client, day }: Snapshot): string =>
  fileNameFor(
    `${report.status === 'draft' ? 'Draft - ' : ''}${client.displayName} - ${reportTitle(report)} - ${formatDay(day)}`,
    'pdf',
  );

export const recordFileName = ({ displayName }: ClientBody, today: Day, extension: 'pdf' | 'json'): string =>
  fileNameFor(`${displayName} - Client record - ${formatDay(today)}`, extension);
