import { eastward, type Point } from '@domain/dealers/geography';

export type MapPin = Point & { id: string; name: string };

export type MapProps = {
  pins: MapPin[];
  /** What to bring into view. The map moves when this changes, and is otherwise the user's to pan. */
  frame: Point[];
  /** Where distances are measured from. */
  origin?: Point;
  selectedId?: string;
  onSelect?: (id: string) => void;
  /** A press on the map itself. Only the web map reports it. */
  onPlace?: (point: Point) => void;
  /** Leaves dragging and the wheel to the page, for a map inside something that scrolls. */
  still?: boolean;
};

export const MAP_COLORS = {
  sea: '#b5dae6',
  coast: '#8db4c4',
  land: '#e1edd2',
  urban: '#fbf8f1',
  border: '#9aa88a',
  town: '#1f2937',
  suburb: '#55595f',
};

/** Beyond the last, the bundled coast turns angular. */
export const ZOOMS = { least: 2, framed: 11, most: 12 };

// prettier-ignore
const BOTH_COUNTRIES: Point[] = [{ lat: -11, lng: 114 }, { lat: -46.5, lng: 178 }];

export type Bounds = Record<'north' | 'south' | 'west' | 'east', number>;

export function boundsOf(points: Point[]): Bounds {
  const shown = points.length > 0 ? points : BOTH_COUNTRIES;
  const lats = shown.map(({ lat }) => lat);
  const lngs = shown.map(({ lng }) => eastward(lng));
  return {
    north: Math.max(...lats),
    south: Math.min(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
}

/** A teardrop in a 44-unit square, with its tip at the middle of the bottom edge. */
export const PIN_PATH = 'M22 42C16 34 9 28.5 9 20a13 13 0 0 1 26 0c0 8.5-7 14-13 22z';

export const ORIGIN_DOT = {
  backgroundColor: '#2563eb',
  boxShadow: '0 0 0 3px #ffffff, 0 0 0 11px rgba(37, 99, 235, 0.18)',
};
