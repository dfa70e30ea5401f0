import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BandScaleShape } from '@domain/assessments/scale';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/styles';

const POINTER = 7;

/** An instrument's bands side by side, with a pointer at the score. */
export function BandScale({ segments, marker }: BandScaleShape): ReactNode {
  const words = segments.map(({ label, caption }) => [...new Set([label, caption])].join(': ')).join('; ');
  return (
    <View accessible role="img" aria-label={words} style={styles.scale}>
      {segments.map(({ label, caption, tone, share, current }, place) => (
        <View key={place} style={[styles.segment, { flex: share }]}>
          <View style={[styles.bar, { backgroundColor: tones[tone].solid }]} />
          <Text
            variant="caption"
            center
            quiet={!current}
            strong={current}
            style={[styles.caption, caption.includes(' ') && styles.wrappingCaption]}
          >
            {caption}
          </Text>
        </View>
      ))}
      {marker !== undefined && <View style={[styles.pointer, { left: `${marker * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', paddingTop: POINTER + space.xs },
  segment: { gap: space.xs },
  bar: { height: 10, marginHorizontal: 1.5, borderRadius: radius.round },
  caption: { fontSize: 12, marginHorizontal: -space.xs },
  wrappingCaption: { marginHorizontal: space.xs },
  pointer: {
    position: 'absolute',
    top: 0,
    marginLeft: -POINTER,
    borderWidth: POINTER,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: colors.ink,
  },
});
