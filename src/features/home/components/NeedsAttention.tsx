import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda, Task } from '@domain/clients/agenda';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Rows } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { useAgenda } from '../agenda.vm';
import { TaskRow } from './TaskRow';

/** Due reviews come first, but never crowd out every draft. */
function mostPressing({ due, drafts, later }: Agenda, most: number): Task[] {
  const keptForDrafts = Math.min(drafts.length, Math.floor(most / 3));
  return [...due.slice(0, most - keptForDrafts), ...drafts.slice(0, most), ...later.slice(0, most)].slice(
    0,
    most,
  );
}

export function NeedsAttention({ most }: { most: number }): ReactNode {
  const { t } = useTranslation(['home', 'common', 'clients']);
  const navigation = useAppNavigation();
  const today = useToday();
  const agenda = useAgenda();
  const tasks = agenda.data && mostPressing(agenda.data, most);

  if (!tasks)
    return (
      <Section title={t('attention')}>
        <Awaiting query={agenda} rows={3} />
      </Section>
    );
  if (tasks.length === 0) {
    const add = {
      label: t('clients:addClient'),
      icon: 'plus',
      onPress: () => navigation.navigate('NewClient'),
    } as const;
    return (
      <Card>
        {agenda.hasClients ? (
          <EmptyView icon="check-all" title={t('upToDate.title')} body={t('upToDate.body')} />
        ) : (
          <EmptyView
            icon="account-plus-outline"
            title={t('firstClient.title')}
            body={t('firstClient.body')}
            action={add}
          />
        )}
      </Card>
    );
  }
  return (
    <Section
      title={t('attention')}
      action={
        <Button variant="text" label={t('common:seeAll')} onPress={() => navigation.navigate('Agenda')} />
      }
    >
      <Card>
        <Rows>
          {tasks.map((task) => (
            <TaskRow key={task.assessment.id} task={task} today={today} />
          ))}
        </Rows>
      </Card>
    </Section>
  );
}
