import type { UseQueryResult } from '@tanstack/react-query';
import { clientSearchText } from '@domain/clients/search';
import { reportTitle } from '@domain/reports/naming';
import { fold } from '@domain/text';
import { useRecords, type Local } from '@/lib/sync';

export type Report = Local<'reports'>;
export type ListedReport = { id: string; report: Report; clientName: string; searchText: string };

/** Reports with their clients' present names, the last changed first. */
export function useReportList(clientId?: string): {
  query: UseQueryResult<unknown>;
  listed?: ListedReport[];
} {
  const reports = useRecords('reports', { clientId });
  const clients = useRecords('clients');
  if (!reports.data || !clients.data) return { query: reports.data ? clients : reports };
  const byId = new Map(clients.data.map((client) => [client.id, client]));
  const listed = reports.data
    .flatMap((report) => {
      const client = byId.get(report.clientId);
      if (!client) return [];
      const searchText = `${clientSearchText(client)} ${fold(reportTitle(report))}`;
      return { id: report.id, report, clientName: client.displayName, searchText };
    })
    .sort((a, b) => Date.parse(b.report.updatedAt) - Date.parse(a.report.updatedAt));
  return { query: reports, listed };
}
