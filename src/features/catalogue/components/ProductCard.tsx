import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Listing } from '@domain/catalogue/browse';
import { CATEGORIES } from '@domain/catalogue/categories';
import { widthRange } from '@domain/catalogue/sizes';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/styles';
import { joinDetails } from '@domain/text';
import { Findings, VerdictPill } from './Findings';
import { Price } from './Price';
import { ProductImage } from './ProductImage';

const NARROW_PHONE = 360;

type Props = Listing & {
  /** The picture above the words, for a grid. */
  upright: boolean;
  /** Makes the card a tick box. */
  ticked?: boolean;
  onPress: () => void;
};

function Words({ product, fit }: Listing): ReactNode {
  const { t } = useTranslation('catalogue');
  const widths = widthRange(product);
  const figures = [
    product.maxUserKg != null && t('upTo', { kg: product.maxUserKg }),
    widths && t('seatWidths', { widths }),
  ].filter(Boolean);
  return (
    <Column style={styles.words}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" quiet>
          {CATEGORIES[product.category]}
        </Text>
        {fit && <VerdictPill verdict={fit.verdict} />}
      </Row>
      <Text variant="item" numberOfLines={3}>
        {product.name}
      </Text>
      {!fit && figures.length > 0 && <Text variant="caption">{joinDetails(...figures)}</Text>}
    </Column>
  );
}

export function ProductCard({ product, fit, upright, ticked, onPress }: Props): ReactNode {
  const side = useWindowDimensions().width < NARROW_PHONE ? 80 : 108;
  const picture = (
    <View>
      <ProductImage product={product} size={upright ? undefined : side} />
      {ticked !== undefined && (
        <View style={styles.tick}>
          <Icon
            name={ticked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={ticked ? colors.teal : colors.outline}
          />
        </View>
      )}
    </View>
  );
  const words = (
    <>
      <Words product={product} fit={fit} />
      <Price product={product} />
    </>
  );
  const content = (
    <>
      {upright ? (
        <>
          {picture}
          <Column gap="sm" justify="space-between" style={[styles.inset, styles.grow]}>
            {words}
          </Column>
        </>
      ) : (
        <Row>
          {picture}
          <Column fill gap="xs">
            {words}
          </Column>
        </Row>
      )}
      {fit && (
        <View style={[styles.inset, styles.fit]}>
          <Findings fit={fit} />
        </View>
      )}
    </>
  );
  if (ticked === undefined) {
    return (
      <Card onPress={onPress} style={styles.card}>
        {content}
      </Card>
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onPress} style={styles.tickable}>
      <Card selected={ticked} style={styles.card}>
        {content}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.md },
  tickable: { flexGrow: 1, borderRadius: radius.card },
  grow: { flexGrow: 1, paddingBottom: space.xs },
  inset: { marginHorizontal: space.xs },
  words: { gap: 2 },
  fit: { paddingTop: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
  tick: { position: 'absolute', top: 6, left: 6, borderRadius: radius.round, backgroundColor: colors.card },
});
