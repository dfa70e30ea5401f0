import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ActionMenu';
import { toast } from '@/components/toast';
import { useRecordWriter } from '@/lib/sync';
import { useClientExport } from '../reports/client-export.vm';
import type { Client } from './client-list.vm';

type ClientActions = { archiveOrRestore: MenuAction; exports: MenuAction[] };

/** The ways to keep a record, offered both in the client's menu and before deleting. */
export function useClientActions(client: Client): ClientActions {
  const { t } = useTranslation('clients');
  const { save } = useRecordWriter();
  const clientExport = useClientExport(client);

  async function onPress(): Promise<void> {
    await save('clients', client.id, { ...client, archived: !client.archived }, client);
    toast.done(t(client.archived ? 'actions.wasRestored' : 'actions.wasArchived'));
  }

  return {
    archiveOrRestore: client.archived
      ? { label: t('actions.restore'), icon: 'archive-arrow-up-outline', onPress }
      : { label: t('actions.archive'), detail: t('actions.archiveDetail'), icon: 'archive-outline', onPress },
    exports: [
      { label: t('actions.exportPdf'), icon: 'file-pdf-box', onPress: clientExport.pdf },
      { label: t('actions.exportJson'), icon: 'code-json', onPress: clientExport.json },
    ],
  };
}
