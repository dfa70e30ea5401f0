import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components/toast';
import type { Decision } from '@domain/catalogue/verification';
import type { Dealer } from '@domain/dealers/dealer';
import { useRefresh } from '@/features/admin/admin.api';
import { http } from '@/lib/http';

export const useDirectory = (): UseQueryResult<Dealer[]> =>
  useQuery({ queryKey: ['admin', 'directory'], queryFn: () => http.all<Dealer>('/dealers') });

export function useDecide(): (userId: string, decision: Decision, successMessage: string) => Promise<void> {
  const refresh = useRefresh();
  return async (userId, decision, successMessage) => {
    // An error can mean that the row has changed, so the table is refetched either way.
    await http.put(`/admin/dealer-requests/${userId}`, decision).finally(refresh);
    toast.done(successMessage);
  };
}
