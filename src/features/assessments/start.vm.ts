import { useState } from 'react';
import type { Tool } from '@domain/assessments/instrument';
import { useAppNavigation } from '@/lib/routes';

/** What has been chosen so far. */
export type Start = { tool?: Tool; templateId?: string; clientId?: string; quick?: boolean };

export function nextQuestion({
  tool,
  templateId,
  clientId,
  quick,
}: Start): 'tool' | 'template' | 'client' | undefined {
  if (!tool) return 'tool';
  if (tool === 'custom' && !templateId) return 'template';
  return clientId || quick ? undefined : 'client';
}

export type Starting = { start?: Start; choose: (more: Start) => void; cancel: () => void };

/** Gathers a tool, a template and a client, as far as each is needed, and then opens the form. */
export function useStart(initial?: Start, onOver?: () => void): Starting {
  const navigation = useAppNavigation();
  const [start, setStart] = useState(initial);

  function cancel(): void {
    setStart(undefined);
    onOver?.();
  }

  function choose(more: Start): void {
    const chosen = { ...start, ...more };
    const { tool, templateId, clientId } = chosen;
    if (!tool || nextQuestion(chosen)) return setStart(chosen);
    cancel();
    navigation.navigate('Assess', { tool, ...(clientId && { clientId }), ...(templateId && { templateId }) });
  }

  return { start, choose, cancel };
}
