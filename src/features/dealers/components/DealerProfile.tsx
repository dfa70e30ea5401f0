import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Dealer } from '@domain/dealers/dealer';
import { formatKm, kmBetween } from '@domain/dealers/geography';
import { whereabouts } from '@domain/dealers/locator';
import { DEALER_SERVICES, type DealerService } from '@domain/dealers/services';
import { REGIONS } from '@domain/regions';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import { dial } from '../contact';
import { usePosition } from '../position';
import { ContactButton } from './ContactButton';
import { DealerMap } from './DealerMap';

type Props = { dealer: Dealer };

const SERVICE_ICONS: Record<DealerService, IconName> = {
  trials: 'truck-outline',
  home_visits: 'home-outline',
  custom_seating: 'seat-outline',
  repairs: 'wrench-outline',
  hire: 'calendar-range-outline',
  showroom: 'storefront-outline',
  paediatric: 'human-child',
};

function Contact({ dealer }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  const { phone, hours, repName, repPhone } = dealer;
  const tile = (icon: IconName): ReactNode => <IconTile icon={icon} tone="brand" />;
  const calling = (number: string): object | false =>
    number !== '' && {
      onPress: () => dial(number),
      trailing: <Icon name="phone-outgoing-outline" color={colors.teal} />,
    };
  const address = [dealer.address, `${whereabouts(dealer)} ${dealer.postcode}`].join('\n').trim();
  return (
    <Card title={t('detail.contact')}>
      <Rows>
        <ListRow title={t('detail.address')} subtitle={address} leading={tile('map-marker-outline')} />
        {hours !== '' && (
          <ListRow title={t('detail.hours')} subtitle={hours} leading={tile('clock-outline')} />
        )}
        {phone !== '' && (
          <ListRow
            title={t('detail.phone')}
            subtitle={phone}
            leading={tile('phone-outline')}
            {...calling(phone)}
          />
        )}
        {repName !== '' && (
          <ListRow
            title={repName}
            subtitle={`${t('detail.rep')}\n${repPhone}`.trim()}
            leading={<Avatar name={repName} size={40} />}
            {...calling(repPhone)}
          />
        )}
      </Rows>
    </Card>
  );
}

function Offer({ dealer }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  return (
    <Column gap="lg">
      {dealer.services.length > 0 && (
        <Card title={t('detail.services')}>
          <Grid min={150} most={2}>
            {dealer.services.map((service) => (
              <Row key={service} gap="sm">
                <IconTile icon={SERVICE_ICONS[service]} size={36} />
                <Text strong fill>
                  {DEALER_SERVICES[service]}
                </Text>
              </Row>
            ))}
          </Grid>
        </Card>
      )}
      <Card title={t('detail.regions')} style={styles.rest}>
        <Row wrap gap="sm">
          {[...new Set([dealer.region, ...dealer.regionsServed])].map((region) => (
            <Pill key={region} large tone="brand" label={REGIONS[region]} />
          ))}
        </Row>
      </Card>
    </Column>
  );
}

export function DealerProfile({ dealer }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  const isPhone = useSize() === 'phone';
  const { point } = usePosition({ ask: false });
  const chips = [
    ...(dealer.verified ? [t('detail.verified')] : []),
    ...(point ? [t('detail.away', { distance: formatKm(kmBetween(point, dealer)) })] : []),
  ];
  return (
    <Grid min={320} most={2} gap="lg">
      <Hero>
        {chips.length > 0 && <HeroChips labels={chips} />}
        <Column gap="xs" justify="center" style={styles.rest}>
          <Text variant={isPhone ? 'section' : 'page'} heading={2} color={colors.white}>
            {t(dealer.takesRequests ? 'detail.pitchTitle' : 'detail.phoneTitle')}
          </Text>
          <Text color={colors.white}>{t(dealer.takesRequests ? 'detail.pitch' : 'detail.phonePitch')}</Text>
        </Column>
        {!isPhone && (
          <Row>
            <ContactButton variant="onHero" dealer={dealer} />
          </Row>
        )}
      </Hero>
      <DealerMap still height={isPhone ? 180 : 320} pins={[dealer]} frame={[dealer]} origin={point} />
      <Contact dealer={dealer} />
      <Offer dealer={dealer} />
    </Grid>
  );
}

const styles = StyleSheet.create({ rest: { flexGrow: 1 } });
