import { combineQueries, type Query } from '@/lib/queries';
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
  return combineQueries<ClientFile>({ assessments, measurements, reports });
}
