import {
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedQuery } from '@/lib/queries';
import type { Trial, TrialAnswer, TrialFilter, TrialRequest } from '@domain/trials/trial';
import { http } from '@/lib/http';

/** The other party's changes arrive while the screen stays open. */
const refetchInterval = 15_000;

const urlOf = (id: string): string => `/trial-requests/${encodeURIComponent(id)}`;

/** The user's requests about one client, newest first. */
export const useClientTrials = (clientId: string): UseQueryResult<Trial[]> =>
  useQuery({
    queryKey: ['trials', 'client', clientId],
    queryFn: () => http.all<Trial>('/trial-requests', { clientId }),
  });

export const useTrials = (filter: TrialFilter): UseInfiniteQueryResult<Trial[]> =>
  usePagedQuery({ queryKey: ['trials', 'list'], url: '/trial-requests', params: filter, refetchInterval });

export const useTrial = (id: string): UseQueryResult<Trial> =>
  useQuery({ queryKey: ['trials', id], queryFn: () => http.get<Trial>(urlOf(id)), refetchInterval });

type TrialWriter = {
  send: (id: string, request: TrialRequest) => Promise<void>;
  answer: (id: string, answer: TrialAnswer) => Promise<void>;
  withdraw: (id: string) => Promise<void>;
};

export function useTrialWriter(): TrialWriter {
  const queries = useQueryClient();
  // A refusal often means that the other party got there first, so it refreshes the screen too.
  const shown = (write: Promise<Trial>): Promise<void> =>
    write
      .then((trial) => void queries.setQueryData(['trials', trial.id], trial))
      .finally(() => void queries.invalidateQueries({ queryKey: ['trials'] }));
  return {
    send: (id, request) => shown(http.put(urlOf(id), request)),
    answer: (id, answer) => shown(http.patch(urlOf(id), answer)),
    withdraw: (id) => shown(http.post(`${urlOf(id)}/withdrawal`)),
  };
}
