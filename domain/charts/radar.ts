import { roundTo } from '../numbers';

export type Radar = { x: number; y: number; radius: number; spokes: number; max: number };

/** Where a value falls on a spoke. Spokes run clockwise, and none is upright, so that top labels do not collide. */
export function radarSpot(
  { x, y, radius, spokes, max }: Radar,
  spoke: number,
  value: number,
): { x: number; y: number } {
  const angle = (2 * Math.PI * (spoke + 0.5)) / spokes;
  const reach = (radius * value) / max;
  return { x: roundTo(x + reach * Math.sin(angle), 1), y: roundTo(y - reach * Math.cos(angle), 1) };
}

/** The corners of a polygon, as SVG takes them. */
export const radarOutline = (radar: Radar, values: number[]): string =>
  values
    .map((value, spoke) => radarSpot(radar, spoke, value))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
