import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Polygon, Stop } from 'react-native-svg';
import { isBadgeCode } from '@domain/cpd/badges';
import { colors } from '@/styles';
import { BADGE_DESIGNS, PLAIN_DESIGN, UNEARNED } from './badge-designs';

const CENTRE = { cx: 60, cy: 52 };

/** Corners around the medal's centre, taking each radius in turn. */
const outline = (corners: number, ...radii: number[]): string =>
  Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    const reach = radii[corner % radii.length] ?? 0;
    return `${CENTRE.cx + reach * Math.sin(angle)},${CENTRE.cy - reach * Math.cos(angle)}`;
  }).join(' ');

const SHAPES = { rosette: outline(32, 46, 41), hexagon: outline(6, 47) };

type Props = { code: string; size?: number; /** Not yet earned, and so drawn in grey. */ locked?: boolean };

/** Decoration: the badge's name stands beside it. */
export function BadgeArt({ code, size = 96, locked }: Props): ReactNode {
  const gradient = useId();
  const { shape, enamel, emblem } = isBadgeCode(code) ? BADGE_DESIGNS[code] : PLAIN_DESIGN;
  const [light, deep] = locked ? UNEARNED : enamel;
  const face = `url(#${gradient})`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={light} />
          <Stop offset="1" stopColor={deep} />
        </LinearGradient>
      </Defs>
      <G opacity={locked ? 0.7 : 1} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M38 76l-13 34 15-4 9 12 11-32z" fill={deep} />
        <Path d="M82 76l13 34-15-4-9 12-11-32z" fill={light} />
        <Polygon points={SHAPES[shape]} fill={face} stroke={face} strokeWidth={7} />
        <Circle {...CENTRE} r={35} fill="none" stroke={colors.white} strokeOpacity={0.7} strokeWidth={1.5} />
        <Circle {...CENTRE} r={31} fill={deep} />
        <Path d="M38 74a31 31 0 0 1 44-44z" fill={colors.white} opacity={0.1} />
        <Path
          d={emblem}
          transform="translate(38.4 30.4) scale(0.9)"
          fill="none"
          stroke={colors.white}
          strokeWidth={3.6}
        />
      </G>
    </Svg>
  );
}
