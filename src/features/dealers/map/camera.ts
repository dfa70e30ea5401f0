import type { Position } from 'geojson';
import { eastward, type Point } from '@domain/dealers/geography';
import type { Viewport } from './labels';
import { ZOOMS, type Bounds } from './map-props';

// Web Mercator, for the map that the app draws by itself.

export type Size = { width: number; height: number };
export type Camera = Point & { zoom: number };

const RADIANS = Math.PI / 180;
const PIXELS_PER_DEGREE = 256 / 360;
const MARGIN = 56;

const northing = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const latitudeOf = (up: number): number => Math.atan(Math.sinh(up * RADIANS)) / RADIANS;
const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export const zoomed = (camera: Camera, step: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + step, ZOOMS.least, ZOOMS.most),
});

/** The camera moved right and down by so many points. */
export function panned({ lat, lng, zoom }: Camera, right: number, down: number): Camera {
  const scale = PIXELS_PER_DEGREE * 2 ** zoom;
  return { lat: clamp(latitudeOf(northing(lat) - down / scale), -80, 80), lng: lng + right / scale, zoom };
}

export function cameraOn({ north, south, west, east }: Bounds, { width, height }: Size): Camera {
  const room = (side: number): number => Math.max(1, side - 2 * MARGIN);
  const scale = Math.min(room(width) / (east - west), room(height) / (northing(north) - northing(south)));
  const zoom = clamp(Math.log2(scale / PIXELS_PER_DEGREE), ZOOMS.least, ZOOMS.framed);
  return { lat: latitudeOf((northing(north) + northing(south)) / 2), lng: (west + east) / 2, zoom };
}

export function viewOf(camera: Camera, { width, height }: Size): Viewport & Bounds {
  const scale = PIXELS_PER_DEGREE * 2 ** camera.zoom;
  const middle = northing(camera.lat);
  const { lat: north, lng: west } = panned(camera, -width / 2, -height / 2);
  const { lat: south, lng: east } = panned(camera, width / 2, height / 2);
  const toScreen: Viewport['toScreen'] = ({ lat, lng }) => ({
    x: width / 2 + (eastward(lng) - camera.lng) * scale,
    y: height / 2 - (northing(lat) - middle) * scale,
  });
  return { zoom: camera.zoom, width, height, north, south, west, east, toScreen };
}

/** An SVG path of what is in view. Points outside slide to the edge, and those that add nothing are dropped. */
export function pathOf(lines: Position[][], { width, height, toScreen }: Viewport): string {
  const beyond = (value: number, side: number): boolean => value < 0 || value > side;
  return lines
    .map((line) => {
      const steps: string[] = [];
      let last = { x: Infinity, y: Infinity };
      for (const [lng = 0, lat = 0] of line) {
        const exact = toScreen({ lat, lng });
        const [x, y] = [clamp(exact.x, -60, width + 60), clamp(exact.y, -60, height + 60)];
        const finest = beyond(x, width) || beyond(y, height) ? 30 : 1.5;
        if (Math.abs(x - last.x) + Math.abs(y - last.y) < finest) continue;
        steps.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
        last = { x, y };
      }
      return steps.length > 1 ? `M${steps.join('L')}` : '';
    })
    .join('');
}
