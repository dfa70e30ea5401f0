import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_KINDS } from '@domain/cpd/entries';
import type { CpdBody } from '@domain/records/cpd';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { SwitchField } from '@/components/form/ToggleField';
import type { Form } from '@/components/form/use-zod-form';
import { Grid } from '@/components/Grid';
import { Rows } from '@/components/ListRow';
import { optionsOf } from '@/components/options';
import { useToday } from '@/lib/clock';

export function ActivityFields({ form: { control } }: { form: Form<CpdBody> }): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'entry' });
  return (
    <Card title={t('what')} gap="lg">
      <TextField control={control} name="title" optional label={t('title')} />
      <Grid min={240} most={2} gap="lg">
        <NumberField control={control} name="hours" unit="h" label={t('hours')} hint={t('hoursHint')} />
        <DateField control={control} name="date" label={t('date')} max={useToday()} />
        <SelectField
          control={control}
          name="kind"
          optional
          label={t('kind')}
          options={optionsOf(ACTIVITY_KINDS)}
        />
        <TextField control={control} name="provider" optional label={t('provider')} />
      </Grid>
      <TextField control={control} name="evidence" optional label={t('evidence')} hint={t('evidenceHint')} />
      <Rows>
        <SwitchField
          control={control}
          name="interactive"
          label={t('interactive')}
          hint={t('interactiveHint')}
        />
      </Rows>
    </Card>
  );
}
