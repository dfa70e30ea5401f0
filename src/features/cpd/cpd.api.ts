import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Certificate } from '@domain/cpd/certificate';
import { http } from '@/lib/http';
import { useKeptQuery, useRecordWriter } from '@/lib/sync';

const CERTIFICATES_KEY = ['certificates'];

export const useCertificates = (): UseQueryResult<Certificate[]> =>
  useKeptQuery({ queryKey: CERTIFICATES_KEY, queryFn: () => http.all<Certificate>('/certificates') });

export const fetchCertificate = (id: string): Promise<Certificate> => http.get(`/certificates/${id}`);

/** Call after the server credits hours. A phone keeps the CPD screen mounted, so it does not refetch on Back. */
export function useCpdRefresh(): () => void {
  const queryClient = useQueryClient();
  const { syncNow } = useRecordWriter();
  return () => {
    void syncNow();
    void queryClient.invalidateQueries({ queryKey: CERTIFICATES_KEY });
  };
}
