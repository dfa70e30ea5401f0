import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { errorText } from '@/lib/error-text';
import { colors, radius, shadows, space } from '@/styles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const SYNC_BANNER_CLEARANCE = 56;

export const toast = {
  done: (text1: string): void => Toast.show({ type: 'success', text1, visibilityTime: 2500 }),
  note: (text1: string): void => Toast.show({ type: 'info', text1 }),
  failed: (error: unknown): void =>
    Toast.show({ type: 'error', text1: errorText(error), visibilityTime: 7000 }),
};

function bubble({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="sm" style={[styles.bubble, type === 'error' && styles.failed]}>
      <Icon name={type === 'success' ? 'check-circle-outline' : 'information-outline'} color={colors.white} />
      <Text strong color={colors.white}>
        {text1}
      </Text>
    </Row>
  );
}

const config: ToastConfig = { success: bubble, info: bubble, error: bubble };

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    // It passes touches through, so it never holds up the next tap.
    <View style={styles.host}>
      <Toast config={config} topOffset={top + SYNC_BANNER_CLEARANCE} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bubble: {
    maxWidth: 480,
    marginHorizontal: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: colors.danger },
});
