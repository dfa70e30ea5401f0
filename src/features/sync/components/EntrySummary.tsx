import type { ReactNode } from 'react';
import { formatTime } from '@domain/dates';
import { clientIdOf, isLive } from '@domain/records/collections';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { i18n } from '@/i18n';
import { relativeDay, useToday } from '@/lib/clock';
import { useRecord } from '@/lib/sync';
import { needsAttention, type Entry } from '@/lib/sync/outbox';
import { describe, RECORD_ICONS } from '../describe';

export const titleOf = ({ collection, version }: Entry): string =>
  isLive(version) ? describe(collection, version).title : i18n.t('sync:waiting.deletion');

/** An unsent write: what it is, whom it is about and when it was saved. */
export function EntrySummary({ entry }: { entry: Entry }): ReactNode {
  const { collection, version, problem } = entry;
  const today = useToday();
  const client = useRecord('clients', clientIdOf(version)).data ?? problem?.client;
  const about = client?.displayName ?? i18n.t(`sync:kind.${collection}`);
  return (
    <ListRow
      leading={<IconTile icon={RECORD_ICONS[collection]} tone={needsAttention(entry) ? 'high' : 'brand'} />}
      title={titleOf(entry)}
      subtitle={`${about} · ${relativeDay(version.updatedAt, today)}, ${formatTime(version.updatedAt)}`}
    />
  );
}
