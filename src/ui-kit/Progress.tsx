import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radius } from '@/styles';

type Props = { /** From 0 to 1. */ fraction: number; label: string };

const percent = (fraction: number): number => Math.round(Math.min(1, Math.max(0, fraction)) * 100);

const meter = ({ fraction, label }: Props): ViewProps => ({
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': percent(fraction),
});

export function Bar(props: Props): ReactNode {
  return (
    <View {...meter(props)} style={styles.track}>
      <View style={[styles.filled, { width: `${percent(props.fraction)}%` }]} />
    </View>
  );
}

export function Ring({
  size = 56,
  children,
  ...props
}: Props & { size?: number; children?: ReactNode }): ReactNode {
  const strokeWidth = Math.max(7, size / 11);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View {...meter(props)} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.hairline} />
        {props.fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.tealBright}
            strokeLinecap="round"
            strokeDasharray={`${(length * percent(props.fraction)) / 100} ${length}`}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.hairline, overflow: 'hidden' },
  filled: { height: 8, borderRadius: radius.round, backgroundColor: colors.tealBright },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
