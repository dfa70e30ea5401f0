import type { UnpricedProduct } from './product';
import { sizeLabel, smallestFirst } from './sizes';

export type Specification = [label: string, value: string];

const withUnit = (figure: number | null | undefined, unit: string): string =>
  figure == null ? '' : `${figure} ${unit}`;

const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

/** The figures that fit is judged on, then the supplier's own rows in their order. */
export function specificationsOf(
  product: Omit<UnpricedProduct, 'id' | 'imageUrls' | 'docUrls'>,
): Specification[] {
  const figures = Object.entries({
    'Maximum user weight': withUnit(product.maxUserKg, 'kg'),
    'Minimum user weight': withUnit(product.minUserKg, 'kg'),
    'Seat width': withUnit(product.seatWidthCm, 'cm'),
    'Seat depth': withUnit(product.seatDepthCm, 'cm'),
    'Other sizes, width × depth': smallestFirst(product.seatSizes).map(sizeLabel).map(unbroken).join(', '),
  }).filter(([, value]) => value);
  const stated = new Set(figures.map(([label]) => label));
  return [...figures, ...Object.entries(product.specs).filter(([label]) => !stated.has(label))];
}

export type ComparedRow = { label: string; values: (string | undefined)[]; differs: boolean };

/** A row for every label that any of the products has, those that they share first. */
export function compareSpecifications(products: UnpricedProduct[]): ComparedRow[] {
  const tables = products.map((product) => new Map(specificationsOf(product)));
  const given = ({ values }: ComparedRow): number => values.filter(Boolean).length;
  return [...new Set(tables.flatMap((table) => [...table.keys()]))]
    .map((label) => {
      const values = tables.map((table) => table.get(label));
      return { label, values, differs: new Set(values).size > 1 };
    })
    .sort((a, b) => given(b) - given(a));
}
