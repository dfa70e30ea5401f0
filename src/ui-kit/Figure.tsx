import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { colors, fonts } from '@/styles';

type Props = {
  /** Everything that the picture shows, in words. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
};

/** A drawing as wide as its parent. */
export function Figure({ label, height, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function FigureText({ strong, ...text }: TextProps & { strong?: boolean }): ReactNode {
  return (
    <Text
      fontSize={12}
      fontFamily={strong ? fonts.semibold : fonts.regular}
      fill={strong ? colors.ink : colors.quiet}
      textAnchor="middle"
      {...text}
    />
  );
}
