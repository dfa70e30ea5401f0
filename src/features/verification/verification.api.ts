import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Decision } from '@domain/catalogue/verification';
import type { Dealer } from '@domain/dealers/dealer';
import { useRefresh } from '@/features/admin/admin.api';
import { http } from '@/lib/http';

export const useDirectory = (): UseQueryResult<Dealer[]> =>
  useQuery({ queryKey: ['admin', 'directory'], queryFn: () => http.all<Dealer>('/dealers') });

export function useDecide(userId: string): (decision: Decision) => Promise<unknown> {
  const refresh = useRefresh();
  // A refusal can mean that the row has changed, so the table is read again either way.
  return (decision) => http.put(`/admin/dealer-requests/${userId}`, decision).finally(refresh);
}
