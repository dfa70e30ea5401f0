import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Query } from '@/lib/queries';
import { indexProducts } from '@domain/catalogue/browse';
import type { Product } from '@domain/catalogue/product';
import { ApiError } from '@/lib/api-error';
import { http } from '@/lib/http';
import { useKeptQuery } from '@/lib/sync';
import { refetchMe } from '../auth/auth.api';
import { productsKey, usePricing } from './pricing';

const FRESH_FOR_MS = 60_000;

/** The server can know of a verification before the app does. Those prices must not land in the unpriced cache. */
function cacheable(product: Product, seesPrices: boolean): Product {
  return seesPrices ? product : { ...product, priceAud: undefined, priceNzd: undefined };
}

/** Every active product. The last answer is kept for use offline. */
export function useProducts(): UseQueryResult<Product[]> {
  const { seesPrices } = usePricing();
  const queries = useQueryClient();
  // The catalogue is too large to fetch for every screen, but who may see its prices is cheap to ask.
  useEffect(() => void refetchMe(queries), [queries]);
  return useKeptQuery({
    queryKey: productsKey(seesPrices),
    queryFn: async () =>
      (await http.all<Product>('/products')).map((product) => cacheable(product, seesPrices)),
    staleTime: FRESH_FOR_MS,
  });
}

async function fetchUnlisted(id: string, seesPrices: boolean): Promise<Product | null> {
  try {
    return cacheable(await http.get(`/products/${encodeURIComponent(id)}`), seesPrices);
  } catch (error) {
    if (error instanceof ApiError && ['not_found', 'invalid'].includes(error.code)) return null;
    throw error;
  }
}

/**
 * From the catalogue, which works offline. Only products that it lacks, deactivated ones, are fetched alone.
 * An unknown id is left out.
 */
export function useProductsById(ids: string[]): Query<Product[]> {
  const { seesPrices } = usePricing();
  const catalogue = useProducts();
  const listed = catalogue.data?.filter(({ id }) => ids.includes(id));
  const unlisted = listed
    ? [...new Set(ids)].filter((id) => !listed.some((product) => product.id === id))
    : [];
  const alone = useQueries({
    queries: unlisted.map((id) => ({
      queryKey: [...productsKey(seesPrices), id],
      queryFn: () => fetchUnlisted(id, seesPrices),
    })),
  });
  const awaited = ids.length > 0 ? [catalogue, ...alone].find(({ data }) => data === undefined) : undefined;
  const found = [...(listed ?? []), ...alone.flatMap(({ data }) => data ?? [])];
  return {
    data: awaited ? undefined : ids.flatMap((id) => found.find((product) => product.id === id) ?? []),
    error: awaited?.error ?? null,
    fetchStatus: awaited?.fetchStatus ?? 'idle',
    refetch: (awaited ?? catalogue).refetch,
  };
}

/** Null when there is no such product. */
export function useProduct(id: string | null | undefined): Query<Product | null> {
  const lookup = useProductsById(id ? [id] : []);
  return { ...lookup, data: id && lookup.data ? (lookup.data[0] ?? null) : undefined };
}

type SearchIndex = ReturnType<typeof indexProducts>;

const indexes = new WeakMap<Product[], SearchIndex>();

/** Built once for each answer, however often a screen is left and opened again. */
export function searchIndexOf(products: Product[] = []): SearchIndex {
  const index = indexes.get(products) ?? indexProducts(products);
  indexes.set(products, index);
  return index;
}
