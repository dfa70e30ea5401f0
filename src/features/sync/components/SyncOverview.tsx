import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '@domain/dates';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { relativeDay, useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useRecordWriter } from '@/lib/sync';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import { useSyncSummary } from '../status.vm';

export function SyncOverview(): ReactNode {
  const { t } = useTranslation('sync');
  const { syncNow } = useRecordWriter();
  const today = useToday();
  const isPhone = useSize() === 'phone';
  const { headlines, syncedAt, offsetMs, clockIsOff, nearlyFull } = useSyncSummary();
  const [{ icon, tone, label, condition }, ...others] = headlines;
  const last = syncedAt ? new Date(syncedAt).toISOString() : undefined;
  const chips = [
    ...others.map((other) => other.label),
    ...(last ? [t('lastSynced', { day: relativeDay(last, today), time: formatTime(last) })] : []),
  ];
  const Arrangement = isPhone ? Column : Row;

  async function sync(): Promise<void> {
    if (!(await syncNow())) toast.note(t('notSynced'));
  }

  return (
    <>
      <Hero>
        <Arrangement gap="lg">
          <Column fill={!isPhone}>
            <Row gap="lg">
              <IconTile icon={icon} tone={tone} size={isPhone ? 48 : 60} />
              <Column fill gap="none">
                <Text variant={isPhone ? 'section' : 'page'} heading={2} color={colors.white}>
                  {label}
                </Text>
                <Text color={colors.white}>{t(`detail.${condition}`)}</Text>
              </Column>
            </Row>
            {chips.length > 0 && <HeroChips labels={chips} />}
          </Column>
          <Button variant="onHero" icon="sync" label={t('syncNow')} onPress={sync} />
        </Arrangement>
      </Hero>
      {clockIsOff && (
        <Notice
          tone="caution"
          icon="clock-alert-outline"
          title={t(offsetMs < 0 ? 'clock.fast' : 'clock.slow', { by: formatDistanceStrict(0, offsetMs) })}
          text={t('clock.advice')}
        />
      )}
      {nearlyFull && (
        <Notice
          tone="caution"
          icon="database-alert-outline"
          title={t('nearlyFull.title')}
          text={t('nearlyFull.advice')}
        />
      )}
    </>
  );
}
