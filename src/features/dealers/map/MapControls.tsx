import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radius, shadows, space } from '@/styles';

/** The zoom buttons, and the credit that the bundled data requires. */
export function MapControls({ onZoom }: { onZoom: (step: 1 | -1) => void }): ReactNode {
  const { t } = useTranslation('dealers');
  return (
    <>
      <View style={styles.zoom}>
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      </View>
      <Text quiet allowFontScaling={false} style={styles.credit}>
        {t('map.credit')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderTopLeftRadius: space.sm,
    fontSize: 10,
    lineHeight: 17,
    backgroundColor: colors.card,
  },
});
