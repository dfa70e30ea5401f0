import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '@domain/dates';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useAgenda } from '@/features/home/agenda.vm';
import { AGENDA_GROUPS, AgendaTotals } from '@/features/home/components/AgendaTotals';
import { TaskRow } from '@/features/home/components/TaskRow';
import { useToday } from '@/lib/clock';
import { colors, space } from '@/styles';
import { Hero } from '@/ui-kit/Hero';

export default function Agenda(): ReactNode {
  const { t } = useTranslation('home');
  const today = useToday();
  const agenda = useAgenda();
  const rows = AGENDA_GROUPS.flatMap((group) =>
    agenda.data?.[group].length ? [group, ...agenda.data[group]] : [],
  );
  return (
    <Page back scroll={false} width="form" title={t('attention')}>
      <PageList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.assessment.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="item" heading={2}>
              {t(`agenda.${item}`)}
            </Text>
          ) : (
            <Card style={styles.card}>
              <TaskRow task={item} today={today} />
            </Card>
          )
        }
        ListHeaderComponent={
          agenda.data && (
            <Hero style={styles.hero}>
              <Text variant="item" color={colors.white}>
                {formatWeekday(today)}
              </Text>
              <AgendaTotals agenda={agenda.data} />
            </Hero>
          )
        }
        ListEmptyComponent={
          agenda.data ? (
            <EmptyView icon="check-all" title={t('upToDate.title')} body={t('upToDate.body')} />
          ) : (
            <Awaiting query={agenda} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ hero: { marginBottom: space.lg }, card: { paddingVertical: space.xs } });
