import { matchProducts, sortListings, type Listing, type Matches, type Sort } from '@domain/catalogue/browse';
import type { FitCriteria } from '@domain/catalogue/fit';
import type { Currency } from '@domain/catalogue/money';
import type { Product } from '@domain/catalogue/product';

const FOLDED = ['otherNeeds', 'excluded'] as const;

export type Fold = { group: (typeof FOLDED)[number]; count: number; isOpen: boolean };

/** One item of the virtualised list: a row of the grid, or the heading of a group that can be unfolded. */
export type Shelf = { key: string } & ({ listings: Listing[] } | Fold);

export function arrange(
  products: Product[],
  person: FitCriteria | undefined,
  sort: Sort,
  currency: Currency,
): Matches {
  const { suited, otherNeeds, excluded } = person
    ? matchProducts(products, person)
    : { suited: products.map((product) => ({ product })), otherNeeds: [], excluded: [] };
  const sorted = (listings: Listing[]): Listing[] => sortListings(listings, sort, currency);
  return { suited: sorted(suited), otherNeeds: sorted(otherNeeds), excluded: sorted(excluded) };
}

export function shelvesOf(matches: Matches, opened: string[], columns: number): Shelf[] {
  const rows = (group: keyof Matches): Shelf[] =>
    Array.from({ length: Math.ceil(matches[group].length / columns) }, (_, row) => ({
      key: `${group} ${row}`,
      listings: matches[group].slice(row * columns, (row + 1) * columns),
    }));
  const folds = FOLDED.filter((group) => matches[group].length > 0).flatMap((group) => {
    const isOpen = opened.includes(group);
    return [{ key: group, group, count: matches[group].length, isOpen }, ...(isOpen ? rows(group) : [])];
  });
  return [...rows('suited'), ...folds];
}
