import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDay } from '@domain/dates';
import { sentenceCase } from '@domain/text';
import { trialStanding, trialTitle } from '@domain/trials/terms';
import type { Trial } from '@domain/trials/trial';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { relativeDay, useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { useRecord } from '@/lib/sync';
import type { TrialsModel } from '../trials.vm';
import { TrialPicture } from './TrialPicture';

type Props = { model: TrialsModel };

function TrialCard({ trial, model: { box, shownId, open } }: Props & { trial: Trial }): ReactNode {
  const { t } = useTranslation('trials');
  const today = useToday();
  const client = useRecord('clients', trial.clientId).data;
  const party = box === 'inbox' ? trial.requester.name : trial.dealerName;
  const when =
    trial.trialDate && trial.status !== 'closed'
      ? t(`${trial.kind}On`, { day: formatShortDay(trial.trialDate, today) })
      : sentenceCase(relativeDay(trial.createdAt, today));
  return (
    <Card selected={trial.id === shownId} onPress={() => open(trial.id)}>
      <Row align="flex-start">
        <TrialPicture trial={trial} size={64} />
        <Column fill gap="xs">
          <Text strong numberOfLines={2}>
            {trialTitle(trial)}
          </Text>
          <Text variant="caption" quiet numberOfLines={2}>
            {client ? `${client.displayName} · ${party}` : party}
          </Text>
          <Row wrap gap="xs" justify="space-between">
            <Pill
              {...trialStanding(trial)}
              {...(box === 'inbox' && trial.status === 'sent' && { label: t('new') })}
            />
            <Text variant="caption" quiet>
              {when}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function NoTrials({ model: { box, show, query } }: Props): ReactNode {
  const { t } = useTranslation('trials');
  const navigation = useAppNavigation();
  if (!query.data) return <Awaiting query={query} />;
  if (show) return <EmptyView icon="check-all" title={t(`empty.${show}`)} />;
  const start = { label: t('form.title'), onPress: () => navigation.navigate('RequestTrial') };
  return (
    <EmptyView
      icon="truck-outline"
      title={t(`empty.${box}Title`)}
      body={t(`empty.${box}Body`)}
      action={box === 'sent' ? start : undefined}
    />
  );
}

export function TrialList({ model }: Props): ReactNode {
  const { t } = useTranslation('trials');
  const navigation = useAppNavigation();
  const { hasInbox, box, show, query, filter } = model;
  const toolbar = (
    <Column gap="sm">
      {hasInbox && (
        <Tabs
          label={t('box.label')}
          options={[
            { value: 'inbox', label: t('box.inbox'), icon: 'inbox-arrow-down-outline' },
            { value: 'sent', label: t('box.sent'), icon: 'send-outline' },
          ]}
          value={box}
          onChange={(chosen) => filter({ box: chosen })}
        />
      )}
      <Tabs
        label={t('show.label')}
        options={(['all', 'open', 'closed'] as const).map((value) => ({ value, label: t(`show.${value}`) }))}
        value={show ?? 'all'}
        onChange={(chosen) => filter({ show: chosen === 'all' ? undefined : chosen })}
      />
    </Column>
  );
  return (
    <Page
      title={t('title')}
      width="form"
      scroll={false}
      toolbar={toolbar}
      actions={
        <Button
          compact
          icon="plus"
          label={t('new')}
          name={t('newRequest')}
          onPress={() => navigation.navigate('RequestTrial')}
        />
      }
    >
      <PageList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrialCard trial={item} model={model} />}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
        ListEmptyComponent={<NoTrials model={model} />}
      />
    </Page>
  );
}
