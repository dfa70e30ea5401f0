import type { Certificate } from '@domain/cpd/certificate';
import { certificateFileName } from '@domain/cpd/file-names';
import { sharePdf } from '@/lib/documents';
import { fetchCertificate } from './cpd.api';

export const shareCertificate = (certificate: Certificate): Promise<void> =>
  sharePdf({
    name: certificateFileName(certificate),
    path: `/certificates/${certificate.id}/pdf`,
    paper: async () => (await import('./papers')).certificatePaper(certificate),
  });

export const useCertificatePdf = (): ((certificateId: string) => Promise<void>) => (id) =>
  fetchCertificate(id).then(shareCertificate);
