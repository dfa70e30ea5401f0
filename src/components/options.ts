import { COUNTRIES, countryOf, REGIONS } from '@domain/regions';
import { keysOf } from '@domain/terms';
import type { IconName } from './Icon';

export type Option<T extends string | number = string> = {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Searched, but not shown. */
  keywords?: string;
};

export const optionsOf = <T extends string>(terms: Record<T, string>): Option<T>[] =>
  keysOf(terms).map((value) => ({ value, label: terms[value] }));

export const REGION_OPTIONS = optionsOf(REGIONS).map((option) => ({
  ...option,
  detail: COUNTRIES[countryOf(option.value)],
  keywords: option.value,
}));
