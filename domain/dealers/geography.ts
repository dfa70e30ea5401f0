import haversine from 'haversine-distance';

export type Point = { lat: number; lng: number };

export const POSTCODE = /^\d{4}$/;

/** The Chatham Islands lie past 180°. This draws them east of New Zealand, not at the far edge of the map. */
export const eastward = (lng: number): number => (lng < 0 ? lng + 360 : lng);

export const kmBetween = (from: Point, to: Point): number => haversine(from, to) / 1000;

export function nearestFirst<T extends Point>(places: T[], origin: Point): (T & { km: number })[] {
  return places.map((place) => ({ ...place, km: kmBetween(origin, place) })).sort((a, b) => a.km - b.km);
}

/** No finer than a postcode's centre or a coarse position can bear. */
export function formatKm(km: number): string {
  if (km < 1) return 'Under 1 km';
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km).toLocaleString('en-AU')} km`;
}
