import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Topic } from '@domain/terms';
import { useHandIns } from '@/lib/hand-ins';
import { useMe } from '@/lib/me';
import type { PushGateway } from '@/lib/push-gateway';
import { NOTIFICATIONS_KEY, savePushToken } from './notifications.api';

async function enrol(push: PushGateway, topics: Topic[]): Promise<string | null> {
  // Registering asks for permission, which someone who wants no topic should be spared.
  const token = topics.length > 0 ? await push.register() : null;
  await push.setTopics(topics);
  if (token) await savePushToken(token);
  return token;
}

/** Keeps the gateway, if there is one, in step with the account. The inbox works whatever becomes of this. */
export function usePushGateway(): void {
  const { push } = useHandIns();
  const { notifyTopics } = useMe();
  const queries = useQueryClient();

  // As a query it waits for a connection and is tried again after a failure.
  useQuery({
    queryKey: ['push', notifyTopics],
    queryFn: () => (push ? enrol(push, notifyTopics) : null),
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => {
    if (!push) return undefined;
    const stopListening = push.onReceive(
      () => void queries.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
    );
    return () => {
      stopListening();
      // Signing out goes ahead even if the gateway cannot be told: the server drops the token with the session.
      push.setTopics([]).catch(() => undefined);
    };
  }, [push, queries]);
}
