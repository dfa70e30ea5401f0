import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { ProfileHero } from '@/features/settings/components/ProfileHero';
import { SettingGroups } from '@/features/settings/components/SettingGroups';

export default function Settings(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('title')}>
      <ProfileHero />
      <SettingGroups />
    </Page>
  );
}
