import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Rows } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ApplicationForm } from '@/features/settings/components/ApplicationForm';
import { SettingRow } from '@/features/settings/components/SettingRow';
import { SettingsHero } from '@/features/settings/components/SettingsHero';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { useMe } from '@/lib/me';
import type { ScreenProps } from '@/lib/routes';

const ICONS = {
  none: 'storefront-outline',
  pending: 'timer-sand',
  rejected: 'close-circle-outline',
  verified: 'check-decagram-outline',
} as const;

export default function DealerApplication({ navigation }: ScreenProps<'DealerApplication'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'dealer' });
  const { dealerStatus: status, dealerReason, businessNumber } = useMe();
  return (
    <SettingsSplit open="DealerApplication">
      <Page back width="form" title={t('title')}>
        <SettingsHero icon={ICONS[status]} title={t(`${status}.headline`)} body={t(`${status}.body`)} />
        {dealerReason ? <Notice tone="caution" title={t('reason')} text={dealerReason} /> : null}
        <Card gap="lg">
          {status === 'verified' ? (
            <>
              <Facts facts={[[t('number'), businessNumber]]} />
              <Button label={t('openRequests')} onPress={() => navigation.navigate('Trials')} />
            </>
          ) : (
            <ApplicationForm status={status} />
          )}
        </Card>
        <Card title={t('benefits')}>
          <Rows>
            <SettingRow icon="tag-outline" title={t('prices')} subtitle={t('pricesDetail')} />
            <SettingRow icon="truck-outline" title={t('requests')} subtitle={t('requestsDetail')} />
          </Rows>
        </Card>
      </Page>
    </SettingsSplit>
  );
}
