import type { Place } from '@domain/dealers/dealer';
import { POSTCODE } from '@domain/dealers/geography';
import { countryOf, type Country, type Region } from '@domain/regions';
import table from '../../../assets/geo/postcodes.json';

/** An Australian row is one postcode; a New Zealand row is a postal district. */
type Range = [from: string, to: string, region: Region, locality: string, lat: number, lng: number];

const RANGES = table.ranges as Range[];

export function placeOfPostcode(postcode: string, country: Country): Place | null {
  if (!POSTCODE.test(postcode)) return null;
  const range = RANGES.find(
    ([from, to, region]) => from <= postcode && postcode <= to && countryOf(region) === country,
  );
  if (!range) return null;
  const [, , region, locality, lat, lng] = range;
  return { postcode, country, region, locality, lat, lng };
}
