import type { Point } from '@domain/dealers/geography';
import { colors, fonts } from '@/styles';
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
  dealer: { fontSize: 12, fontFamily: fonts.heavy, color: colors.teal },
  city: { fontSize: 14, fontFamily: fonts.heavy, color: MAP_COLORS.town },
  town: { fontSize: 12, fontFamily: fonts.semibold, color: MAP_COLORS.town },
  suburb: { fontSize: 11, fontFamily: fonts.regular, color: MAP_COLORS.suburb },
};
/** On a small or distant map, dealers' names would crowd out the places. */
const DEALER_NAMES_FROM = { width: 480, zoom: 8.5 };
const CLEAR = { x: 18, y: 16 };
/** A name sits on its place, or below a pin that covers it, or above. */
const DROPS = [0, 18, 30, -30];

export type Label = Point & { name: string; drop: number; look: typeof LOOKS.town };

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** A name grows as the map zooms past the level at which it first appeared. */
function lookOf(fromZoom: number, zoom: number): Label['look'] {
  if (fromZoom <= 6 && zoom - fromZoom >= 2) return LOOKS.city;
  return fromZoom <= 3 || (fromZoom <= 9 && zoom - fromZoom >= 1) ? LOOKS.town : LOOKS.suburb;
}

const boxOf = ({ name, look }: Pick<Label, 'name' | 'look'>, { x, y }: Pick<Box, 'x' | 'y'>): Box => ({
  x,
  y,
  width: name.length * look.fontSize * 0.56,
  height: look.fontSize,
});

/** The pins, the zoom buttons and the credit. */
function obstacles({ width, height, toScreen }: Viewport, spots: Spot[], origin?: Point): Box[] {
  const marks = spots.map((spot) => {
    const { x, y } = toScreen(spot);
    return 'pin' in spot ? { x, y: y - 24, width: 36, height: 48 } : { x, y, width: 40, height: 40 };
  });
  return [
    ...marks,
    ...(origin ? [{ ...toScreen(origin), width: 22, height: 22 }] : []),
    { x: width - 32, y: 54, width: 56, height: 100 },
    { x: width - 120, y: height - 8, width: 240, height: 20 },
  ];
}

/** The names in a view, most important first, skipping any that would touch a pin or another name. */
export function placeLabels(view: Viewport, spots: Spot[], origin?: Point): Label[] {
  const { zoom, width, height, toScreen } = view;
  const taken = obstacles(view, spots, origin);
  const labels: Label[] = [];

  function tryToPlace(label: Omit<Label, 'drop'>, drops: number[]): void {
    const box = boxOf(label, toScreen(label));
    const { x, y } = box;
    if (x < box.width / 2 || x > width - box.width / 2 || y < box.height || y > height - box.height) return;
    const drop = drops.find((down) => !taken.some((other) => overlap({ ...box, y: y + down }, other)));
    if (drop === undefined) return;
    taken.push({ x, y: y + drop, width: box.width + 2 * CLEAR.x, height: box.height + 2 * CLEAR.y });
    labels.push({ ...label, drop });
  }

  if (width >= DEALER_NAMES_FROM.width && zoom >= DEALER_NAMES_FROM.zoom) {
    for (const { lat, lng, ...spot } of [...spots].reverse()) {
      if ('pin' in spot) tryToPlace({ lat, lng, name: spot.pin.name, look: LOOKS.dealer }, [8]);
    }
  }
  for (const [name, lat, lng, fromZoom] of table.labels as Row[]) {
    if (fromZoom > zoom + 0.5) break;
    const look = lookOf(fromZoom, zoom);
    tryToPlace({ lat, lng, name, look }, look === LOOKS.suburb ? DROPS.slice(0, 2) : DROPS);
  }
  return labels;
}
