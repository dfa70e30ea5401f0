import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isVerifiedDealer } from '@domain/accounts/user';
import { REGIONS } from '@domain/regions';
import { PROFESSIONS } from '@domain/terms';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';

export function ProfileHero(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const isPhone = useSize() === 'phone';
  const me = useMe();
  const chips = [
    PROFESSIONS[me.profession],
    REGIONS[me.region],
    me.registrationNo ? t('profile.registration', { number: me.registrationNo }) : '',
    isVerifiedDealer(me) ? t('dealer.verified.status') : '',
    me.role === 'admin' ? t('profile.admin') : '',
  ];
  const edit = (
    <Button
      variant="onHero"
      icon="pencil-outline"
      label={t('profile.edit')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
  return (
    <Hero>
      <Row>
        <Avatar name={me.name} size={56} />
        <Column fill gap="none">
          <Text variant={isPhone ? 'section' : 'page'} color={colors.white} heading={2}>
            {me.name}
          </Text>
          <Text variant={isPhone ? 'caption' : 'body'} color={colors.white}>
            {me.email}
          </Text>
        </Column>
        {!isPhone && edit}
      </Row>
      <HeroChips labels={chips.filter(Boolean)} />
      {isPhone && edit}
    </Hero>
  );
}
