import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { Rows } from '@/components/ListRow';
import { useAction } from '@/components/use-action';
import { useSignOut } from '@/features/auth/sign-out.vm';
import { LockSetting } from '@/features/lock/components/LockSetting';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { useDataExport } from '../my-data.vm';
import { SettingRow } from './SettingRow';

export function SecurityGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useAppNavigation();
  return (
    <Card title={t('groups.security')}>
      <Rows>
        <LockSetting />
        <SettingRow
          icon="key-outline"
          title={t('password.title')}
          subtitle={t('password.detail')}
          onPress={() => navigate('ChangePassword')}
        />
        <SettingRow
          icon="devices"
          title={t('devices.title')}
          subtitle={t('devices.detail')}
          onPress={() => navigate('Devices')}
        />
      </Rows>
    </Card>
  );
}

export function DataGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useAppNavigation();
  const download = useAction(useDataExport());
  return (
    <Card title={t('groups.data')}>
      <Rows>
        <SettingRow
          icon="cloud-sync-outline"
          title={t('sync.title')}
          subtitle={t('sync.detail')}
          onPress={() => navigate('Sync')}
        />
        <SettingRow
          icon="tray-arrow-down"
          title={t('export.title')}
          subtitle={t('export.detail')}
          trailing={
            download.busy && <ActivityIndicator aria-label={t('export.working')} color={colors.teal} />
          }
          onPress={download.run}
        />
        <SettingRow
          destructive
          icon="account-remove-outline"
          title={t('deletion.title')}
          subtitle={t('deletion.detail')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Rows>
    </Card>
  );
}

export function AccountGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useAppNavigation();
  const { role, dealerStatus } = useMe();
  const signOut = useAction(useSignOut());
  return (
    <Card title={t('groups.account')}>
      <Rows>
        {role !== 'admin' && (
          <SettingRow
            icon="storefront-outline"
            title={t('dealer.title')}
            subtitle={t(`dealer.${dealerStatus}.status`)}
            onPress={() => navigate('DealerApplication')}
          />
        )}
        <SettingRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.detail')}
          onPress={() => navigate('About')}
        />
        <SettingRow
          icon="logout"
          title={t('signOut')}
          trailing={signOut.busy && <ActivityIndicator aria-hidden color={colors.teal} />}
          onPress={signOut.run}
        />
      </Rows>
    </Card>
  );
}
