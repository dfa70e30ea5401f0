import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { EmptyView } from '@/components/state/EmptyView';
import { useAppNavigation } from '@/lib/routes';
import { MetricCard } from '@/ui-kit/MetricCard';
import { useAgenda } from '../agenda.vm';

const GROUPS = [
  ['due', 'calendar-alert-outline'],
  ['drafts', 'pencil-outline'],
  ['later', 'calendar-clock-outline'],
] as const;

/** Stands beside the client list until one is chosen. No client opens unasked, so none is assessed by mistake. */
export function CaseloadSummary(): ReactNode {
  const { t } = useTranslation(['home', 'clients']);
  const navigation = useAppNavigation();
  const agenda = useAgenda().data;
  return (
    <Page>
      <Grid min={132} most={3}>
        {GROUPS.map(([group, icon]) => (
          <MetricCard
            key={group}
            icon={icon}
            title={t(`agenda.${group}`)}
            value={String(agenda?.[group].length ?? ' ')}
            onPress={() => navigation.navigate('Agenda')}
          />
        ))}
      </Grid>
      <Card style={styles.prompt}>
        <EmptyView icon="account-outline" title={t('clients:choose.title')} body={t('clients:choose.body')} />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1 } });
