import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { fetchMe } from '@/features/auth/auth.api';
import { isUnreachable } from '@/lib/api-error';
import { useStanding } from '@/lib/session';
import { createAccountSync } from '@/lib/sync/account-sync';
import { EngineContext } from '@/lib/sync/hooks';

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && isUnreachable(error) },
      // A write that needs the server fails at once when offline, instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });

/** Everything held for one account. It is keyed by the account's id, so none of it reaches the next one. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const accountId = useStanding((standing) => standing.user?.id ?? '');
  const [queryClient] = useState(createQueryClient);
  const [{ engine, start }] = useState(() => createAccountSync(accountId, queryClient));
  // A change of role or dealer status reaches an open app without a new sign-in.
  useQuery(
    { queryKey: ['me'], queryFn: fetchMe, refetchInterval: 30_000, notifyOnChangeProps: [] },
    queryClient,
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => start(), [start]);
  return (
    <QueryClientProvider client={queryClient}>
      <EngineContext value={engine}>{children}</EngineContext>
    </QueryClientProvider>
  );
}
