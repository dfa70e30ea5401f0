import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { AttentionCard, UnreadableCard } from '@/features/sync/components/AttentionCard';
import { OfflineGuide } from '@/features/sync/components/OfflineGuide';
import { SyncOverview } from '@/features/sync/components/SyncOverview';
import { WaitingCard } from '@/features/sync/components/WaitingCard';
import { useSyncStatus } from '@/lib/sync';

const MOST_CARDS = 20;

export default function Sync(): ReactNode {
  const { t } = useTranslation('sync');
  const { attention, unreadable } = useSyncStatus();
  return (
    <Page back title={t('title')} subtitle={t('subtitle')}>
      <SyncOverview />
      {attention.length + unreadable.length > 0 && (
        <Section title={t('attention.title')}>
          <Grid min={320} most={2} ragged>
            {attention.slice(0, MOST_CARDS).map((entry) => (
              <AttentionCard key={entry.key} entry={entry} />
            ))}
            {unreadable.length > 0 && <UnreadableCard keys={unreadable} />}
          </Grid>
          {attention.length > MOST_CARDS && (
            <Text quiet>{t('waiting.more', { count: attention.length - MOST_CARDS })}</Text>
          )}
        </Section>
      )}
      <Grid min={320} most={2}>
        <WaitingCard />
        <OfflineGuide />
      </Grid>
    </Page>
  );
}
