import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { historyOf, latestOfEach, reviewDateOf } from '@domain/assessments/history';
import { formatDay } from '@domain/dates';
import { Grid } from '@/components/Grid';
import { Column } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { ScoreTrend } from '../../assessments/components/ScoreTrend';
import { useClientTrials } from '../../trials/trials.api';
import type { ClientFile } from '../client-file.vm';
import type { Client } from '../client-list.vm';
import { useTimeline } from '../timeline.vm';
import { LatestScores } from './LatestScores';
import { TimelineCard } from './TimelineCard';

type Props = { client: Client; file: ClientFile; onAssess: () => void };

/** Charts of the tools that have been repeated, with `children` beside them. */
function BesideTrends({
  client,
  file: { assessments },
  most,
  children,
}: Props & { most?: number; children: ReactNode }): ReactNode {
  const { t } = useTranslation('clients');
  const charted = latestOfEach(assessments)
    .map((latest) => ({
      latest,
      history: historyOf(latest, assessments),
      review: reviewDateOf(latest, client),
    }))
    .filter(({ latest, history }) => latest.score !== null && history.length > 1);
  if (charted.length === 0) return children;
  return (
    <Grid ragged min={330} most={2}>
      <Column>
        {charted.slice(0, most).map(({ latest, history, review }) => (
          <ScoreTrend
            key={latest.id}
            assessments={history}
            height={230}
            note={review ? t('timeline.nextReview', { day: formatDay(review) }) : undefined}
          />
        ))}
      </Column>
      {children}
    </Grid>
  );
}

function NothingYet({ title, onAssess }: { title: string; onAssess: () => void }): ReactNode {
  const { t } = useTranslation('clients');
  return (
    <EmptyView
      icon="clipboard-pulse-outline"
      title={title}
      body={t('timeline.emptyBody')}
      action={{ label: t('timeline.start'), variant: 'outline', onPress: onAssess }}
    />
  );
}

export function Overview(props: Props): ReactNode {
  const { t } = useTranslation('clients');
  const entries = useTimeline({ ...props.file, trials: useClientTrials(props.client.id).data });
  if (entries.length === 0) return <NothingYet title={t('timeline.emptyTitle')} onAssess={props.onAssess} />;
  return (
    <Column>
      <LatestScores file={props.file} />
      <BesideTrends {...props} most={2}>
        <TimelineCard title={t('timeline.title')} entries={entries} />
      </BesideTrends>
    </Column>
  );
}

export function AssessmentHistory(props: Props): ReactNode {
  const { t } = useTranslation('clients');
  const { assessments } = props.file;
  const drafts = useTimeline({ assessments: assessments.filter(({ status }) => status === 'draft') });
  const completed = useTimeline({ assessments: assessments.filter(({ status }) => status === 'complete') });
  if (assessments.length === 0)
    return <NothingYet title={t('timeline.noAssessments')} onAssess={props.onAssess} />;
  return (
    <Column>
      <TimelineCard title={t('timeline.drafts')} entries={drafts} />
      <BesideTrends {...props}>
        <TimelineCard title={t('timeline.completed')} entries={completed} />
      </BesideTrends>
    </Column>
  );
}
