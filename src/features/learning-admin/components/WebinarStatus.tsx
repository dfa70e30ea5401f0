import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WEBINAR_STATUSES } from '@domain/learning/terms';
import type { WebinarRow } from '@domain/learning/webinar';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { Pill } from '@/components/Pill';
import { setWebinarStatus, useRefresh } from '@/features/admin/admin.api';

const TONES = { scheduled: 'brand', live: 'severe', ended: 'neutral' } as const;

export function StatusPill({ webinar: { active, status } }: { webinar: WebinarRow }): ReactNode {
  const { t } = useTranslation('learning');
  return active ? (
    <Pill tone={TONES[status]} label={WEBINAR_STATUSES[status]} />
  ) : (
    <Pill tone="caution" label={t('admin.hidden')} />
  );
}

/** Opens the room, or closes it. */
export function RoomButton({ webinar: { id, active, status } }: { webinar: WebinarRow }): ReactNode {
  const { t } = useTranslation('learning');
  const refresh = useRefresh();
  const isLive = status === 'live';
  const step = isLive ? 'end' : 'goLive';

  async function change(): Promise<void> {
    const question = {
      title: t(`admin.${step}Title`),
      body: t(`admin.${step}Body`),
      action: t(`admin.${step}`),
    };
    if (!(await confirm({ ...question, destructive: isLive }))) return;
    await setWebinarStatus(id, isLive ? 'ended' : 'live');
    refresh();
  }

  if (!active) return null;
  if (status === 'ended')
    return <Button compact variant="outline" label={t('admin.reopen')} onPress={change} />;
  return (
    <Button
      compact
      variant={isLive ? 'danger' : 'primary'}
      icon={isLive ? 'stop' : 'broadcast'}
      label={t(`admin.${step}`)}
      onPress={change}
    />
  );
}
