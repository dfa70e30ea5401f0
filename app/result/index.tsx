import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { StoredResult } from '@/features/assessments/components/result/StoredResult';
import type { ScreenProps } from '@/lib/routes';
import { useRecord, useRecords } from '@/lib/sync';

export default function Result({ route }: ScreenProps<'Result'>): ReactNode {
  const { t } = useTranslation('assessments');
  const assessment = useRecord('assessments', route.params.assessmentId);
  const clientId = assessment.data?.clientId ?? undefined;
  const client = useRecord('clients', clientId);
  const all = useRecords('assessments', { clientId, enabled: Boolean(clientId) });
  const waitingFor = clientId ? [client, all].find(({ data }) => !data) : undefined;
  if (assessment.data && !waitingFor)
    return (
      <StoredResult
        assessment={assessment.data}
        client={client.data ?? undefined}
        all={clientId ? all.data : undefined}
      />
    );
  return <LoadingPage title={t('result.untitled')} query={waitingFor ?? assessment} />;
}
