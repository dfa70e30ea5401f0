import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Icon } from '@/components/Icon';
import { Rows } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { ApplicationForm } from '@/features/settings/components/ApplicationForm';
import { SettingRow } from '@/features/settings/components/SettingRow';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { useMe } from '@/lib/me';
import type { ScreenProps } from '@/lib/routes';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';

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
        <Hero>
          <Icon name={ICONS[status]} size={32} color={colors.white} />
          <Text variant="section" heading={2} color={colors.white}>
            {t(`${status}.headline`)}
          </Text>
          <Text color={colors.white}>{t(`${status}.body`)}</Text>
        </Hero>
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
