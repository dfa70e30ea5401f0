import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { SHEET_TYPES, type SheetFormat, type SheetSubject } from '@domain/admin/imports';
import type { LogRow, Overview, Waiting } from '@domain/admin/overview';
import type { TablePage } from '@domain/admin/table';
import { sentenceCase } from '@domain/text';
import { shareFile } from '@/lib/documents';
import { http } from '@/lib/http';

const EXPORT_TIMEOUT_MS = 120_000;

const useWatched = <T>(url: string): UseQueryResult<T> =>
  useQuery({ queryKey: ['admin', url], queryFn: () => http.get<T>(url), refetchInterval: 60_000 });

export const useWaiting = (): UseQueryResult<Waiting> => useWatched('/admin/waiting');

export const useOverview = (): UseQueryResult<Overview> => useWatched('/admin/overview');

export const useLatestChanges = (): UseQueryResult<TablePage<LogRow>> => useWatched('/admin/log');

/** One record for an editor. It is never cached, so a form cannot start from an old copy. */
export const useAdminRecord = <T>(url: string): UseQueryResult<T> =>
  useQuery({ queryKey: ['admin', url], queryFn: () => http.get<T>(url), gcTime: 0 });

/** Call after any change. It can show in a table, in the counts and in the rest of the app. */
export function useRefresh(): () => void {
  const queries = useQueryClient();
  return () => void queries.invalidateQueries();
}

export async function downloadSheet(
  subject: SheetSubject,
  content: 'export' | 'template',
  format: SheetFormat,
): Promise<void> {
  const bytes = await http.requestBytes({
    url: `/admin/${subject}/${content}`,
    params: { format },
    timeout: EXPORT_TIMEOUT_MS,
  });
  await shareFile({
    name: `${sentenceCase(subject)} ${content}.${format}`,
    type: SHEET_TYPES[format],
    content: bytes,
  });
}

export const setProductActive = (id: string, active: boolean): Promise<void> =>
  http.patch(`/admin/products/${id}`, { active });

export const setWebinarStatus = (id: string, status: 'live' | 'ended'): Promise<void> =>
  http.put(`/admin/webinars/${id}/status`, { status });
