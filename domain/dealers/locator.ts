import { countryOf, REGIONS, type Region } from '../regions';
import { compareNames } from '../text';
import type { Dealer } from './dealer';
import { nearestFirst, type Point } from './geography';

export type Located = Dealer & { km?: number };

export type DealerGroup = {
  kind: 'nearest' | 'overBorder' | 'region' | 'serving' | 'instead' | 'elsewhere';
  dealers: Located[];
};

const MOST_FROM_OUTSIDE = 4;

function groupsAround(sorted: Located[], region: Region): DealerGroup[] {
  const inside = sorted.filter((dealer) => dealer.region === region);
  const outside = sorted.filter((dealer) => dealer.region !== region);
  const nearer = sorted.slice(0, inside[0] && sorted.indexOf(inside[0])).slice(0, MOST_FROM_OUTSIDE);
  return [
    { kind: inside.length > 0 ? 'overBorder' : 'instead', dealers: nearer },
    { kind: 'region', dealers: inside },
    {
      kind: 'serving',
      dealers: outside.filter((dealer) => dealer.regionsServed.includes(region) && !nearer.includes(dealer)),
    },
  ];
}

function groupsByName(dealers: Dealer[], home: Region): DealerGroup[] {
  const abroad = ({ region }: Dealer): number => Number(countryOf(region) !== countryOf(home));
  const sorted = [...dealers].sort(
    (a, b) => abroad(a) - abroad(b) || compareNames(a.region, b.region) || compareNames(a.name, b.name),
  );
  return [
    { kind: 'region', dealers: sorted.filter(({ region }) => region === home) },
    { kind: 'elsewhere', dealers: sorted.filter(({ region }) => region !== home) },
  ];
}

type Known = { place?: Point & { region: Region }; position?: Point; home: Region };

/** Orders the directory by the best that is known: a searched postcode, the device's position, or the user's region. */
export function arrangeDealers(dealers: Dealer[], { place, position, home }: Known): DealerGroup[] {
  if (place) return groupsAround(nearestFirst(dealers, place), place.region);
  return position
    ? [{ kind: 'nearest', dealers: nearestFirst(dealers, position) }]
    : groupsByName(dealers, home);
}

/** The first few of a list, without one so much further that a map holding it would lose the rest. */
export function closeAtHand(sorted: Located[]): Located[] {
  const reach = 2 * (sorted[0]?.km ?? 0) + 30;
  return sorted.slice(0, 5).filter(({ km = 0 }) => km <= reach);
}

/** "Artarmon, NSW" or "Penrose, Auckland" */
export const whereabouts = ({ suburb, region }: Pick<Dealer, 'suburb' | 'region'>): string =>
  [...new Set([suburb, countryOf(region) === 'AU' && suburb ? region.slice(3) : REGIONS[region]])]
    .filter(Boolean)
    .join(', ');
