import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Paged } from '@domain/schema';
import { http } from './http';

/** The part of a query result that the loading and error views need. */
export type Query<T> = Pick<UseQueryResult<T>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };

/** Has data once every query in `queries` has, and until then the state of the first that has none. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: Query<Data[Key]>;
}): Query<Data> {
  const entries = Object.entries<Query<unknown>>(queries);
  const pending = entries.find(([, query]) => query.data === undefined)?.[1];
  return {
    data: pending
      ? undefined
      : (Object.fromEntries(entries.map(([key, query]) => [key, query.data])) as Data),
    error: pending?.error ?? null,
    fetchStatus: pending?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}

type PagedQueryOptions = { queryKey: QueryKey; url: string; params: object; refetchInterval?: number };

/** A list route that is fetched a page at a time. `data` holds the items of every page so far. */
export const usePagedQuery = <T>({
  queryKey,
  url,
  params,
  refetchInterval,
}: PagedQueryOptions): UseInfiniteQueryResult<T[]> =>
  useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam: after }) => http.get<Paged<T>>(url, { ...params, after }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval,
  });
