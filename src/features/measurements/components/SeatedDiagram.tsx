import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, radius } from '@/styles';

const BODY = '#9fdcd2';
const LIMB = '#6cc8ba';

/** A measuring line from `from` to `to`, with guides down to the body. */
function Span({ from, to, y }: { from: number; to: number; y: number }): ReactNode {
  return (
    <G stroke={colors.tealDeep} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path d={`M${from} ${y - 14}v32M${to} ${y - 14}v32`} strokeDasharray="2 3" />
      <Path
        d={`M${from + 1} ${y}H${to - 1}M${from + 6} ${y - 4}l-5 4 5 4M${to - 6} ${y - 4}l5 4-5 4`}
        strokeWidth={2.2}
      />
    </G>
  );
}

const VIEWS = {
  front: (
    <>
      <Rect x={54} y={92} width={92} height={9} rx={4} fill={colors.edge} />
      <Path d="M61 100v36M139 100v36" stroke={colors.edge} strokeWidth={5} />
      <Circle cx={100} cy={18} r={12} fill={BODY} />
      <Path
        d="M88 34h24q9 0 9 10l-2 22q9 8 9 18 0 8-8 8H80q-8 0-8-8 0-10 9-18l-2-22q0-10 9-10z"
        fill={BODY}
      />
      <Path d="M80 41l-7 18 26-3M120 41l7 18-26-3" stroke={LIMB} strokeWidth={8} fill="none" />
      <Path d="M87 95v35M113 95v35" stroke={LIMB} strokeWidth={15} />
      <Span from={72} to={128} y={78} />
    </>
  ),
  side: (
    <>
      <Rect x={58} y={92} width={60} height={9} rx={4} fill={colors.edge} />
      <Path d="M61 40v96M111 100v36" stroke={colors.edge} strokeWidth={5} />
      <Circle cx={81} cy={18} r={12} fill={BODY} />
      <Path d="M134 86v46h12" stroke={LIMB} strokeWidth={14} fill="none" />
      <Path d="M79 46v34h51" stroke={BODY} strokeWidth={24} fill="none" />
      <Path d="M80 43l8 16 16-10" stroke={LIMB} strokeWidth={8} fill="none" />
      <Span from={67} to={127} y={81} />
    </>
  ),
};

export function SeatedDiagram({ view, label }: { view: keyof typeof VIEWS; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={200} height={142}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {VIEWS[view]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.tealMist,
  },
});
