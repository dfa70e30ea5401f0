import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, gradients, radius, space } from '@/styles';

/** The teal banner that opens a screen. Text on it is white. */
export function Hero({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0.7 }}
      end={{ x: 1, y: 0.3 }}
      style={[styles.hero, style]}
    >
      <View aria-hidden style={styles.ripples}>
        <Svg width={220} height={220}>
          {[200, 145, 90].map((r) => (
            <Circle key={r} cx={220} cy={0} r={r} fill={colors.tealBright} opacity={0.13} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

export function HeroChips({ labels }: { labels: string[] }): ReactNode {
  return (
    <Row wrap gap="sm">
      {[...new Set(labels)].map((label) => (
        <View key={label} style={styles.chip}>
          <Text variant="caption" strong color={colors.white}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.teal,
    overflow: 'hidden',
  },
  ripples: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: 'rgba(3, 46, 41, 0.45)',
  },
});
