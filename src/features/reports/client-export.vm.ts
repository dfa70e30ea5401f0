import { recordFileName } from '@domain/reports/naming';
import { sharePdf, shareFile } from '@/lib/documents';
import { loadTypesetter } from '@/lib/documents/load-typesetter';
import type { Local } from '@/lib/sync';
import { useEngine } from '@/lib/sync/hooks';
import { useCaseFile } from './case-file.vm';

/** What a device notes about a record's progress to the server is no part of the record. */
const withoutSyncState = (record: object): object => ({
  ...record,
  waiting: undefined,
  held: undefined,
  seq: undefined,
  conflict: undefined,
});

const isUnsent = (record: object): boolean => 'seq' in record && record.seq === 0;

/** A client's whole record: as a PDF to read and keep, and as JSON to carry to another system. */
export function useClientExport(client: Local<'clients'>): Record<'pdf' | 'json', () => Promise<void>> {
  const engine = useEngine();
  const { gather } = useCaseFile(client.id);
  const about = [client.id];
  const readReports = (): Promise<Local<'reports'>[]> => engine.read('reports', { clientId: client.id });

  return {
    async pdf() {
      const [file, reports] = await Promise.all([gather(), readReports()]);
      await sharePdf({
        about,
        name: recordFileName(client, file.today, 'pdf'),
        path: `/clients/${client.id}/pdf`,
        unsent: [client, ...file.measurements, ...file.assessments, ...reports].some(isUnsent),
        paper: async () => (await loadTypesetter()).recordPaper(file, reports),
      });
    },
    async json() {
      const [file, reports] = await Promise.all([gather(), readReports()]);
      const record = {
        format: 'plumbline-client-record-1',
        exportedAt: new Date().toISOString(),
        client: withoutSyncState(file.client),
        measurements: file.measurements.map(withoutSyncState),
        assessments: file.assessments.map(withoutSyncState),
        reports: reports.map(withoutSyncState),
        trialRequests: file.trials,
      };
      const name = recordFileName(client, file.today, 'json');
      await shareFile({ about, name, type: 'application/json', content: JSON.stringify(record, null, 2) });
    },
  };
}
