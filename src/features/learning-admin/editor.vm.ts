import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { confirm } from '@/components/confirm';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { useEditorExit } from '@/features/admin/editor.vm';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';

const SECTIONS = { courses: 'AdminCourses', webinars: 'AdminWebinars' } as const;
type Collection = keyof typeof SECTIONS;

/** Without an id, it adds a record. */
export function useEditor<V extends FieldValues>(
  collection: Collection,
  savedId: string | undefined,
  schema: ZodType<V>,
  initial: () => NoInfer<DefaultValues<V>>,
): { form: Form<V>; leave: () => void } {
  const { t } = useTranslation('learning');
  const { leave, finish } = useEditorExit(SECTIONS[collection]);
  // Made here, so that saving again after a lost reply adds no second record.
  const [id] = useState(savedId ?? newId);
  const [defaults] = useState(initial);
  const form = useZodForm({
    schema,
    defaults,
    keepAs: `${collection} ${savedId}`,
    async onSubmit(values) {
      await http.put(`/admin/${collection}/${id}`, values);
      finish(t(`admin.${collection}.saved`));
    },
  });
  return { form, leave };
}

export function useRemoval(collection: Collection): (record: { id: string; title: string }) => Promise<void> {
  const { t } = useTranslation(['learning', 'common']);
  const { finish } = useEditorExit(SECTIONS[collection]);
  return async ({ id, title }) => {
    const question = { title: t('admin.deleteTitle', { title }), body: t(`admin.${collection}.warning`) };
    if (!(await confirm({ ...question, action: t('common:delete'), destructive: true }))) return;
    await http.delete(`/admin/${collection}/${id}`);
    finish(t(`admin.${collection}.deleted`));
  };
}
