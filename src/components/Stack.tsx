import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/styles';

type Props = ViewProps & {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap = 'md', align, justify, fill, style, ...rest }: Props): ReactNode {
  const arrangement = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[arrangement, fill && styles.fill, style]} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
