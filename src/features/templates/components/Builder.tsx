import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from '@domain/assessments/instruments/custom';
import type { Template } from '@domain/assessments/template';
import { templateSchema } from '@domain/records/template';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { optionsOf } from '@/components/options';
import { useBuilder, type BuilderSource } from '../builder.vm';
import { BandsField } from './BandsField';
import { ItemsField } from './ItemsField';
import { PreviewSheet } from './PreviewSheet';

export function Builder(source: BuilderSource): ReactNode {
  const { t } = useTranslation('templates');
  const form = useBuilder(source);
  const [previewed, setPreviewed] = useState<Template>();

  async function preview(): Promise<void> {
    const { data } = templateSchema.safeParse(form.getValues());
    setPreviewed(data);
    // Submitting a template that has problems saves nothing, and shows each beside its field.
    if (!data) await form.submit();
  }

  return (
    <FormPage
      form={form}
      title={t(source.editing ? 'edit' : 'new')}
      subtitle={source.editing && t('list.editDetail')}
      submitLabel={t('save')}
      beside={<Button fill variant="outline" label={t('preview')} onPress={preview} />}
    >
      <Card>
        <TextField control={form.control} name="title" label={t('title')} />
        <ChipsField control={form.control} name="area" label={t('area')} options={optionsOf(AREAS)} />
      </Card>
      <ItemsField form={form} />
      <BandsField form={form} />
      {previewed && <PreviewSheet template={previewed} onClose={() => setPreviewed(undefined)} />}
    </FormPage>
  );
}
