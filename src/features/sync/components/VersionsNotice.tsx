import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@domain/records/collections';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/lib/routes';
import type { Local } from '@/lib/sync';

type Props = { collection: Collection; record: Pick<Local, 'id' | 'conflict' | 'held'> };

/** Says so on a record's own screen when the server has refused it, or holds another version of it. */
export function VersionsNotice({ collection, record }: Props): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'versions' });
  const navigation = useAppNavigation();
  const view = (name: string, onPress: () => void): ReactNode => (
    <Button compact variant="onHero" label={t('view')} name={name} onPress={onPress} />
  );
  if (record.held)
    return (
      <Notice
        tone="high"
        icon="alert-circle-outline"
        title={t('held')}
        text={t('heldWhy')}
        action={view(t('heldName'), () => navigation.navigate('Sync'))}
      />
    );
  return (
    record.conflict && (
      <Notice
        tone="caution"
        icon="history"
        title={t('exists')}
        text={t('why')}
        action={view(t('viewName'), () =>
          navigation.navigate('Versions', { collection, recordId: record.id }),
        )}
      />
    )
  );
}
