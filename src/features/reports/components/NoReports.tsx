import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/state/EmptyView';

export function NoReports({ onStart }: { onStart: () => unknown }): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <EmptyView
      icon="file-document-outline"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{ label: t('empty.action'), icon: 'plus', onPress: onStart }}
    />
  );
}
