import type { ReactNode } from 'react';
import { ApiError } from '@/lib/api-error';
import { useOnline } from '@/lib/network';
import type { Query } from '@/lib/queries';
import { ErrorView, MissingView, OfflineView } from './ProblemView';
import { Skeleton } from './Skeleton';

/** What stands in for a query that has no data: loading, offline, gone or failed. */
export function Awaiting({ query, rows }: { query: Query<unknown>; rows?: number }): ReactNode {
  const online = useOnline();
  const { data, error, fetchStatus } = query;
  if (data === null || (error instanceof ApiError && error.code === 'not_found')) return <MissingView />;
  if (!online && (fetchStatus === 'paused' || error instanceof ApiError)) return <OfflineView />;
  return error ? <ErrorView error={error} onRetry={() => query.refetch()} /> : <Skeleton rows={rows} />;
}

type Props<T> = { query: Query<T>; rows?: number; children: (data: NonNullable<T>) => ReactNode };

export function Loaded<T>({ query, rows, children }: Props<T>): ReactNode {
  return query.data == null ? <Awaiting query={query} rows={rows} /> : children(query.data);
}
