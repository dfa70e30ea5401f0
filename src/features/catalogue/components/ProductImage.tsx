import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '@domain/catalogue/categories';
import { Icon, type IconName } from '@/components/Icon';
import { serverUrl } from '@/lib/http';
import { useOnline } from '@/lib/network';
import { colors, radius } from '@/styles';

export const PICTURE_SHAPE = 5 / 4;

const CATEGORY_ICONS: Record<Category, IconName> = {
  mobility: 'wheelchair-accessibility',
  seating: 'seat-outline',
  transfer: 'swap-horizontal',
  pressure_care: 'bed-outline',
};

type Props = {
  product: { category: Category; imageUrls: string[] };
  /** The side of a square. Without it the picture takes the full width. */
  size?: number;
  /** Which picture of the gallery. */
  view?: number;
  /** Only where no text beside the picture names it. */
  label?: string;
};

/** A product's picture, or its category's icon when there is none or it cannot be loaded. */
export function ProductImage({ product, size, view = 0, label }: Props): ReactNode {
  const url = product.imageUrls[view];
  // A picture that failed offline gets another try when the connection returns.
  const attempt = `${url} ${useOnline()}`;
  const [failed, setFailed] = useState<string>();
  return (
    <View aria-hidden={!label} style={[styles.frame, size ? { width: size, height: size } : styles.wide]}>
      {url && failed !== attempt ? (
        <Image
          source={serverUrl(url)}
          accessibilityLabel={label ?? ''}
          contentFit="contain"
          recyclingKey={url}
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={CATEGORY_ICONS[product.category]} size={(size ?? 160) * 0.45} color={colors.teal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.tealMist,
  },
  wide: { width: '100%', aspectRatio: PICTURE_SHAPE },
});
