import type { UseQueryResult } from '@tanstack/react-query';
import type { Dealer, Place } from '@domain/dealers/dealer';
import { POSTCODE, type Point } from '@domain/dealers/geography';
import { arrangeDealers, type DealerGroup, type Located } from '@domain/dealers/locator';
import type { DealerService } from '@domain/dealers/services';
import { COUNTRIES, countryOf, REGIONS, type Country, type Region } from '@domain/regions';
import { keysOf } from '@domain/terms';
import { i18n } from '@/i18n';
import { useMe } from '@/lib/me';
import { useDealers, usePostcode } from './dealers.api';
import { usePosition, type Position } from './position';

export type PlaceSearch = { postcode?: string; country?: string };

/** A dealer in a list. The first of each group carries the group's heading. */
export type Entry = { dealer: Located; heading?: string };

export type Locator = {
  postcode: string;
  country: Country;
  position: Position;
  place?: Place;
  namesake?: Place | null;
  origin?: Point;
  /** Every dealer that offers the service, whether or not the search lists it. */
  offered: Dealer[];
  entries: Entry[];
  /** The request that the list is waiting for, or that failed. */
  awaited?: UseQueryResult<unknown>;
};

const entriesOf = (groups: DealerGroup[], region: Region): Entry[] =>
  groups.flatMap(({ kind, dealers }) =>
    dealers.map((dealer, place) => ({
      dealer,
      heading: place === 0 ? i18n.t(`dealers:groups.${kind}`, { region: REGIONS[region] }) : undefined,
    })),
  );

/** A postcode's answer is newer than the directory, so it replaces that region's part. */
const withRegion = (directory: Dealer[], region: Region | undefined, items: Dealer[] = []): Dealer[] => [
  ...items,
  ...directory.filter((dealer) => dealer.region !== region),
];

export function useLocator({ postcode = '', country: asked }: PlaceSearch, service?: DealerService): Locator {
  const home = useMe().region;
  const country = keysOf(COUNTRIES).find((code) => code === asked) ?? countryOf(home);
  const directory = useDealers();
  const answer = usePostcode(postcode, country);
  const position = usePosition({ ask: postcode === '' });

  const place = answer.data?.place;
  const awaited = [directory, ...(POSTCODE.test(postcode) ? [answer] : [])].find(({ data }) => !data);
  const offered = withRegion(directory.data ?? [], place?.region, answer.data?.items).filter(
    ({ services }) => !service || services.includes(service),
  );
  const entries = awaited
    ? []
    : entriesOf(arrangeDealers(offered, { place, position: position.point, home }), place?.region ?? home);
  return {
    postcode,
    country,
    position,
    place,
    namesake: answer.data?.namesake,
    origin: place ?? position.point,
    offered,
    entries,
    awaited,
  };
}
