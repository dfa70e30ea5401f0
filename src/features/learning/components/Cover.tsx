import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { serverUrl } from '@/lib/http';
import { colors, radius } from '@/styles';

type Props = {
  url: string | null;
  /** Stands in for a picture that was never uploaded. */
  icon: IconName;
  /** Makes a thumbnail. Without it the cover fills its column. */
  width?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Cover({ url, icon, width, style, children }: Props): ReactNode {
  return (
    <View style={[styles.cover, width !== undefined && { width, borderRadius: 10 }, style]}>
      {url ? (
        <Image source={serverUrl(url)} accessibilityLabel="" alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <IconTile icon={icon} size={width ? width * 0.4 : 64} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.tealTint,
    overflow: 'hidden',
  },
});
