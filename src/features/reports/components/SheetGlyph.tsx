import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, tones } from '@/styles';

const SCALE = [tones.severe, tones.caution, tones.good];

/** A report in miniature: in colour with a seal once issued, in pencil while a draft. */
export function SheetGlyph({ issued }: { issued: boolean }): ReactNode {
  const ink = issued ? colors.teal : colors.outline;
  return (
    <View aria-hidden>
      <Svg width={52} height={64}>
        <Rect x={0.5} y={0.5} width={45} height={59} rx={5} fill={colors.card} stroke={colors.edge} />
        <Rect x={7} y={7} width={8} height={8} rx={2.5} fill={ink} />
        <Path d="M19.5 11H31" stroke={ink} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M7 19.5h32" stroke={ink} />
        {SCALE.map(({ solid }, place) => (
          <Rect
            key={solid}
            x={7 + place * 11}
            y={25}
            width={10}
            height={4}
            rx={2}
            fill={issued ? solid : colors.edge}
          />
        ))}
        <Path
          d={issued ? 'M8 36h30M8 43h30M8 50h17' : 'M8 36h30M8 43h14'}
          stroke={colors.hairline}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle
          cx={42}
          cy={54}
          r={9.5}
          fill={issued ? colors.teal : tones.caution.fill}
          stroke={colors.card}
        />
        <Path
          d={issued ? 'M38 54.2l2.8 2.8 5.2-5.6' : 'M38 58l.7-3 5.3-5.3 2.3 2.3-5.3 5.3z'}
          fill="none"
          stroke={issued ? colors.white : tones.caution.text}
          strokeWidth={issued ? 2 : 1.3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
