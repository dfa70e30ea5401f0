import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'onLayout'> & {
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** A fuller name for screen readers. */
  name?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  name,
  onLayout,
}: Props): ReactNode {
  const ticked = selected && role === 'checkbox';
  const chosenColor = ticked ? colors.teal : colors.white;
  const color = selected ? chosenColor : colors.ink;
  const shownIcon = ticked ? 'check' : icon;
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      aria-label={name ?? label}
      {...(role !== 'button' && state)}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, selected && styles.selected, ticked && styles.ticked]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
      <Text strong color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.teal, borderColor: colors.teal },
  ticked: { backgroundColor: colors.tealTint },
  label: { fontSize: 14 },
});
