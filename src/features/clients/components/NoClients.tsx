import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/state/EmptyView';
import { useAppNavigation } from '@/lib/routes';

export function NoClients({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();

  function add(): void {
    onLeave?.();
    navigation.navigate('NewClient');
  }
  return (
    <EmptyView
      icon="account-multiple-outline"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{ label: t('addClient'), icon: 'plus', onPress: add }}
    />
  );
}
