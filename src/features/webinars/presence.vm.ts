import { useQueryClient } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import { useCpdRefresh } from '@/features/cpd/cpd.api';
import { BEAT_MS } from '@domain/learning/attendance';
import type { Webinar } from '@domain/learning/webinar';
import { isUnreachable } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { useWebinarActions } from './webinars.api';

/** Tells the server that this device is in the room, from mounting to unmounting. */
export function usePresence({ id, certificateId }: Webinar): void {
  const queries = useQueryClient();
  const actions = useWebinarActions(id);
  const refreshCpd = useCpdRefresh();
  // A sleeping phone suspends the app, which would stop the attendance count.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const beat = useEffectEvent((visitId: string) => {
    actions.beat(visitId).then(
      (after) => after.certificateId !== certificateId && refreshCpd(),
      (error) => {
        // The server bridges a few lost beats. A refusal means that the webinar has ended.
        if (!isUnreachable(error)) void queries.invalidateQueries({ queryKey: ['webinars'] });
      },
    );
  });

  useEffect(() => {
    const visitId = newId();
    beat(visitId);
    const timer = setInterval(() => beat(visitId), BEAT_MS);
    return () => {
      clearInterval(timer);
      beat(visitId);
    };
  }, []);
}
