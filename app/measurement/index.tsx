import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { MeasurementForm } from '@/features/measurements/components/MeasurementForm';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

export default function Measurement({ route }: ScreenProps<'Measurement'>): ReactNode {
  const { t } = useTranslation('clients');
  const { clientId, measurementId } = route.params;
  const measurement = useRecord('measurements', measurementId);
  // A stored measurement names its own client, so that a wrong address cannot move it to another.
  const client = useRecord('clients', measurement.data?.clientId ?? clientId);
  if (client.data && (measurement.data || !measurementId)) {
    return (
      <MeasurementForm
        key={measurementId ?? clientId}
        client={client.data}
        measurement={measurement.data ?? undefined}
      />
    );
  }
  return <LoadingPage title={t('tabs.measurements')} query={client.data ? measurement : client} />;
}
