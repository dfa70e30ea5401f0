import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keysOf } from '@domain/terms';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useUnreadCount } from '@/features/notifications/notifications.api';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useSize } from '@/lib/layout';
import { colors, radius, space } from '@/styles';
import { Logo, Mark } from '@/ui-kit/Logo';
import { DestinationLink } from './DestinationLink';
import { DESTINATIONS, type Destination } from '@/components/destinations';
import { openSyncScreen, usePlace, useScreens } from './navigator';

function Unread({ isRail }: { isRail: boolean }): ReactNode {
  const count = useUnreadCount();
  return (
    count > 0 && (
      <View style={isRail && styles.railCount}>
        <Pill tone="severe" label={count > 99 ? '99+' : String(count)} />
      </View>
    )
  );
}

function Item({ to, isRail }: { to: Destination; isRail: boolean }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = usePlace((place) => place.destination === to);
  const color = isCurrent ? colors.teal : colors.quiet;
  return (
    <DestinationLink
      to={to}
      style={[styles.item, isRail && styles.railItem, isCurrent && styles.current]}
      hoverStyle={!isCurrent && styles.hovered}
    >
      <Icon name={DESTINATIONS[to]} color={color} />
      <Text strong fill={!isRail} center={isRail} color={color} style={isRail && styles.railLabel}>
        {t(`nav.${to}`)}
      </Text>
      {to === 'Notifications' && <Unread isRail={isRail} />}
    </DestinationLink>
  );
}

/** The drawer's content: a sidebar on desktop, a rail on tablets, and what More opens on phones. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const size = useSize();
  const insets = useSafeAreaInsets();
  const screens = useScreens();
  const isRail = size === 'tablet';
  // A closed drawer's links would otherwise still take keyboard focus.
  if (useDrawerStatus() === 'closed' && size === 'phone' && Platform.OS === 'web') return null;
  return (
    <View
      role="navigation"
      aria-label={t('nav.main')}
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <View style={[styles.brand, isRail && styles.railBrand]}>{isRail ? <Mark /> : <Logo />}</View>
      <ScrollView contentContainerStyle={[styles.items, isRail && styles.railItems]}>
        {keysOf(DESTINATIONS)
          .filter((to) => screens.some(({ name }) => name === to))
          .map((to) => (
            <Item key={to} to={to} isRail={isRail} />
          ))}
      </ScrollView>
      <SyncStatus rail={isRail} onPress={openSyncScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { flex: 1 },
  brand: { padding: space.xl, paddingLeft: 22 },
  railBrand: { alignItems: 'center', paddingLeft: space.xl },
  items: { gap: 2, paddingHorizontal: 14 },
  railItems: { paddingHorizontal: space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 46,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  railItem: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: 0,
  },
  railLabel: { fontSize: 12, lineHeight: 16 },
  railCount: { position: 'absolute', top: 2, right: space.xs },
  current: { backgroundColor: colors.tealTint },
  hovered: { backgroundColor: colors.tealMist },
});
