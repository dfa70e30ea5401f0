import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Product } from '@domain/catalogue/product';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { isWithheld, Price } from './Price';

/** The price, or why there is none and what to do about it. */
export function PriceCard({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'price' });
  const { role, dealerStatus, dealerReason } = useMe();
  const navigation = useAppNavigation();

  if (!isWithheld(product)) {
    return (
      <Card>
        <Row>
          <IconTile icon="tag-outline" size={44} />
          <Column fill gap="none">
            <Text variant="caption" quiet>
              {t('dealerPrice')}
            </Text>
            <Price large product={product} />
          </Column>
        </Row>
      </Card>
    );
  }

  const standing = role === 'admin' ? 'admin' : dealerStatus;
  // A dealer who was revoked a moment ago is still verified here until the profile is read again.
  const isKnown = standing !== 'verified';
  const follow = (): void =>
    role === 'admin'
      ? navigation.navigate('AdminProduct', { productId: product.id })
      : navigation.navigate('DealerApplication');
  return (
    <Card>
      <Summary
        title={t('withheld')}
        subtitle={isKnown ? t(`${standing}.body`, { reason: dealerReason ?? '' }) : undefined}
        leading={
          standing === 'pending' ? (
            <IconTile icon="clock-outline" size={44} tone="caution" />
          ) : (
            <IconTile icon="lock-outline" size={44} tone="neutral" />
          )
        }
      />
      {isKnown && (role !== 'admin' || Platform.OS === 'web') && (
        <Button compact variant="outline" label={t(`${standing}.action`)} onPress={follow} />
      )}
    </Card>
  );
}
