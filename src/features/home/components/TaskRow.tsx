import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarise } from '@domain/assessments/summary';
import type { Task } from '@domain/clients/agenda';
import { daysBetween, formatShortDay, type Day } from '@domain/dates';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { useOpenAssessment } from '../../clients/timeline.vm';

/** A draft, which opens where it was left, or a review, which opens a new form of the same tool. */
export function TaskRow({
  task: { client, assessment, dueOn },
  today,
}: {
  task: Task;
  today: Day;
}): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const openDraft = useOpenAssessment();
  const { name, badge, tone, progress } = summarise(assessment);
  const { type: tool, templateId } = assessment;
  // A two-part band takes two lines on a phone, which leaves room for the client's name.
  const pillLabel = useSize() === 'phone' ? badge.replace(' – ', ' –\n') : badge;

  function when(day: Day): string {
    if (day > today) return t('task.later', { name, day: formatShortDay(day, today) });
    return day === today
      ? t('task.today', { name })
      : t('task.overdue', { name, count: daysBetween(day, today) });
  }

  return (
    <ListRow
      leading={<Avatar name={client.displayName} />}
      title={client.displayName}
      subtitle={dueOn ? when(dueOn) : t('task.draft', { name, ...progress })}
      trailing={<Pill label={pillLabel} tone={tone} />}
      onPress={() =>
        dueOn
          ? navigation.navigate('Assess', { tool, clientId: client.id, ...(templateId && { templateId }) })
          : openDraft(assessment)
      }
    />
  );
}
