import { useTranslation } from 'react-i18next';
import type { DeletionRow } from '@domain/admin/overview';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { http } from '@/lib/http';
import { useRefresh } from './admin.api';

export function useErase(): (account: DeletionRow) => Promise<void> {
  const { t } = useTranslation('admin');
  const refresh = useRefresh();
  return async ({ id, email }) => {
    const question = {
      title: t('deletions.confirmTitle'),
      body: t('deletions.confirmBody', { email }),
      action: t('deletions.confirm'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await http.post(`/admin/deletions/${id}/erase`).finally(refresh);
    toast.done(t('deletions.erased'));
  };
}
