import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as typesetter from './typesetter';

export type Typesetter = typeof typesetter;

export const loadTypesetter = (): Promise<Typesetter> => import('./typesetter');

export const useTypesetter = (): UseQueryResult<Typesetter> =>
  useQuery({
    queryKey: ['typesetter'],
    queryFn: loadTypesetter,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
