import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/styles';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MARKS = {
  radio: { on: 'check-circle', off: 'circle-outline' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

type Props = Pick<TouchableProps, 'ref' | 'aria-label'> & {
  label: string;
  detail?: string;
  role?: keyof typeof MARKS;
  checked: boolean;
  onPress: () => void;
  trailing?: ReactNode;
};

export function ChoiceRow({ label, detail, role = 'radio', checked, trailing, ...rest }: Props): ReactNode {
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={checked}
      style={[styles.row, checked && styles.checked]}
      hoverStyle={styles.hovered}
    >
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? colors.teal : colors.outline}
      />
      <Column fill gap="none">
        <Text strong={checked} style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" quiet>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.teal },
  checked: {
    borderColor: colors.teal,
    backgroundColor: colors.tealTint,
    boxShadow: `inset 0 0 0 1px ${colors.teal}`,
  },
  label: { fontSize: 16 },
});
