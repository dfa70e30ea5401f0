import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Waiting } from '@domain/admin/overview';
import { http } from '@/lib/http';

export const useWaiting = (): UseQueryResult<Waiting> =>
  useQuery({
    queryKey: ['admin', 'waiting'],
    queryFn: () => http.get('/admin/waiting'),
    refetchInterval: 60_000,
  });

/** One record for an editor. It is never cached, so a form cannot start from an old copy. */
export const useAdminRecord = <T>(url: string): UseQueryResult<T> =>
  useQuery({ queryKey: ['admin', url], queryFn: () => http.get<T>(url), gcTime: 0 });

/** Call after any change. It can show in a table, in the counts and in the rest of the app. */
export function useRefresh(): () => void {
  const queries = useQueryClient();
  return () => void queries.invalidateQueries();
}
