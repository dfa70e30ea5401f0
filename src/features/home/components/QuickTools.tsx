import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { useAppNavigation } from '@/lib/routes';
import { toolIcon } from '../../assessments/tool-icon';

export function QuickTools(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <Card title={t('quickTools')}>
      <Rows>
        {Object.values(INSTRUMENTS).map(({ type, name, purpose }) => (
          <ListRow
            key={type}
            leading={<IconTile icon={toolIcon(type)} tone="brand" />}
            title={name}
            subtitle={purpose}
            onPress={() => navigation.navigate('Assess', { tool: type })}
          />
        ))}
      </Rows>
    </Card>
  );
}
