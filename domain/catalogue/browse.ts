import { NEEDS_TAGS, type NeedsTag } from '../terms';
import { compareNames, fold, searchWords } from '../text';
import { CATEGORIES, type Category } from './categories';
import { fitOf, GRAVITY, weightFinding, type Fit, type FitCriteria } from './fit';
import { priceIn, type Currency } from './money';
import type { Product } from './product';
import { seatSizesOf } from './sizes';

/** An 18-inch seat is sold as 45 cm by one maker and 46 cm by another. */
export const SEAT_WIDTH_LEEWAY_CM = 1;

export type Filters = {
  query?: string;
  category?: Category;
  userKg?: number | null;
  /** The equipment's own width, unlike a client's hip width. */
  seatWidthCm?: number | null;
  needsTags?: NeedsTag[];
};

export type Sort = 'best' | 'name' | 'capacity' | 'price_low' | 'price_high';

export type Listing = { product: Product; fit?: Fit };

type Indexed = { product: Product; words: string };

// Search matches the starts of words, or "air" would find every chair and "heel" every wheel. These count as starts.
const COMPOUND_ENDING = /\B(chair|rest)/g;

/** Does once, when the catalogue arrives, the work that every keystroke would otherwise repeat. */
export const indexProducts = (products: Product[]): Indexed[] =>
  [...products]
    .sort((a, b) => compareNames(a.name, b.name))
    .map((product) => {
      const { name, sku, category, summary, needsTags } = product;
      const code = sku ?? '';
      const needs = needsTags.map((tag) => NEEDS_TAGS[tag]);
      const text = [name, code, code.replace(/\W/g, ''), CATEGORIES[category], summary, ...needs];
      return { product, words: ` ${fold(text.join(' ')).replace(COMPOUND_ENDING, '$& $&')}` };
    });

const carries = (product: Product, kg: number): boolean =>
  ['fits', 'check'].includes(weightFinding(product, kg).verdict);

const comesInWidth = (product: Product, cm: number): boolean =>
  seatSizesOf(product).some(
    ({ widthCm }) => widthCm != null && Math.abs(widthCm - cm) <= SEAT_WIDTH_LEEWAY_CM,
  );

/** In order of name. A product that lacks a figure never passes the filter on that figure. */
export function filterProducts(index: Indexed[], filters: Filters): Product[] {
  const { query = '', category, userKg, seatWidthCm, needsTags = [] } = filters;
  // A plural finds the singular too.
  const starts = searchWords(query).map((word) => ` ${word.replace(/(...)e?s$/, '$1')}`);
  return index
    .filter(
      ({ product, words }) =>
        (!category || product.category === category) &&
        starts.every((start) => words.includes(start)) &&
        (needsTags.length === 0 || needsTags.some((tag) => product.needsTags.includes(tag))) &&
        (seatWidthCm == null || comesInWidth(product, seatWidthCm)) &&
        (userKg == null || carries(product, userKg)),
    )
    .map(({ product }) => product);
}

const UNKNOWN = Number.MAX_SAFE_INTEGER;

/** Lowest first. A missing figure goes last in either direction. */
const RANKS: Record<Sort, (listing: Listing, currency: Currency) => number> = {
  best: ({ fit }) => (fit ? GRAVITY[fit.verdict] - 10 * fit.needsMet.length : 0),
  name: () => 0,
  capacity: ({ product }) => -(product.maxUserKg ?? 0),
  price_low: ({ product }, currency) => priceIn(product, currency) ?? UNKNOWN,
  price_high: ({ product }, currency) => -(priceIn(product, currency) ?? 0),
};

/** Ties keep the order that they came in. */
export const sortListings = (listings: Listing[], sort: Sort, currency: Currency): Listing[] =>
  [...listings].sort((a, b) => RANKS[sort](a, currency) - RANKS[sort](b, currency));

export type Matches = Record<'suited' | 'otherNeeds' | 'excluded', Listing[]>;

/** Splits products three ways, so that those not offered can still be shown with the reason. */
export function matchProducts(products: Product[], person: FitCriteria): Matches {
  const matches: Matches = { suited: [], otherNeeds: [], excluded: [] };
  for (const product of products) {
    const fit = fitOf(product, person);
    const wanted = person.needsTags.length === 0 || fit.needsMet.length > 0;
    const group = wanted ? matches.suited : matches.otherNeeds;
    (fit.verdict === 'excluded' ? matches.excluded : group).push({ product, fit });
  }
  return matches;
}
