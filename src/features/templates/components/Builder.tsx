import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from '@domain/assessments/instruments/custom';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { optionsOf } from '@/components/options';
import { useSize } from '@/lib/layout';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useBuilder, type BuilderSource } from '../builder.vm';
import { BandsField } from './BandsField';
import { ItemsField } from './ItemsField';
import { PreviewPane, PreviewSheet } from './Preview';

export function Builder(source: BuilderSource): ReactNode {
  const { t } = useTranslation('templates');
  const form = useBuilder(source);
  const isDesktop = useSize() === 'desktop';
  const [previewing, setPreviewing] = useState(false);
  return (
    <FormPage
      form={form}
      title={t(source.editing ? 'edit' : 'new')}
      subtitle={source.editing && t('list.editDetail')}
      submitLabel={t('save')}
      beside={
        !isDesktop && (
          <Button fill variant="outline" label={t('preview')} onPress={() => setPreviewing(true)} />
        )
      }
      aside={isDesktop && <PreviewPane control={form.control} />}
    >
      {source.editing && <VersionsNotice collection="templates" record={source.editing} />}
      <Card>
        <TextField control={form.control} name="title" label={t('title')} />
        <ChipsField control={form.control} name="area" label={t('area')} options={optionsOf(AREAS)} />
      </Card>
      <ItemsField form={form} />
      <BandsField form={form} />
      {previewing && <PreviewSheet control={form.control} onClose={() => setPreviewing(false)} />}
    </FormPage>
  );
}
