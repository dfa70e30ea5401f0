import { CATEGORIES, type Category } from '@domain/catalogue/categories';
import { filtersSchema, type FilterValues } from '@domain/catalogue/criteria';
import type { Product } from '@domain/catalogue/product';
import { keysOf, NEEDS_TAGS } from '@domain/terms';
import type { CatalogueParams } from '@/lib/routes/catalogue';

// Anyone can type an address, so whatever cannot be read in one is ignored.

export const MOST_COMPARED = 3;

export const readList = (param?: string): string[] =>
  [...new Set(String(param ?? '').split(','))].filter(Boolean);

export const writeList = (items: string[]): string | undefined => items.join(',') || undefined;

export const toggled = (items: string[], item: string): string[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** The products to compare, in the order that the address lists them. */
export const listedProducts = (param?: string, catalogue: Product[] = []): Product[] =>
  readList(param)
    .flatMap((id) => catalogue.find((product) => product.id === id) ?? [])
    .slice(0, MOST_COMPARED);

export const readCategory = (param?: string): Category | undefined =>
  keysOf(CATEGORIES).find((category) => category === param);

export const readFilters = ({ weight, width, needs }: CatalogueParams): FilterValues => ({
  userKg: filtersSchema.shape.userKg.safeParse(Number(weight)).data ?? null,
  seatWidthCm: filtersSchema.shape.seatWidthCm.safeParse(Number(width)).data ?? null,
  needsTags: keysOf(NEEDS_TAGS).filter((tag) => readList(needs).includes(tag)),
});

export const writeFilters = ({ userKg, seatWidthCm, needsTags }: FilterValues): CatalogueParams => ({
  weight: userKg?.toString(),
  width: seatWidthCm?.toString(),
  needs: writeList(needsTags),
});
