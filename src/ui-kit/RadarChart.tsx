import type { ReactNode } from 'react';
import { Circle, G, Line, Polygon } from 'react-native-svg';
import { radarOutline, radarSpot } from '@domain/charts/radar';
import { colors } from '@/styles';
import { Figure, FigureText } from './Figure';

const LABEL_ROOM = 70;

type Props = { names: string[]; values: number[]; earlier?: number[]; max: number; height: number };

function Drawing({ names, values, earlier, max, width, height }: Props & { width: number }): ReactNode {
  const radius = Math.min(width / 2 - LABEL_ROOM, height / 2 - 26);
  const radar = { x: width / 2, y: height / 2, radius, spokes: names.length, max };
  const rings = Array.from({ length: max }, (_, ring) => max - ring);
  return (
    <>
      {rings.map((ring) => (
        <Polygon
          key={ring}
          points={radarOutline(
            radar,
            names.map(() => ring),
          )}
          fill={ring === max ? colors.tealMist : 'none'}
          stroke={ring === max ? colors.edge : colors.white}
        />
      ))}
      {names.map((name, spoke) => {
        const rim = radarSpot(radar, spoke, max);
        const side = rim.x > radar.x ? 1 : -1;
        // Names near the top and bottom are pushed outwards, where they would otherwise crowd.
        const lift = ((rim.y - radar.y) / radius) ** 5 * 14;
        return (
          <G key={name}>
            <Line x1={radar.x} y1={radar.y} x2={rim.x} y2={rim.y} stroke={colors.hairline} />
            <FigureText
              x={rim.x + side * 5}
              y={rim.y + 4 + lift}
              fontSize={11}
              textAnchor={side > 0 ? 'start' : 'end'}
            >
              {name}
            </FigureText>
          </G>
        );
      })}
      <Polygon
        points={radarOutline(radar, values)}
        fill={colors.tealBright}
        fillOpacity={0.28}
        stroke={colors.teal}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {earlier && (
        <Polygon
          points={radarOutline(radar, earlier)}
          fill="none"
          stroke={colors.quiet}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      {values.map((value, spoke) => {
        const { x, y } = radarSpot(radar, spoke, value);
        return <Circle key={spoke} cx={x} cy={y} r={2.5} fill={colors.teal} />;
      })}
    </>
  );
}

/** A profile over many items, with an earlier one dashed over it. */
export function RadarChart({ label, ...chart }: Props & { label: string }): ReactNode {
  return (
    <Figure label={label} height={chart.height}>
      {(width) => <Drawing {...chart} width={width} />}
    </Figure>
  );
}
