import { useQuery, useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from '@/lib/queries';
import type { Notification, Unread } from '@domain/notifications/notification';
import { http } from '@/lib/http';

export const NOTIFICATIONS_KEY = ['notifications'];
export const INBOX_KEY = [...NOTIFICATIONS_KEY, 'inbox'];

/** `InboxWatcher` gives the interval. Everyone else reads what it last heard. */
export const useUnread = (refetchInterval?: number): Unread | undefined =>
  useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unread'],
    queryFn: () => http.get<Unread>('/notifications/unread'),
    refetchInterval,
    refetchOnMount: false,
  }).data;

export const useUnreadCount = (): number => useUnread()?.count ?? 0;

export const useInbox = (unread: boolean): UseInfiniteQueryResult<Notification[]> =>
  usePagedQuery({ queryKey: INBOX_KEY, url: '/notifications', params: { unread } });

type MarkRead = { one: (id: string) => Promise<void>; all: (upTo?: string) => Promise<void> };

export function useMarkRead(): MarkRead {
  const queries = useQueryClient();
  const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  return {
    one: (id) => http.post(`/notifications/${id}/read`).then(refresh),
    all: (upTo) => http.post('/notifications/read', { upTo }).then(refresh),
  };
}

export const savePushToken = (token: string): Promise<void> => http.put('/me/push-token', { token });
