import type { UseQueryResult } from '@tanstack/react-query';
import type { Certificate } from '@domain/cpd/certificate';
import { http } from '@/lib/http';
import { useKeptQuery } from '@/lib/sync';

export const useCertificates = (): UseQueryResult<Certificate[]> =>
  useKeptQuery({ queryKey: ['certificates'], queryFn: () => http.all<Certificate>('/certificates') });

export const fetchCertificate = (id: string): Promise<Certificate> => http.get(`/certificates/${id}`);
