import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Section } from '@/components/Section';
import { Awaiting } from '@/components/state/Loaded';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { useReportList } from '../report-list.vm';
import { useDrafts } from '../start.vm';
import { NoReports } from './NoReports';
import { ReportCard } from './ReportCard';

/** One client's reports, for their own page. */
export function ClientReports({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const today = useToday();
  const drafts = useDrafts();
  const { query, listed } = useReportList(clientId);
  const start = async (): Promise<void> =>
    navigation.navigate('Report', { reportId: await drafts.start(clientId) });

  if (!listed) return <Awaiting query={query} rows={2} />;
  if (listed.length === 0) return <NoReports onStart={start} />;
  return (
    <Section
      title={t('title')}
      action={<Button variant="text" icon="plus" label={t('new')} onPress={start} />}
    >
      <Grid min={300} most={2}>
        {listed.map(({ id, report }) => (
          <ReportCard key={id} report={report} today={today} />
        ))}
      </Grid>
    </Section>
  );
}
