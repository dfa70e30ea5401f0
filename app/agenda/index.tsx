import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useAgenda } from '@/features/home/agenda.vm';
import { TaskRow } from '@/features/home/components/TaskRow';
import { useToday } from '@/lib/clock';
import { space } from '@/styles';

const GROUPS = ['due', 'drafts', 'later'] as const;

export default function Agenda(): ReactNode {
  const { t } = useTranslation('home');
  const today = useToday();
  const agenda = useAgenda();
  const rows = GROUPS.flatMap((group) => (agenda.data?.[group].length ? [group, ...agenda.data[group]] : []));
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

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
