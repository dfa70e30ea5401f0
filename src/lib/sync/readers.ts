import type { Query, QueryClient } from '@tanstack/react-query';
import type { Collection } from '@domain/records/collections';
import type { Scope, Touch } from './ports';

type ReaderKey = readonly ['records', Collection, Scope, string];

/** `shape` keeps apart readers that look at the same records but give different answers. */
export const readerKey = (collection: Collection, scope: Scope, shape: string): ReaderKey => [
  'records',
  collection,
  scope,
  shape,
];

function isTouched({ queryKey }: Query, touched: Touch[]): boolean {
  const [, collection, { id, clientId }] = queryKey as ReaderKey;
  return touched.some((touch) => {
    // A client's arrival or deletion shows or hides everything about them.
    if (touch.collection !== collection)
      return touch.collection === 'clients' && (clientId ?? touch.id) === touch.id;
    return id ? id === touch.id : !clientId || (touch.clientId ?? clientId) === clientId;
  });
}

/** Has the readers of these records, and no others, look again. */
export async function refreshReaders(queryClient: QueryClient, touched: Touch[]): Promise<void> {
  const isShowing = (query: Query): boolean => query.isActive() && query.state.data !== undefined;
  const readers = (showing: boolean) => ({
    queryKey: ['records'],
    predicate: (query: Query) => isShowing(query) === showing && isTouched(query, touched),
  });
  // A form opened later must not start from an old answer, so answers that nobody is showing are dropped.
  void queryClient.resetQueries(readers(false));
  await queryClient.refetchQueries(readers(true));
}
