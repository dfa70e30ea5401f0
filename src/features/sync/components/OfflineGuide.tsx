import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@domain/terms';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';

const TOPICS = {
  records: 'account-multiple-outline',
  reports: 'file-document-outline',
  catalogue: 'wheelchair-accessibility',
  sealed: 'lock-outline',
} as const;

export function OfflineGuide(): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'offline' });
  return (
    <Card title={t('title')}>
      <Rows>
        {keysOf(TOPICS).map((topic) => (
          <ListRow
            key={topic}
            leading={<IconTile icon={TOPICS[topic]} />}
            title={t(topic)}
            subtitle={t(`${topic}Body`)}
          />
        ))}
      </Rows>
    </Card>
  );
}
