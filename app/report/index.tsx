import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { Builder } from '@/features/reports/components/Builder';
import { IssuedReport } from '@/features/reports/components/IssuedReport';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

export default function Report({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation('reports');
  const query = useRecord('reports', route.params.reportId);
  const report = query.data;
  if (!report) {
    return <LoadingPage title={t('one')} query={query} />;
  }
  if (report.snapshot) return <IssuedReport key={report.id} report={report} snapshot={report.snapshot} />;
  // Keyed, so that nothing typed or ticked for one client can outlive a move to another's report.
  return <Builder key={`${report.id} ${report.clientId}`} report={report} />;
}
