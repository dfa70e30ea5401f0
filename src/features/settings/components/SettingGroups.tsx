import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Rows } from '@/components/ListRow';
import { useAction } from '@/components/use-action';
import { useSignOut } from '@/features/auth/sign-out.vm';
import { LockSetting } from '@/features/lock/components/LockSetting';
import { TopicSwitches } from '@/features/notifications/components/TopicSwitches';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { useDataExport } from '../my-data.vm';
import { useSettingsPages, type SettingsPage, type Signpost } from '../pages.vm';
import { SettingRow } from './SettingRow';

function ActionRow({ action, ...signpost }: Signpost & { action: () => Promise<void> }): ReactNode {
  const { t } = useTranslation('settings');
  const { run, busy } = useAction(action);
  const spinner = busy && <ActivityIndicator aria-label={t('working')} color={colors.teal} />;
  return <SettingRow {...signpost} trailing={spinner} onPress={run} />;
}

export function SettingGroups(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const pages = useSettingsPages();
  const download = useDataExport();
  const signOut = useSignOut();
  const linksTo = (...wanted: SettingsPage[]): ReactNode[] =>
    pages
      .filter(({ page }) => wanted.includes(page))
      .map(({ page, ...signpost }) => (
        <SettingRow key={page} {...signpost} onPress={() => navigation.navigate(page)} />
      ));

  return (
    <Grid min={320} most={2} gap="lg">
      <Card title={t('groups.security')}>
        <Rows>
          <LockSetting />
          {linksTo('ChangePassword', 'Devices')}
        </Rows>
      </Card>
      <Card title={t('groups.notifications')}>
        <TopicSwitches />
      </Card>
      <Card title={t('groups.data')}>
        <Rows>
          <SettingRow
            icon="cloud-sync-outline"
            title={t('sync.title')}
            subtitle={t('sync.detail')}
            onPress={() => navigation.navigate('Sync')}
          />
          <ActionRow
            icon="tray-arrow-down"
            title={t('export.title')}
            subtitle={t('export.detail')}
            action={download}
          />
          {linksTo('DeleteAccount')}
        </Rows>
      </Card>
      <Card title={t('groups.account')}>
        <Rows>
          {linksTo('DealerApplication', 'About')}
          <ActionRow icon="logout" title={t('signOut')} subtitle={t('signOutDetail')} action={signOut} />
        </Rows>
      </Card>
    </Grid>
  );
}
