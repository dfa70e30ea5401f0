import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { mentionsName } from '@domain/trials/sharing';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FormPage, Submit } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useRequest, type Opening, type RequestModel } from '../request.vm';
import { ClientFields } from './ClientFields';
import { EquipmentFields } from './EquipmentFields';
import { SharedDetails } from './SharedDetails';

function Arrangements({
  model: {
    form: { control },
    draft,
    client,
  },
}: {
  model: RequestModel;
}): ReactNode {
  const { t } = useTranslation('trials');
  const today = useToday();
  return (
    <Card gap="lg">
      <TextField
        multiline
        control={control}
        name="message"
        label={t('facts.message')}
        hint={t('form.messageHint')}
      />
      {client && mentionsName(draft.message, client.displayName) && (
        <Notice tone="caution" icon="eye-outline" text={t('form.namesClient')} />
      )}
      <Grid min={220} most={2} gap="lg" ragged>
        <DateField optional control={control} name="preferredFrom" label={t('form.from')} min={today} />
        <DateField optional control={control} name="preferredTo" label={t('form.to')} min={today} />
        <TextField
          optional
          control={control}
          name="callbackPhone"
          label={t('facts.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Grid>
    </Card>
  );
}

function Preview({ model: { shared, dealer } }: { model: RequestModel }): ReactNode {
  const { t } = useTranslation('trials');
  return (
    <Column role="region" aria-label={t('preview.title')} tabIndex={0}>
      <SharedDetails shared={shared} />
      <Notice
        icon="shield-lock-outline"
        title={t('preview.nothingElse')}
        text={t('preview.audience', { dealer: dealer?.name ?? t('preview.anyDealer') })}
      />
    </Column>
  );
}

/** On a desktop the preview stands beside the form. Elsewhere it is a step that comes before Send. */
export function RequestForm({ opening, size }: { opening: Opening; size: string }): ReactNode {
  const { t } = useTranslation('trials');
  const beside = useSize() === 'desktop';
  const [reviewing, setReviewing] = useState(false);
  const model = useRequest(opening, size, { onFieldRefused: () => setReviewing(false) });
  const { form, draft, isComplete } = model;

  async function review(): Promise<void> {
    Keyboard.dismiss();
    // Submitting an incomplete form sends nothing, and marks what is missing.
    if (isComplete) setReviewing(true);
    else await form.submit();
  }

  return (
    <FormPage
      title={t(draft.kind === 'trial' ? 'form.title' : 'form.supportTitle')}
      form={beside ? form : { ...form, submit: review }}
      submitLabel={t(beside ? 'form.send' : 'form.review')}
      aside={
        beside && (
          <Card title={t('preview.title')}>
            <Preview model={model} />
          </Card>
        )
      }
    >
      <EquipmentFields model={model} />
      <ClientFields model={model} />
      <Arrangements model={model} />
      {reviewing && (
        <Sheet
          title={t('preview.title')}
          onClose={() => setReviewing(false)}
          footer={
            <Submit
              fill
              form={form}
              label={t('form.send')}
              beside={
                <Button variant="outline" label={t('form.keepEditing')} onPress={() => setReviewing(false)} />
              }
            />
          }
        >
          <Preview model={model} />
        </Sheet>
      )}
    </FormPage>
  );
}
