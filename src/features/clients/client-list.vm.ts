import type { UseQueryResult } from '@tanstack/react-query';
import { clientSearchText } from '@domain/clients/search';
import { compareNames, matcher } from '@domain/text';
import type { ClientView } from '@/lib/routes/clients';
import { useLastAssessed, useRecords, type Local } from '@/lib/sync';

export type Client = Local<'clients'>;

type Searchable = { client: Client; text: string };

/** Sorting and folding happen when the records change, so a keystroke only has to filter. */
function prepared(clients: Client[] = [], lastAssessed: Record<string, string> | undefined): Searchable[] {
  // A client who has never been assessed counts from when they were added, so a new referral is near the top.
  const recency = (client: Client): number =>
    lastAssessed ? Date.parse(lastAssessed[client.id] ?? client.createdAt) : 0;
  return clients
    .map((client) => ({ client, text: clientSearchText(client), at: recency(client) }))
    .sort((a, b) => b.at - a.at || compareNames(a.client.displayName, b.client.displayName));
}

function useSearchable(view: ClientView): { query: UseQueryResult<Client[]>; all?: Searchable[] } {
  const query = useRecords('clients');
  const lastAssessed = useLastAssessed();
  const all = prepared(query.data, view === 'assessed' ? lastAssessed.data : undefined);
  return { query, all: query.data && !lastAssessed.isPending ? all : undefined };
}

/** A search looks through archived clients as well. */
export function useClientList(
  search: string,
  view: ClientView,
): { query: UseQueryResult<Client[]>; shown?: Client[] } {
  const { query, all } = useSearchable(view);
  const matches = matcher(search);
  const shown = all
    ?.filter(({ client, text }) =>
      search.trim() ? matches(text) : client.archived === (view === 'archived'),
    )
    .map(({ client }) => client);
  return { query, shown };
}
