import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '@domain/catalogue/product';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSize } from '@/lib/layout';
import { colors, radius, space } from '@/styles';
import { ProductImage } from './ProductImage';

export const LABEL_WIDTH = '19%';

const PICTURE_SIDES = { phone: 64, tablet: 104, desktop: 132 };

type Props = { products: Product[]; onOpen: (id: string) => void; onRemove: (id: string) => void };

export function ComparisonHeads({ products, onOpen, onRemove }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const size = useSize();
  const isPhone = size === 'phone';
  return (
    <Row role="row" align="stretch" style={styles.heads}>
      {!isPhone && (
        <Column role="columnheader" justify="flex-end" style={styles.corner}>
          <Text quiet>{t('product.title')}</Text>
        </Column>
      )}
      {products.map((product) => (
        <Column key={product.id} role="columnheader" fill>
          <Touchable onPress={() => onOpen(product.id)} style={styles.opener}>
            <View style={styles.backdrop}>
              <ProductImage product={product} size={PICTURE_SIDES[size]} />
            </View>
            <Text variant={isPhone ? 'caption' : 'body'} strong color={colors.teal} numberOfLines={3}>
              {product.name}
            </Text>
          </Touchable>
          <View style={[styles.remove, isPhone && styles.tucked]}>
            <IconButton
              icon="close-circle"
              color={colors.outline}
              label={t('compare.remove', { name: product.name })}
              onPress={() => onRemove(product.id)}
            />
          </View>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heads: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.edge },
  corner: { width: LABEL_WIDTH },
  opener: { gap: space.sm, borderRadius: radius.field },
  backdrop: { alignItems: 'center', borderRadius: radius.field, backgroundColor: colors.tealMist },
  remove: { position: 'absolute', top: 0, right: 0 },
  tucked: { top: -18, right: -18 },
});
