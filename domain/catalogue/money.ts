import { countryOf, type Region } from '../regions';
import type { Product } from './product';

export type Currency = 'AUD' | 'NZD';

export const ON_APPLICATION = 'Price on application';

const CENTS = new Intl.NumberFormat('en-AU', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

export const currencyOf = (region: Region): Currency => (countryOf(region) === 'NZ' ? 'NZD' : 'AUD');

/** Null when there is none in that currency. The other currency never stands in. */
export const priceIn = (product: Pick<Product, 'priceAud' | 'priceNzd'>, currency: Currency): number | null =>
  (currency === 'NZD' ? product.priceNzd : product.priceAud) ?? null;

/** $1,250.00 */
export const formatDollars = (amount: number): string => `$${CENTS.format(amount)}`;
