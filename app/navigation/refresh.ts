import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useRecordWriter } from '@/lib/sync';

/** Syncs the records and refetches the server data of the mounted screens. */
export function useScreenRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const { syncNow } = useRecordWriter();
  return async () =>
    onlineManager.isOnline() &&
    Promise.all([
      syncNow(),
      queryClient.refetchQueries({ type: 'active', predicate: ({ queryKey }) => queryKey[0] !== 'records' }),
    ]);
}
