import { TZDate } from '@date-fns/tz';
import { dayOf, type Day } from '../dates';
import { countryOf, type Country, type Region } from '../regions';

const USUAL_ZONES: Record<Country, string> = { AU: 'Australia/Sydney', NZ: 'Pacific/Auckland' };

const OTHER_ZONES: Partial<Record<Region, string>> = {
  'AU-NT': 'Australia/Darwin',
  'AU-QLD': 'Australia/Brisbane',
  'AU-SA': 'Australia/Adelaide',
  'AU-TAS': 'Australia/Hobart',
  'AU-VIC': 'Australia/Melbourne',
  'AU-WA': 'Australia/Perth',
  'NZ-CIT': 'Pacific/Chatham',
};

export const zoneOfRegion = (region: Region | null): string =>
  region ? (OTHER_ZONES[region] ?? USUAL_ZONES[countryOf(region)]) : USUAL_ZONES.AU;

/** The day on which an instant falls where the user practises, whatever the server's own zone. */
export const dayInRegion = (instant: Date, region: Region | null): Day =>
  dayOf(new TZDate(instant, zoneOfRegion(region)));
