import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inOrder } from '@domain/assessments/history';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import type { Day } from '@domain/dates';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { relativeDay } from '@/lib/clock';
import { useRecords } from '@/lib/sync';
import { space } from '@/styles';
import type { Client } from '../client-list.vm';

type Props = { client: Client; today: Day; selected?: boolean; onOpen: (clientId: string) => void };

/** A client with their latest band. Only the cards in view open their assessments. */
export function ClientCard({ client, today, selected, onOpen }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const { data: assessments } = useRecords('assessments', { clientId: client.id });
  const latest = assessments && (inOrder(assessments).at(-1) ?? assessments[0]);
  const summary = latest && summarise(latest);

  let pill = summary && <Pill label={summary.badge} tone={summary.tone} />;
  if (client.archived) pill = <Pill label={t('archived')} />;
  if (client.held) pill = <Pill label={t('notSynced')} tone="severe" />;
  const unassessed = assessments ? t('notAssessed') : ' ';

  return (
    <Card selected={selected} onPress={() => onOpen(client.id)} style={styles.card}>
      <Summary
        leading={<Avatar name={client.displayName} />}
        title={client.displayName}
        subtitle={summary ? `${summary.headline} · ${relativeDay(assessmentDay(latest), today)}` : unassessed}
        trailing={pill}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
