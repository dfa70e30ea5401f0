import { STARTER_TEMPLATES } from '@domain/assessments/starters';
import type { Template } from '@domain/assessments/template';
import { compareNames } from '@domain/text';
import { useRecords } from '@/lib/sync';

export type ListedTemplate = Template & { id: string };

const STARTERS = [...STARTER_TEMPLATES].map(([id, template]) => ({ ...template, id }));

/** The user's own by title, and then the starters. */
export function useTemplates(): ListedTemplate[] {
  const { data: own = [] } = useRecords('templates');
  return [...[...own].sort((a, b) => compareNames(a.title, b.title)), ...STARTERS];
}
