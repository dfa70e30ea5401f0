import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { summarise } from '@domain/assessments/summary';
import type { MenuAction } from '@/components/ActionMenu';
import { confirm } from '@/components/confirm';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter, type Local } from '@/lib/sync';
import { scored, useSaveAssessment } from './assessments.api';

export function useResultActions(
  assessment: Local<'assessments'>,
  client?: Local<'clients'>,
): { edit: () => void; menu: MenuAction[] } {
  const { t } = useTranslation(['assessments', 'common']);
  const navigation = useAppNavigation();
  const { goBack } = use(ShellContext);
  const { remove } = useRecordWriter();
  const save = useSaveAssessment();
  const { id, type, clientId, templateId, template, answers, notes, status } = assessment;
  const form = { tool: type, clientId: clientId ?? undefined };

  async function duplicate(): Promise<void> {
    const copy = await save(
      newId(),
      scored({ type, clientId, templateId, template, answers, notes, status: 'draft' }, client),
    );
    navigation.push('Assess', { ...form, assessmentId: copy.id });
  }

  async function discard(): Promise<void> {
    const title = t('result.deleteTitle', { name: summarise(assessment).name });
    if (
      !(await confirm({ title, body: t('result.deleteBody'), action: t('common:delete'), destructive: true }))
    )
      return;
    await remove('assessments', id);
    toast.done(t('result.deleted'));
    goBack();
  }

  const menu: (MenuAction | false | undefined)[] = [
    client && {
      label: t('result.openClient'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('Clients', { clientId: client.id }),
    },
    status === 'complete' && {
      label: t('result.duplicate'),
      detail: t('result.duplicateDetail'),
      icon: 'content-copy',
      onPress: duplicate,
    },
    { label: t('common:delete'), icon: 'trash-can-outline', destructive: true, onPress: discard },
  ];
  return {
    edit: () => navigation.replace('Assess', { ...form, assessmentId: id }),
    menu: menu.filter((action) => !!action),
  };
}
