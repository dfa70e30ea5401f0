import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radius, space } from '@/styles';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Content = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: string;
};

/** A picture, two lines and a slot at the end. Put it straight in a pressable `Card`, or use `ListRow`. */
export function Summary({ title, subtitle, leading, trailing, color }: Content): ReactNode {
  return (
    <Row>
      {leading}
      <Column fill gap="none">
        <Text strong color={color} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" quiet>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing && (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

export function ListRow({ onPress, ...content }: Content & { onPress?: () => void }): ReactNode {
  if (!onPress)
    return (
      <View style={styles.row}>
        <Summary {...content} />
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row} hoverStyle={styles.hovered}>
      <Summary trailing={<Icon name="chevron-right" />} {...content} />
    </Touchable>
  );
}

/** Rows with a hairline between each pair, for the inside of a card or sheet. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, place) => (
          <Fragment key={row.key}>
            {place > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -6 },
  row: {
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.field,
  },
  hovered: { backgroundColor: colors.tealMist },
  title: { fontSize: 16 },
  trailing: { maxWidth: '45%' },
});

export const listRowStyle = styles.row;
