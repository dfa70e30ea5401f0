import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, tones } from '@/styles';

const GOLDEN_ANGLE = 2.4;
const PAPERS = [tones.caution.solid, colors.white, tones.high.fill, colors.tealBright, tones.high.solid];

const CONFETTI = Array.from({ length: 64 }, (_, piece) => {
  const angle = piece * GOLDEN_ANGLE;
  return {
    x: Math.cos(angle) * (92 + piece * 4.2),
    y: Math.sin(angle) * (78 - (piece % 7) * 3) - 6,
    turn: `${piece * 47}deg`,
    look: {
      width: 8,
      height: piece % 3 ? 14 : 8,
      borderRadius: piece % 3 ? 2 : 4,
      backgroundColor: PAPERS[piece % 5],
    },
  };
});

/** A medal that springs forward in a burst of confetti. With reduced motion it is simply there. */
export function Celebration({ children }: { children: ReactNode }): ReactNode {
  const [burst] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(burst, {
        toValue: 1,
        duration: still ? 0 : 1100,
        easing: Easing.out(Easing.exp),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => burst.stopAnimation();
  }, [burst]);

  const scale = burst.interpolate({ inputRange: [0, 0.85, 1], outputRange: [0.3, 1.12, 1] });
  return (
    <View aria-hidden style={styles.scene}>
      {CONFETTI.map(({ x, y, turn, look }) => {
        const transform = [
          { translateX: Animated.multiply(burst, x) },
          { translateY: Animated.multiply(burst, y) },
          { rotate: burst.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] }) },
        ];
        return <Animated.View key={turn} style={[styles.piece, look, { transform }]} />;
      })}
      <Animated.View style={[styles.medal, { transform: [{ scale }] }]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { height: 156, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute' },
  medal: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
