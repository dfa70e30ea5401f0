import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Trial } from '@domain/trials/trial';
import { http } from '@/lib/http';

/** The user's requests about one client, newest first. */
export const useClientTrials = (clientId: string): UseQueryResult<Trial[]> =>
  useQuery({
    queryKey: ['trials', 'client', clientId],
    queryFn: () => http.all<Trial>('/trial-requests', { clientId }),
  });
