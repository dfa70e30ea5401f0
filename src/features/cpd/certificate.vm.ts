import type { Certificate } from '@domain/cpd/certificate';
import { certificateFileName } from '@domain/cpd/file-names';
import { sharePdf } from '@/lib/documents';
import { fetchCertificate, useCertificates } from './cpd.api';

export const shareCertificate = (certificate: Certificate): Promise<void> =>
  sharePdf({
    name: certificateFileName(certificate),
    path: `/certificates/${certificate.id}/pdf`,
    paper: async () => (await import('./papers')).certificatePaper(certificate),
  });

/** Prefers the cached list, so that a phone can print a certificate offline. */
export function useCertificatePdf(): (certificateId: string) => Promise<void> {
  const certificates = useCertificates().data;
  return async (certificateId) =>
    shareCertificate(
      certificates?.find(({ id }) => id === certificateId) ?? (await fetchCertificate(certificateId)),
    );
}
