import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unread } from '@domain/notifications/notification';
import { toast } from '@/components/toast';
import { refetchMe } from '@/features/auth/auth.api';
import { useCovered } from '@/lib/covered';
import { INBOX_KEY, useUnread } from '../notifications.api';
import { usePushGateway } from '../push.vm';

// Asking needs no connection to one particular server process, and passes through any proxy.
const ASK_EVERY_MS = 4000;

/** Mounted once for a signed-in user. It keeps the bell and the inbox current while the app is in front. */
export function InboxWatcher(): null {
  const { t } = useTranslation('notifications');
  const queries = useQueryClient();
  const covered = useCovered();
  const unread = useUnread(ASK_EVERY_MS);
  const heard = useRef<Unread>(undefined);
  usePushGateway();

  const onChange = useEffectEvent((before: Unread, { count, newest }: Unread) => {
    void queries.invalidateQueries({ queryKey: INBOX_KEY });
    // The notification may report a change of dealer status.
    void refetchMe(queries);
    if (newest && count > before.count && !covered) toast.note(t('arrived', { title: newest.title }));
  });

  useEffect(() => {
    if (heard.current && unread) onChange(heard.current, unread);
    heard.current = unread;
  }, [unread]);
  return null;
}
