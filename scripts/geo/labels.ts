import { kmBetween } from '@domain/dealers/geography';
import { compact, nameKey, type Town } from './sources';

type Label = [name: string, lat: number, lng: number, fromZoom: number];

/** The width of a label at zoom 0, in these latitudes. */
const LABEL_KM = 5000;
// prettier-ignore
const ZOOM_BY_POPULATION = [[120_000, 2], [20_000, 4], [4000, 5], [1000, 6], [0, 7]] as const;

/** How far a town is from any larger one. `towns` is largest first. */
export const standingKm = (town: Town, towns: Town[]): number =>
  towns
    .slice(0, towns.indexOf(town))
    .reduce((least, larger) => Math.min(least, kmBetween(town, larger)), Infinity);

/**
 * Names in order of importance. Each appears at the zoom that gives it room beside its larger neighbour, so
 * Alice Springs comes before Parramatta. `spellings` restores the macrons that GeoNames leaves out.
 */
export function rankLabels(towns: Town[], spellings: string[]): Label[] {
  const respelt = new Map(spellings.map((name) => [nameKey(name), name]));
  return towns
    .map((town): Label => {
      const bySize = ZOOM_BY_POPULATION.find(([least]) => town.population >= least)?.[1] ?? 0;
      const byRoom = Math.round(Math.log2(LABEL_KM / standingKm(town, towns)));
      return [respelt.get(nameKey(town.name)) ?? town.name, ...compact(town), Math.max(bySize, byRoom)];
    })
    .filter(([name, , , fromZoom]) => fromZoom <= 12 && !/National Park|Centre|District/i.test(name))
    .sort((a, b) => a[3] - b[3]);
}
