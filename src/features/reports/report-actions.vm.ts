import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ActionMenu';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { sharePdf } from '@/lib/documents';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import type { Report } from './report-list.vm';
import { paperOf, placeOf } from './report-paper';
import { useDrafts } from './start.vm';

type Actions = Record<'duplicate' | 'openClient' | 'remove', MenuAction> & { share?: MenuAction };

/** `onDeleted` lets a screen that shows the report leave. Only an issued report can be shared. */
export function useReportActions(report: Report, onDeleted?: () => void): Actions {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useAppNavigation();
  const writer = useRecordWriter();
  const drafts = useDrafts();
  const { id, clientId, snapshot, assessmentIds, productIds, title, outline, justification } = report;

  async function duplicate(): Promise<void> {
    const reportId = await drafts.start(clientId, {
      assessmentIds,
      productIds,
      title,
      outline,
      justification,
    });
    navigation.push('Report', { reportId });
    toast.done(t('actions.duplicated'));
  }

  async function remove(): Promise<void> {
    const body = t(snapshot ? 'actions.deleteIssued' : 'actions.deleteDraft');
    if (
      !(await confirm({
        title: t('actions.deleteTitle'),
        body,
        action: t('common:delete'),
        destructive: true,
      }))
    )
      return;
    await writer.remove('reports', id);
    onDeleted?.();
    toast.done(t('actions.deleted'));
  }

  return {
    share: snapshot
      ? {
          label: t('actions.share'),
          icon: 'share-variant-outline',
          onPress: () =>
            sharePdf({
              ...placeOf(report, snapshot),
              path: `/reports/${id}/pdf`,
              paper: () => paperOf(report, snapshot),
              unsent: report.seq === 0,
              final: true,
            }),
        }
      : undefined,
    duplicate: {
      label: t('actions.duplicate'),
      detail: t('actions.duplicateDetail'),
      icon: 'content-duplicate',
      onPress: duplicate,
    },
    openClient: {
      label: t('actions.openClient'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('Clients', { clientId }),
    },
    remove: { label: t('actions.delete'), icon: 'trash-can-outline', destructive: true, onPress: remove },
  };
}
