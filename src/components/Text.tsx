import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts, typeScale } from '@/styles';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  quiet?: boolean;
  strong?: boolean;
  center?: boolean;
  /** Takes the rest of a row. */
  fill?: boolean;
  color?: string;
  heading?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  quiet,
  strong,
  center,
  fill,
  color,
  heading,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        quiet && styles.quiet,
        strong && styles.strong,
        center && styles.center,
        fill && styles.fill,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { color: colors.ink, flexShrink: 1 },
  quiet: { color: colors.quiet },
  strong: { fontFamily: fonts.semibold },
  center: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
