import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEASURES } from '@domain/clients/measures';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Grid';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import type { Local } from '@/lib/sync';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useMeasurementForm } from '../measurement-form.vm';
import { SeatedDiagram } from './SeatedDiagram';

type Props = { client: Local<'clients'>; measurement?: Local<'measurements'> };

export function MeasurementForm({ client, measurement }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const today = useToday();
  const { form, discard } = useMeasurementForm(client.id, measurement);
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t(measurement ? 'measure.edit' : 'measure.add')}
      subtitle={client.displayName}
      beside={discard && <Button variant="dangerOutline" label={t('common:delete')} onPress={discard} />}
    >
      {measurement && <VersionsNotice collection="measurements" record={measurement} />}
      <Card title={t('measure.body')}>
        <Text quiet>{t('measure.anyMeasure')}</Text>
        <Grid min={116} most={2} gap="lg">
          <NumberField control={control} name="heightCm" {...MEASURES.heightCm} />
          <NumberField control={control} name="weightKg" {...MEASURES.weightKg} />
        </Grid>
      </Card>
      <Card title={t('measure.seated')}>
        <Text quiet>{t('measure.seatedHint')}</Text>
        <Grid min={290} most={2} gap="lg">
          <Column>
            <SeatedDiagram view="front" label={t('measure.widthDiagram')} />
            <NumberField
              control={control}
              name="seatWidthCm"
              {...MEASURES.seatWidthCm}
              label={t('measure.seatWidthCm')}
            />
          </Column>
          <Column>
            <SeatedDiagram view="side" label={t('measure.depthDiagram')} />
            <NumberField
              control={control}
              name="seatDepthCm"
              {...MEASURES.seatDepthCm}
              label={t('measure.seatDepthCm')}
            />
          </Column>
        </Grid>
      </Card>
      <Card gap="lg">
        <DateField control={control} name="takenOn" label={t('measure.takenOn')} max={today} />
        <TextField control={control} name="notes" optional multiline label={t('measure.notes')} />
      </Card>
    </FormPage>
  );
}
