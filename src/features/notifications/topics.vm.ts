import { useMutation } from '@tanstack/react-query';
import type { Topic } from '@domain/terms';
import { toast } from '@/components/toast';
import { useMe } from '@/lib/me';
import { savePreferences } from '../auth/auth.api';

type Topics = { chosen: Topic[]; choose: (topic: Topic, on: boolean) => void };

/** A switch moves at once and goes back if saving fails. Quick changes are saved in the order they were made. */
export function useTopics(): Topics {
  const saved = useMe().notifyTopics;
  const saving = useMutation({
    scope: { id: 'topics' },
    mutationFn: (notifyTopics: Topic[]) => savePreferences({ notifyTopics }),
    onError: toast.failed,
  });
  const chosen = saving.isPending ? saving.variables : saved;
  return {
    chosen,
    choose(topic, on) {
      const others = chosen.filter((other) => other !== topic);
      saving.mutate(on ? [...others, topic] : others);
    },
  };
}
