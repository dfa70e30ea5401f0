import { eastward, type Point } from '@domain/dealers/geography';
import { fonts } from '@/styles';
import table from '../../../../assets/geo/labels.json';
import type { Spot } from './clusters';
import { MAP_COLORS } from './map-props';

type Row = [name: string, lat: number, lng: number, fromZoom: number];
type Box = Record<'x' | 'y' | 'width' | 'height', number>;

export type Viewport = {
  zoom: number;
  width: number;
  height: number;
  toScreen: (point: Point) => { x: number; y: number };
};

const LOOKS = {
  city: { fontSize: 14, fontFamily: fonts.heavy, color: MAP_COLORS.town },
  town: { fontSize: 12, fontFamily: fonts.semibold, color: MAP_COLORS.town },
  suburb: { fontSize: 11, fontFamily: fonts.regular, color: MAP_COLORS.suburb },
};
const CLEAR = { x: 18, y: 16 };
/** A name sits on its place, or below a pin that covers it, or above. */
const DROPS = [0, 14, 28, -30];

export type Label = Point & { name: string; drop: number; look: typeof LOOKS.town };

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** A name grows as the map zooms past the level at which it first appeared. */
function lookOf(fromZoom: number, zoom: number): Label['look'] {
  if (fromZoom <= 6 && zoom - fromZoom >= 2) return LOOKS.city;
  return fromZoom <= 3 || (fromZoom <= 9 && zoom - fromZoom >= 1) ? LOOKS.town : LOOKS.suburb;
}

/** Place names for a view, most important first, skipping any that would touch a pin or another name. */
export function placeLabels(
  { zoom, width, height, toScreen }: Viewport,
  spots: Spot[],
  origin?: Point,
): Label[] {
  const taken: Box[] = spots.map((spot) => {
    const { x, y } = toScreen(spot);
    return { x, y: 'pin' in spot ? y - 19 : y, width: 34, height: 38 };
  });
  if (origin) taken.push({ ...toScreen(origin), width: 18, height: 14 });
  const labels: Label[] = [];
  for (const [name, lat, lng, fromZoom] of table.labels as Row[]) {
    if (fromZoom > zoom + 0.5) break;
    const point = { lat, lng: eastward(lng) };
    const { x, y } = toScreen(point);
    const look = lookOf(fromZoom, zoom);
    const box = { x, y, width: name.length * look.fontSize * 0.58, height: look.fontSize };
    if (x < box.width / 2 || x > width - box.width / 2 || y < box.height || y > height - box.height) continue;
    const drops = look === LOOKS.suburb ? DROPS.slice(0, 2) : DROPS;
    const drop = drops.find((down) => !taken.some((other) => overlap({ ...box, y: y + down }, other)));
    if (drop === undefined) continue;
    taken.push({ x, y: y + drop, width: box.width + 2 * CLEAR.x, height: box.height + 2 * CLEAR.y });
    labels.push({ ...point, name, drop, look });
  }
  return labels;
}
