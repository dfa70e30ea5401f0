import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { trendShape, type Trend, type TrendShape } from '@domain/charts/trend';
import { formatDay, formatShortDay } from '@domain/dates';
import { useToday } from '@/lib/clock';
import { colors, tones } from '@/styles';
import { Figure, FigureText } from './Figure';

function Drawing({ plot, zones, ticks, dots, path }: TrendShape): ReactNode {
  const today = useToday();
  return (
    <>
      <Rect {...plot} fill={zones.length > 0 ? colors.card : colors.tealMist} />
      {zones.map(({ y, height, tone }) => (
        <Rect
          key={y}
          x={plot.x}
          width={plot.width}
          y={y}
          height={height}
          fill={tones[tone].fill}
          opacity={0.8}
        />
      ))}
      {ticks.map(({ y, label }) => (
        <G key={label}>
          {zones.length === 0 && (
            <Line
              x1={plot.x}
              x2={plot.x + plot.width}
              y1={y}
              y2={y}
              stroke={colors.white}
              strokeWidth={1.5}
            />
          )}
          <FigureText x={plot.x - 7} y={y + 4} textAnchor="end">
            {label}
          </FigureText>
        </G>
      ))}
      <Path d={path} fill="none" stroke={colors.teal} strokeWidth={2.5} strokeLinejoin="round" />
      {dots.map(({ x, y, day, label, named }, place) => (
        <G key={place}>
          <Circle
            cx={x}
            cy={y}
            r={named ? 5 : 3}
            stroke={colors.teal}
            strokeWidth={2}
            fill={place === dots.length - 1 ? colors.teal : colors.white}
          />
          {named && (
            <FigureText strong x={x} y={y - 11}>
              {label}
            </FigureText>
          )}
          {named && (
            <FigureText x={x} y={plot.y + plot.height + 18}>
              {formatShortDay(day, today)}
            </FigureText>
          )}
        </G>
      ))}
    </>
  );
}

type Props = Trend & {
  /** Names the chart for a screen reader. */ label: string;
  unit?: string;
  height?: number;
};

/** Values over time, on their bands' colours if they have any. */
export function TrendChart({ label, unit, height = 190, ...trend }: Props): ReactNode {
  if (trend.points.length === 0) return null;
  const readings = trend.points.map((point) =>
    [point.label ?? String(point.value), unit, `(${formatDay(point.day)})`].filter(Boolean).join(' '),
  );
  return (
    <Figure label={`${label}: ${readings.join(', ')}`} height={height}>
      {(width) => <Drawing {...trendShape(trend, width, height)} />}
    </Figure>
  );
}
