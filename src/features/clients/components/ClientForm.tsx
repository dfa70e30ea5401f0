import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientBody } from '@domain/records/client';
import { FUNDERS, NEEDS_TAGS, SEXES } from '@domain/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { ListField } from '@/components/form/ListField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { CheckField } from '@/components/form/ToggleField';
import type { Form } from '@/components/form/use-zod-form';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { optionsOf } from '@/components/options';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { useClientForm, useTwin } from '../client-form.vm';
import type { Client } from '../client-list.vm';

function TwinWarning({ form, ownId }: { form: Form<ClientBody>; ownId?: string }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const twin = useTwin(form, ownId);
  if (!twin) return null;
  const open = (
    <Button
      variant="text"
      label={t('editor.twinOpen')}
      onPress={() => navigation.navigate('Clients', { clientId: twin.id })}
    />
  );
  return (
    <Notice
      tone="caution"
      icon="account-alert-outline"
      title={t('editor.twinTitle')}
      text={t('editor.twinBody')}
      action={open}
    />
  );
}

export function ClientForm({ client }: { client?: Client }): ReactNode {
  const { t } = useTranslation('clients');
  const today = useToday();
  const form = useClientForm(client);
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t(client ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={client?.displayName}
    >
      <Card title={t('fields.about')} gap="lg">
        <TextField
          control={control}
          name="displayName"
          label={t('fields.displayName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Grid min={260} most={2} gap="lg">
          <DateField control={control} name="dob" label={t('fields.dob')} max={today} />
          <TextField
            control={control}
            name="identifier"
            optional
            label={t('fields.identifier')}
            hint={t('fields.identifierHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Grid>
        <TwinWarning form={form} ownId={client?.id} />
        <ChipsField
          control={control}
          name="sex"
          optional
          label={t('fields.sex')}
          options={optionsOf(SEXES)}
        />
        <CheckField
          control={control}
          name="consent"
          label={t('fields.consent')}
          hint={t('fields.consentHint')}
        />
      </Card>
      <Card title={t('fields.health')} gap="lg">
        <ListField
          control={control}
          name="conditions"
          optional
          label={t('fields.conditions')}
          placeholder={t('fields.conditionsPlaceholder')}
        />
        <TextField
          control={control}
          name="disabilityInfo"
          optional
          multiline
          label={t('fields.disabilityInfo')}
        />
        <TextField
          control={control}
          name="goals"
          optional
          multiline
          label={t('fields.goals')}
          hint={t('fields.goalsHint')}
        />
      </Card>
      <Card title={t('fields.needs')} gap="lg">
        <ChipsField
          control={control}
          name="needsTags"
          optional
          several
          label={t('fields.needsTags')}
          hint={t('fields.needsHint')}
          options={optionsOf(NEEDS_TAGS)}
        />
        <Grid min={260} most={2} gap="lg">
          <SelectField
            control={control}
            name="funder"
            optional
            label={t('fields.funder')}
            options={optionsOf(FUNDERS)}
          />
          <TextField
            control={control}
            name="funderRef"
            optional
            label={t('fields.funderRef')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Grid>
      </Card>
    </FormPage>
  );
}
