import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryType } from '@domain/cpd/entries';
import { Card } from '@/components/Card';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { colors } from '@/styles';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useEntryForm } from '../entry.vm';
import type { Entry } from '../log.vm';
import { ActivityFields } from './ActivityFields';
import { CreditHero } from './CreditHero';

export function EntryEditor({ entry }: { entry?: Entry }): ReactNode {
  const { t } = useTranslation('cpd');
  const { form, remove } = useEntryForm(entry);
  const automatic = entry && entry.source !== 'manual';
  return (
    <FormPage
      form={form}
      title={automatic ? entryType(entry) : t(entry ? 'entry.edit' : 'addActivity')}
      subtitle={automatic ? t('entry.automatic') : undefined}
      actions={
        entry &&
        !automatic && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            label={t('entry.delete')}
            onPress={remove}
          />
        )
      }
    >
      {entry && <VersionsNotice collection="cpd" record={entry} />}
      {automatic ? <CreditHero entry={entry} /> : <ActivityFields form={form} />}
      <Card title={t('entry.learned')} gap="lg">
        <TextField control={form.control} name="goal" optional label={t('entry.goal')} />
        <TextField
          control={form.control}
          name="reflection"
          optional
          multiline
          label={t('entry.reflection')}
          hint={t('entry.reflectionHint')}
        />
      </Card>
    </FormPage>
  );
}
