import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAction } from './use-action';

type Props = { icon: IconName; label: string; onPress: () => unknown; color?: string; disabled?: boolean };

export function IconButton({ icon, label, onPress, color = colors.ink, disabled }: Props): ReactNode {
  const { run } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={run}
      style={styles.button}
      hoverStyle={styles.hovered}
    >
      <Icon name={icon} size={24} color={disabled ? colors.edge : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  hovered: { backgroundColor: 'rgba(17, 24, 39, 0.07)' },
});
