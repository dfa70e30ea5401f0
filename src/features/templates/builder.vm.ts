import { use, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { copyOfTemplate } from '@domain/assessments/settle';
import type { Template, TemplateItem } from '@domain/assessments/template';
import { usablePart } from '@domain/assessments/template-rules';
import { templateSchema } from '@domain/records/template';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { newId } from '@/lib/ids';
import { useRecordWriter, type Local } from '@/lib/sync';

export function blankItem(kind: TemplateItem['kind']): TemplateItem {
  const options = kind === 'choice' ? [0, 1].map((points) => ({ label: '', points })) : undefined;
  return { key: newId(), label: '', kind, options };
}

/** The template as it stands in the builder, as far as it can be drawn. */
export function useTemplateSoFar(control: Control<Template>): Template {
  const [area, title, items, bands, higherIsBetter] = useWatch({
    control,
    name: ['area', 'title', 'items', 'bands', 'higherIsBetter'],
  });
  return usablePart({ area, title, items, bands, higherIsBetter });
}

export type BuilderSource = { editing?: Local<'templates'>; copying?: Template & { id: string } };

export function useBuilder({ editing, copying }: BuilderSource): Form<Template> {
  const { t } = useTranslation('templates');
  const { goBack } = use(ShellContext);
  const { save } = useRecordWriter();
  const [{ id, basis, defaults }] = useState(() => {
    const copy = copying && { ...copying, title: t('list.copyTitle', { name: copying.title }) };
    const blank: Template = { title: '', area: 'seating', items: [blankItem('choice')], bands: [] };
    return { id: editing?.id ?? newId(), basis: editing, defaults: copyOfTemplate(editing ?? copy ?? blank) };
  });
  return useZodForm<Template>({
    schema: templateSchema,
    defaults,
    keepAs: editing ? `template ${editing.id}` : `new template ${copying?.id}`,
    async onSubmit(template) {
      await save('templates', id, template, basis);
      toast.done(t('saved'));
      goBack();
    },
  });
}
