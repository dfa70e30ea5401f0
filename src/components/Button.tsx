import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './use-action';

const LOOKS = {
  primary: { color: colors.white, backgroundColor: colors.teal, borderColor: colors.teal },
  outline: { color: colors.teal, backgroundColor: colors.card, borderColor: colors.edge },
  tonal: { color: colors.teal, backgroundColor: colors.tealTint, borderColor: colors.tealTint },
  onHero: { color: colors.teal, backgroundColor: colors.card, borderColor: colors.card },
  text: { color: colors.teal, backgroundColor: 'transparent', borderColor: 'transparent' },
  danger: { color: colors.white, backgroundColor: colors.danger, borderColor: colors.danger },
  dangerOutline: { color: colors.danger, backgroundColor: colors.card, borderColor: colors.edge },
};
const DISABLED = { color: colors.quiet, backgroundColor: colors.hairline, borderColor: colors.hairline };

export type ButtonProps = {
  label: string;
  /** If it returns a promise, the button shows that it is busy, ignores more presses and reports a failure. */
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  compact?: boolean;
  /** Shares the width of a row. */
  fill?: boolean;
  /** A fuller name for screen readers, which should contain the label. */
  name?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  fill,
  name,
}: ButtonProps): ReactNode {
  const action = useAction(onPress);
  const working = busy || action.busy;
  const { color, ...surface } = disabled ? DISABLED : LOOKS[variant];
  const small = compact || variant === 'text';
  return (
    <Touchable
      aria-label={name ?? label}
      aria-busy={working}
      disabled={disabled}
      onPress={busy ? undefined : action.run}
      style={[
        styles.button,
        surface,
        small && styles.compact,
        variant === 'text' && styles.text,
        fill && styles.fill,
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text strong center color={color} style={!small && styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, borderRadius: radius.field },
  text: { paddingHorizontal: space.xs },
  fill: { flexGrow: 1, paddingHorizontal: space.md },
  label: { fontSize: 16 },
});
