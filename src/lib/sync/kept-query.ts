import {
  hashKey,
  onlineManager,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError } from '../api-error';
import { unreachable } from '../http-client';
import { useEngine } from './hooks';

type KeptOptions<T, Shown> = Omit<UseQueryOptions<T, Error, Shown>, 'queryFn'> & { queryFn(): Promise<T> };

const noteName = (queryKey: QueryKey): string => `query ${hashKey(queryKey)}`;

const isWithdrawn = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'not_found' || error.code === 'forbidden');

// The kept copy is a convenience, so failing to read or write it never fails the query.
const ignore = (): undefined => undefined;

/** An ordinary query whose last answer is kept, sealed, to show at once and when the server cannot be reached. */
export function useKeptQuery<T, Shown = T>({
  queryFn,
  ...options
}: KeptOptions<T, Shown>): UseQueryResult<Shown> {
  const { cache } = useEngine().device;
  return useQuery({
    networkMode: 'always',
    refetchOnReconnect: 'always',
    ...options,
    async queryFn({ client, queryKey }) {
      const name = noteName(queryKey);
      const shown = client.getQueryData<T>(queryKey);
      const kept = shown ?? (await cache.note<T>(name).catch(ignore));
      if (shown === undefined) client.setQueryData(queryKey, kept, { updatedAt: 1 });
      try {
        if (!onlineManager.isOnline()) throw unreachable();
        const answer = await queryFn();
        await cache.setNote(name, answer).catch(ignore);
        return answer;
      } catch (error) {
        if (isWithdrawn(error)) await cache.dropNote(name).catch(ignore);
        if (kept === undefined || isWithdrawn(error)) throw error;
        return client.getQueryData<T>(queryKey) ?? kept;
      }
    },
  });
}

/** Forgets the answer to exactly this key, in memory and on the device. */
export function useDropKept(): (queryKey: QueryKey) => Promise<void> {
  const { cache } = useEngine().device;
  const queryClient = useQueryClient();
  return async (queryKey) => {
    await cache.dropNote(noteName(queryKey)).catch(ignore);
    await queryClient.resetQueries({ queryKey, exact: true });
  };
}
