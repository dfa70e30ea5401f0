import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinal, isLive, type Stored } from '@domain/records/collections';
import type { ButtonProps } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/lib/routes';
import { useEngine } from '@/lib/sync/hooks';
import type { Entry, Problem } from '@/lib/sync/outbox';
import { orphansWith, saveAsNew, saveAsNewClient } from '@/lib/sync/rescue';
import { openRecord } from './record-place';

const isDeletion = (code: string | undefined): code is 'deleted' | 'client_deleted' =>
  code === 'deleted' || code === 'client_deleted';

export function reasonFor({ code, message, fields }: Problem): { title: string; text: string } {
  const t = i18n.getFixedT(null, 'sync', 'reason');
  if (isDeletion(code)) return { title: t(code), text: t('deletedAdvice') };
  if (code === 'parent_missing') return { title: t(code), text: t('parentAdvice') };
  if (code === 'server_error') return { title: t(code), text: t('serverAdvice') };
  return { title: t('refused'), text: [...new Set(Object.values(fields ?? { message }))].join(' ') };
}

type Attention = {
  /** The ways forward that could work for this entry, the likeliest first. */
  remedies: ButtonProps[];
  discard(): Promise<void>;
  /** Set while the user must say which client the work now belongs to. */
  adoption?: { choose(clientId: string): Promise<void>; cancel(): void };
};

export function useAttention(entry: Entry, title: string): Attention {
  const { t } = useTranslation('sync', { keyPrefix: 'attention' });
  const engine = useEngine();
  const navigation = useAppNavigation();
  const [homeless, setHomeless] = useState<Entry[]>();
  const { collection, version, problem } = entry;

  async function fix(record: Stored): Promise<void> {
    // The server never accepted it as finished, so it may go back to being a draft.
    const draft = isFinal(record)
      ? await engine.save(collection, record.id, { ...record, status: 'draft' })
      : record;
    navigation.dispatch(openRecord(collection, draft, 'push'));
  }

  async function saved(saving: Promise<void>): Promise<void> {
    await saving;
    toast.done(t('savedAsNew'));
    void engine.sync();
  }

  async function rescue(): Promise<void> {
    const orphans = await orphansWith(engine, entry);
    if (!orphans) return saved(saveAsNew(engine, [entry]));
    const { client, entries } = orphans;
    if (!client) return setHomeless(entries);
    const body = t('newClientBody', { name: client.displayName, count: entries.length });
    if (await confirm({ title: t('newClientTitle'), body, action: t('saveAsNew') }))
      await saved(saveAsNewClient(engine, entries, client));
  }

  const gone = isDeletion(problem?.code);
  return {
    remedies: [
      isLive(version) && !gone && { label: t('fix'), onPress: () => fix(version) },
      isLive(version) && (gone || collection !== 'clients') && { label: t('saveAsNew'), onPress: rescue },
      !gone && { label: t('tryAgain'), onPress: () => engine.release(entry).then(() => engine.sync()) },
    ].filter((remedy) => remedy !== false),
    async discard() {
      const question = { title: t('discardTitle'), body: t('discardBody', { title }), action: t('discard') };
      if (await confirm({ ...question, destructive: true })) await engine.discard([entry.key]);
    },
    adoption: homeless && {
      choose: (clientId) => saved(saveAsNew(engine, homeless, clientId)).catch(toast.failed),
      cancel: () => setHomeless(undefined),
    },
  };
}
