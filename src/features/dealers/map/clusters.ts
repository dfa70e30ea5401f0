import Supercluster from 'supercluster';
import { eastward, type Point } from '@domain/dealers/geography';
import { ZOOMS, type Bounds, type MapPin } from './map-props';

/** One pin, or several that are too close to tell apart until the map reaches `opensAt`. */
export type Spot = Point & { key: string } & ({ pin: MapPin } | { count: number; opensAt: number });

const spotOf = (pin: MapPin): Spot => ({ key: pin.id, lat: pin.lat, lng: eastward(pin.lng), pin });

/** Gives the spots in a view. The selected pin always stands alone. */
export function clusterPins(pins: MapPin[], selectedId?: string): (bounds: Bounds, zoom: number) => Spot[] {
  const selected = pins.filter(({ id }) => id === selectedId).map(spotOf);
  const index = new Supercluster<MapPin>({ radius: 38, extent: 256, maxZoom: ZOOMS.most - 1 }).load(
    pins
      .filter(({ id }) => id !== selectedId)
      .map((pin) => ({
        type: 'Feature',
        properties: pin,
        geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      })),
  );
  return ({ west, south, east, north }, zoom) =>
    index
      .getClusters([west, south, east, north], Math.floor(zoom))
      .map(({ properties, geometry }): Spot => {
        if (!('cluster' in properties)) return spotOf(properties);
        const [lng = 0, lat = 0] = geometry.coordinates;
        const opensAt = index.getClusterExpansionZoom(properties.cluster_id);
        return { key: `${lat} ${lng}`, lat, lng: eastward(lng), count: properties.point_count, opensAt };
      })
      .concat(selected);
}
