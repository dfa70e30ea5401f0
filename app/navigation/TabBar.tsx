import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, shadows, space } from '@/styles';
import { DestinationLink } from './DestinationLink';
import { DESTINATIONS, TAB_DESTINATIONS } from '@/components/destinations';
import { openDrawer, usePlace } from './navigator';

// Fades out scrolled content that would otherwise show in the gap under the floating bar.
const BACKDROP_COLORS = [`${colors.page}00`, colors.page, colors.page] as const;

function Face({ icon, label, current }: { icon: IconName; label: string; current: boolean }): ReactNode {
  const color = current ? colors.teal : colors.quiet;
  return (
    <>
      <View style={[styles.icon, current && styles.current]}>
        <Icon name={icon} color={color} />
      </View>
      <Text strong color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </>
  );
}

export function TabBar(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { destination } = usePlace();
  const bottomOffset = Math.max(bottom, space.md);
  return (
    <>
      <LinearGradient colors={BACKDROP_COLORS} style={[styles.backdrop, { height: bottomOffset + 60 }]} />
      <View role="navigation" aria-label={t('nav.tabs')} style={[styles.bar, { bottom: bottomOffset }]}>
        {TAB_DESTINATIONS.map((to) => (
          <DestinationLink key={to} to={to} style={styles.tab}>
            <Face icon={DESTINATIONS[to]} label={t(`nav.${to}`)} current={to === destination} />
          </DestinationLink>
        ))}
        <Touchable aria-label={t('nav.more')} onPress={openDrawer} style={styles.tab}>
          <Face icon="menu" label={t('nav.more')} current={!TAB_DESTINATIONS.includes(destination)} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: 60,
    borderRadius: radius.button,
  },
  icon: { paddingHorizontal: 13, paddingVertical: 3, borderRadius: radius.round },
  current: { backgroundColor: colors.tealTint },
  label: { fontSize: 12, lineHeight: 16 },
});
