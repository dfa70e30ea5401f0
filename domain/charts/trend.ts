import type { Tone } from '../brand';
import { daysBetween, type Day } from '../dates';
import { roundTo } from '../numbers';

// Geometry only, so that the screen and the PDF draw the same chart.

export type Reading = { day: Day; value: number; label?: string };
export type Zone = { from: number; to: number; tone: Tone };

export type Trend = {
  /** Oldest first. */
  points: Reading[];
  /** Fitted to the points when absent. */
  range?: { min: number; max: number };
  /** From the lowest values to the highest. */
  zones?: Zone[];
};

export type TrendShape = {
  plot: { x: number; y: number; width: number; height: number };
  zones: { y: number; height: number; tone: Tone }[];
  ticks: { y: number; label: string }[];
  /** A dot is `named`, with its value and date, only where there is room. The newest always is. */
  dots: { x: number; y: number; day: Day; label: string; named: boolean }[];
  path: string;
};

const MARGIN = { left: 32, top: 4, bottom: 24 };
/** Keeps dots and their labels inside the plot. */
const INSET = { side: 30, top: 24, bottom: 12 };
const LABEL_WIDTH = 48;
const LABEL_WIDTH_WITH_YEAR = 76;

function fitted(values: number[]): { min: number; max: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const room = Math.max(1, (most - least) / 4);
  return { min: Math.max(0, Math.floor(least - room)), max: Math.ceil(most + room) };
}

export function trendShape({ points, range, zones = [] }: Trend, width: number, height: number): TrendShape {
  const plot = {
    x: MARGIN.left,
    y: MARGIN.top,
    width: width - MARGIN.left,
    height: height - MARGIN.top - MARGIN.bottom,
  };
  const { min, max } = range ?? fitted(points.map(({ value }) => value));
  const floor = plot.y + plot.height;
  const yOf = (value: number): number =>
    roundTo(
      floor - INSET.bottom - ((value - min) / (max - min || 1)) * (plot.height - INSET.top - INSET.bottom),
      1,
    );

  const days = points.map(({ day }) => daysBetween(points[0]?.day ?? day, day));
  const span = days.at(-1) ?? 0;
  const evenly = (place: number): number => (points.length === 1 ? 0.5 : place / (points.length - 1));
  const dots = points.map(({ day, value, label = String(value) }, place) => {
    const along = span > 0 ? (days[place] ?? 0) / span : evenly(place);
    return {
      x: roundTo(plot.x + INSET.side + along * (plot.width - 2 * INSET.side), 1),
      y: yOf(value),
      day,
      label,
      named: false,
    };
  });
  let taken = Infinity;
  for (const dot of [...dots].reverse()) {
    dot.named = taken - dot.x >= (span < 300 ? LABEL_WIDTH : LABEL_WIDTH_WITH_YEAR);
    if (dot.named) taken = dot.x;
  }

  const shown = zones.filter(({ from, to }) => to > from);
  return {
    plot,
    zones: shown.map(({ from, to, tone }, place) => {
      const top = place === shown.length - 1 ? plot.y : yOf(to);
      return { y: top, height: (place === 0 ? floor : yOf(from)) - top, tone };
    }),
    ticks: [...new Set([min, Math.round((min + max) / 2), max])].map((value) => ({
      y: yOf(value),
      label: String(value),
    })),
    dots,
    path: dots.map(({ x, y }, place) => `${place === 0 ? 'M' : 'L'}${x} ${y}`).join(''),
  };
}
