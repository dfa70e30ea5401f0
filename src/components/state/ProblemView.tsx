import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { useAppNavigation } from '@/lib/routes';
import { EmptyView } from './EmptyView';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="caution"
      title={t('problem.title')}
      body={errorText(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function OfflineView(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView icon="cloud-off-outline" title={t('problem.offlineTitle')} body={t('problem.offlineBody')} />
  );
}

export function MissingView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyView
      icon="map-marker-question-outline"
      title={t('problem.missingTitle')}
      body={t('problem.missingBody')}
      action={{ label: t('problem.goHome'), onPress: () => navigation.replace('Home') }}
    />
  );
}
