import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { TopicSwitches } from '@/features/notifications/components/TopicSwitches';
import { ProfileHero } from '@/features/settings/components/ProfileHero';
import { AccountGroup, DataGroup, SecurityGroup } from '@/features/settings/components/SettingGroups';

export default function Settings(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('title')}>
      <ProfileHero />
      <Grid min={320} most={2} gap="lg">
        <SecurityGroup />
        <Card title={t('groups.notifications')}>
          <TopicSwitches />
        </Card>
        <DataGroup />
        <AccountGroup />
      </Grid>
    </Page>
  );
}
