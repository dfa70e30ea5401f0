import { useTranslation } from 'react-i18next';
import { useEngine } from '@/lib/sync/hooks';
import type { DeletionRequest } from '@domain/accounts/security';
import { formatDay } from '@domain/dates';
import { fileNameFor } from '@domain/documents/paper';
import { toast } from '@/components/toast';
import { shareFile } from '@/lib/documents';
import { forgetSession } from '@/lib/session';
import { wipeDevice } from '@/lib/sync';
import { forgetLock } from '../lock/lock.store';
import { fetchExport, requestDeletion } from './settings.api';

export function useDataExport(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const engine = useEngine();
  return async () => {
    // The server makes the file, so it must first hear of any waiting change.
    await engine.sync();
    await shareFile({
      name: fileNameFor(t('export.fileName', { day: formatDay(new Date()) }), 'json'),
      type: 'application/json',
      content: await fetchExport(),
    });
    const count = engine.countUnsent();
    if (count > 0) toast.note(t('deletion.unsent', { count }));
  };
}

export function useAccountDeletion(): (request: DeletionRequest) => Promise<void> {
  const { t } = useTranslation('settings');
  return async (request) => {
    const { id } = await requestDeletion(request);
    await forgetSession();
    await Promise.all([wipeDevice(id), forgetLock(id)]);
    toast.note(t('deletion.requested'));
  };
}
