import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda } from '@domain/clients/agenda';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';

export const AGENDA_GROUPS = ['due', 'drafts', 'later'] as const;

/** The size of each agenda group, for use inside a `Hero`. */
export function AgendaTotals({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Row align="flex-start">
      {AGENDA_GROUPS.map((group) => (
        <Column key={group} fill gap="none">
          <Text variant="page" color={colors.white}>
            {agenda[group].length}
          </Text>
          <Text variant="caption" strong color={colors.white}>
            {t(`agenda.${group}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
