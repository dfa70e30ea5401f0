import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { filterProducts, type Matches, type Sort } from '@domain/catalogue/browse';
import type { Category } from '@domain/catalogue/categories';
import type { FilterValues } from '@domain/catalogue/criteria';
import type { Product } from '@domain/catalogue/product';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import type { ScreenProps } from '@/lib/routes';
import type { CatalogueParams } from '@/lib/routes/catalogue';
import {
  listedProducts,
  MOST_COMPARED,
  readCategory,
  readFilters,
  readList,
  toggled,
  writeFilters,
  writeList,
} from './address';
import { searchIndexOf, useProducts } from './catalogue.api';
import { useMatch, type Match } from './match.vm';
import { usePricing } from './pricing';
import { arrange } from './shelves';

export const NO_FILTERS: FilterValues = { userKg: null, seatWidthCm: null, needsTags: [] };

/** In the address while products are being chosen for comparison and none is ticked yet. */
const NONE_TICKED = 'none';

export type CatalogueModel = {
  products: UseQueryResult<Product[]>;
  isReady: boolean;
  matches: Matches;
  match?: Match;
  clientIsGone: boolean;
  query: string;
  category?: Category;
  filters: FilterValues;
  sort: Sort;
  sorts: Sort[];
  opened: string[];
  /** Set while products are being chosen for comparison. */
  ticked?: Product[];
  set: (params: CatalogueParams) => void;
  search: (query: string) => void;
  filterBy: (filters: FilterValues) => void;
  clear: () => void;
  toggleGroup: (group: string) => void;
  toggleComparing: () => void;
  press: (product: Product) => void;
  compare: () => void;
};

export function useCatalogue({ route, navigation }: ScreenProps<'Catalogue'>): CatalogueModel {
  const params = route.params ?? {};
  const { clientId, weight, width, needs } = params;
  const set = (changes: CatalogueParams): void => navigation.setParams(changes);
  const products = useProducts();
  const { seesPrices, currency } = usePricing();
  const { match, isLoading } = useMatch(clientId);
  // The address follows a moment behind, which is too late for a text box.
  const [query, setQuery] = useState(String(params.q ?? ''));

  const category = readCategory(params.category);
  const filters = match ? NO_FILTERS : readFilters({ weight, width, needs });
  const sorts: Sort[] = [
    ...(match ? (['best'] as const) : []),
    'name',
    'capacity',
    ...(seesPrices ? (['price_low', 'price_high'] as const) : []),
  ];
  const sort = sorts.find((known) => known === params.sort) ?? (match ? 'best' : 'name');
  const found = filterProducts(searchIndexOf(products.data), { ...filters, query, category });

  const ticked = listedProducts(params.compare, products.data);
  const tickedIds = ticked.map(({ id }) => id);

  function tick(id: string): void {
    const ids = toggled(tickedIds, id);
    if (ids.length > MOST_COMPARED) toast.note(i18n.t('catalogue:compare.full'));
    else set({ compare: writeList(ids) ?? NONE_TICKED });
  }

  return {
    products,
    isReady: Boolean(products.data) && !isLoading,
    matches: arrange(found, match?.criteria, sort, currency),
    match,
    clientIsGone: Boolean(clientId) && !match && !isLoading,
    query,
    category,
    filters,
    sort,
    sorts,
    opened: readList(params.show),
    ticked: params.compare ? ticked : undefined,
    set,
    search(text) {
      setQuery(text);
      set({ q: text || undefined });
    },
    filterBy: (next) => set(writeFilters(next)),
    clear() {
      setQuery('');
      set({ q: undefined, category: undefined, ...writeFilters(NO_FILTERS) });
    },
    toggleGroup: (group) => set({ show: writeList(toggled(readList(params.show), group)) }),
    toggleComparing: () => set({ compare: params.compare ? undefined : NONE_TICKED }),
    press: ({ id }) =>
      params.compare
        ? tick(id)
        : navigation.navigate('Product', { productId: id, clientId: match?.clientId }),
    compare: () => navigation.navigate('Compare', { ids: writeList(tickedIds), clientId: match?.clientId }),
  };
}
