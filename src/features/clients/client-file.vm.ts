import type { Query } from '@/components/state/Loaded';
import { useRecords, type Local } from '@/lib/sync';

export type ClientFile = {
  assessments: Local<'assessments'>[];
  measurements: Local<'measurements'>[];
  reports: Local<'reports'>[];
};

/** Everything recorded under one client. */
export function useClientFile(clientId: string): Query<ClientFile> {
  const assessments = useRecords('assessments', { clientId });
  const measurements = useRecords('measurements', { clientId });
  const reports = useRecords('reports', { clientId });
  return {
    data: assessments.data &&
      measurements.data &&
      reports.data && {
        assessments: assessments.data,
        measurements: measurements.data,
        reports: reports.data,
      },
    error: assessments.error ?? measurements.error ?? reports.error,
    fetchStatus: 'idle',
    refetch: () => Promise.all([assessments.refetch(), measurements.refetch(), reports.refetch()]),
  };
}
