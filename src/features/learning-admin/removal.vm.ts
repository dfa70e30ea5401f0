import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/confirm';
import { COLLECTION_SECTIONS, useEditorExit } from '@/features/admin/editor.vm';
import { http } from '@/lib/http';

export function useRemoval(
  collection: 'courses' | 'webinars',
): (record: { id: string; title: string }) => Promise<void> {
  const { t } = useTranslation(['learning', 'common']);
  const { finish } = useEditorExit(COLLECTION_SECTIONS[collection]);
  return async ({ id, title }) => {
    const question = { title: t('admin.deleteTitle', { title }), body: t(`admin.${collection}.warning`) };
    if (!(await confirm({ ...question, action: t('common:delete'), destructive: true }))) return;
    await http.delete(`/admin/${collection}/${id}`);
    finish(t(`admin.${collection}.deleted`));
  };
}
