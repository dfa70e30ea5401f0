import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@domain/catalogue/product';
import { http } from '@/lib/http';

/** Every active product. */
export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({ queryKey: ['products'], queryFn: () => http.all<Product>('/products') });
}

export type ProductQuery = Pick<UseQueryResult<Product>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

/** From the catalogue, which works offline. Only a product that it lacks, a deactivated one, is fetched alone. */
export function useProduct(id: string | null | undefined): ProductQuery {
  const catalogue = useProducts();
  const listed = catalogue.data?.find((product) => product.id === id);
  const unlisted = Boolean(id && catalogue.data && !listed);
  const alone = useQuery({
    queryKey: ['products', id],
    queryFn: () => http.get<Product>(`/products/${encodeURIComponent(id ?? '')}`),
    enabled: unlisted,
  });
  const { error, fetchStatus, refetch } = unlisted ? alone : catalogue;
  return { data: unlisted ? alone.data : listed, error, fetchStatus, refetch };
}
