import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, type Day } from '../dates';
import type { Country } from '../regions';

/**
 * How long a health record usually has to be kept. In New Zealand it is ten years from the last entry. In Australia
 * it is the rule of NSW, Victoria and the ACT: seven years, and at least until the client turns 25.
 */
export function keepUntil(country: Country, dob: Day, lastEntry: Day): Day {
  if (country === 'NZ') return dayOf(addYears(parseISO(lastEntry), 10));
  return dayOf(max([addYears(parseISO(lastEntry), 7), addYears(parseISO(dob), 25)]));
}
