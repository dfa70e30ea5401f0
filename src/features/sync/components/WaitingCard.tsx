import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Rows } from '@/components/ListRow';
import { EmptyView } from '@/components/state/EmptyView';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/lib/sync';
import { EntrySummary } from './EntrySummary';

export function WaitingCard(): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'waiting' });
  const { waiting, latestWaiting } = useSyncStatus();
  if (waiting === 0)
    return (
      <Card>
        <EmptyView icon="cloud-check-outline" title={t('none')} body={t('noneBody')} />
      </Card>
    );
  return (
    <Card title={t('title')}>
      <Rows>
        {latestWaiting.map((entry) => (
          <EntrySummary key={entry.key} entry={entry} />
        ))}
      </Rows>
      {waiting > latestWaiting.length && (
        <Text quiet>{t('more', { count: waiting - latestWaiting.length })}</Text>
      )}
    </Card>
  );
}
