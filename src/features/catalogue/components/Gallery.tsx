import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Product } from '@domain/catalogue/product';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/styles';
import { PICTURE_SHAPE, ProductImage } from './ProductImage';

/** Swiped, or turned by its thumbnails. */
export function Gallery({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'product' });
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const total = Math.max(1, product.imageUrls.length);
  const views = Array.from({ length: total }, (_, view) => view);
  return (
    <Card style={styles.card}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        role="group"
        aria-label={t('gallery')}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.strip}
      >
        {views.map((view) => (
          <View key={view} style={{ width }}>
            <ProductImage
              product={product}
              view={view}
              label={t('pictureOf', { name: product.name, place: view + 1, total })}
            />
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <Row wrap gap="sm" justify="center">
          {views.map((view) => (
            <Touchable
              key={view}
              aria-label={t('picture', { place: view + 1, total })}
              aria-current={view === shown}
              onPress={() => strip.current?.scrollTo({ x: view * width, animated: false })}
              style={[styles.thumbnail, view === shown && styles.shown]}
            >
              <ProductImage product={product} view={view} size={56} />
            </Touchable>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  strip: {
    flexGrow: 0,
    width: '100%',
    aspectRatio: PICTURE_SHAPE,
    borderRadius: radius.field,
    backgroundColor: colors.tealMist,
  },
  thumbnail: { borderRadius: radius.button, borderWidth: 2, borderColor: 'transparent' },
  shown: { borderColor: colors.teal },
});
