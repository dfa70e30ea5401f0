import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/confirm';
import { wipeDevice } from '@/lib/sync';
import { useEngine } from '@/lib/sync/hooks';
import { closeSession } from './auth.api';

/** Tries to send what is waiting, says what could not be sent, then signs out and erases the device's copies. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('sync', { keyPrefix: 'signOut' });
  const engine = useEngine();

  async function leave(keepUnsent: boolean): Promise<void> {
    await closeSession();
    await wipeDevice(engine.device.ports.accountId, { keepUnsent });
  }

  return async () => {
    if (engine.countUnsent() > 0) await engine.sync();
    const count = engine.countUnsent();
    const also = { label: t('discard'), onPress: () => leave(false) };
    const question = { title: t('title', { count }), body: t('body'), action: t('keep'), also };
    if (count === 0 || (await confirm(question))) await leave(true);
  };
}
