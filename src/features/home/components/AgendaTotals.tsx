import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda } from '@domain/clients/agenda';
import { HeroFigures } from '@/ui-kit/HeroFigures';

export const AGENDA_GROUPS = ['due', 'drafts', 'later'] as const;

/** The size of each agenda group, for use inside a `Hero`. */
export function AgendaTotals({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('home');
  const figures = AGENDA_GROUPS.map((group) => ({
    label: t(`agenda.${group}`),
    value: agenda[group].length,
  }));
  return <HeroFigures figures={figures} />;
}
