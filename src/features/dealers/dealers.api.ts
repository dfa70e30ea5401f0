import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dealer, PostcodeAnswer } from '@domain/dealers/dealer';
import { POSTCODE } from '@domain/dealers/geography';
import type { Country } from '@domain/regions';
import { http } from '@/lib/http';

/** The whole directory, so that sorting by distance needs no position on the server. */
export const useDealers = (): UseQueryResult<Dealer[]> =>
  useQuery({ queryKey: ['dealers'], queryFn: () => http.all<Dealer>('/dealers') });

export const useDealer = (id: string | undefined): UseQueryResult<Dealer> =>
  useQuery({
    queryKey: ['dealers', id],
    queryFn: () => http.get<Dealer>(`/dealers/${encodeURIComponent(id ?? '')}`),
    enabled: Boolean(id),
  });

export const usePostcode = (postcode: string, country: Country): UseQueryResult<PostcodeAnswer> =>
  useQuery({
    queryKey: ['dealers', country, postcode],
    queryFn: () => http.get<PostcodeAnswer>('/dealers', { postcode, country }),
    enabled: POSTCODE.test(postcode),
  });
