import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, space, type Space } from '@/styles';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  /** Makes the whole card one button, so it may then hold no other control. */
  onPress?: () => void;
  selected?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Card({ title, action, onPress, selected, gap = 'md', style, children }: Props): ReactNode {
  const look = [styles.card, { gap: space[gap] }, selected && styles.selected, style];
  const content = (
    <>
      {title !== undefined && (
        <Row>
          <Text variant="item" fill heading={onPress ? undefined : 2}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable aria-current={selected} onPress={onPress} style={look} hoverStyle={styles.hovered}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  hovered: { borderColor: colors.teal },
  selected: { borderColor: colors.teal, boxShadow: `inset 0 0 0 1px ${colors.teal}` },
  // A 44-point control must not make the title's line taller.
  action: { marginVertical: -10 },
});
