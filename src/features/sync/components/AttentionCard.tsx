import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '@domain/records/collections';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Facts } from '@/components/Facts';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { useEngine } from '@/lib/sync/hooks';
import type { Entry } from '@/lib/sync/outbox';
import { reasonFor, useAttention } from '../attention.vm';
import { describe } from '../describe';
import { EntrySummary, titleOf } from './EntrySummary';

const FACTS_AT_FIRST = 4;

export function AttentionCard({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'attention' });
  const [showsAll, setShowsAll] = useState(false);
  const title = titleOf(entry);
  const { remedies, discard, adoption } = useAttention(entry, title);
  const facts = isLive(entry.version) ? [...describe(entry.collection, entry.version).facts] : [];
  const shown = showsAll ? facts : facts.slice(0, FACTS_AT_FIRST);
  return (
    <Card gap="sm">
      <EntrySummary entry={entry} />
      {entry.problem && <Notice tone="high" icon="alert-circle-outline" {...reasonFor(entry.problem)} />}
      <Facts facts={shown} />
      {shown.length < facts.length && (
        <Row>
          <Button
            variant="text"
            label={t('showAll', { count: facts.length })}
            onPress={() => setShowsAll(true)}
          />
        </Row>
      )}
      <Row wrap gap="sm">
        {remedies.map((remedy, at) => (
          <Button
            key={remedy.label}
            compact
            variant={at === 0 ? 'primary' : 'outline'}
            name={`${remedy.label}: ${title}`}
            {...remedy}
          />
        ))}
        <Button
          compact
          variant="dangerOutline"
          label={t('discard')}
          name={`${t('discard')}: ${title}`}
          onPress={discard}
        />
      </Row>
      {adoption && <ClientPicker onChoose={({ id }) => adoption.choose(id)} onClose={adoption.cancel} />}
    </Card>
  );
}

export function UnreadableCard({ keys }: { keys: string[] }): ReactNode {
  const { t } = useTranslation('sync');
  const engine = useEngine();
  const title = t('unreadable.title', { count: keys.length });
  async function discard(): Promise<void> {
    const question = { title, body: t('unreadable.discardBody'), action: t('attention.discard') };
    if (await confirm({ ...question, destructive: true })) await engine.discard(keys);
  }
  return (
    <Card>
      <Notice tone="high" icon="alert-circle-outline" title={title} text={t('unreadable.advice')} />
      <Row>
        <Button compact variant="dangerOutline" label={t('attention.discard')} onPress={discard} />
      </Row>
    </Card>
  );
}
