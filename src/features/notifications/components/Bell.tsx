import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/lib/routes';
import { colors, fonts, radius, space } from '@/styles';
import { useUnreadCount } from '../notifications.api';

/** White, for the hero. */
export function Bell(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        color={colors.white}
        label={count > 0 ? t('bell', { count }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text allowFontScaling={false} center color={colors.tealDeep} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  count: { fontFamily: fonts.heavy, fontSize: 11, lineHeight: 18 },
});
