import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@domain/assessments/explain';
import { historyOf, latestOfEach } from '@domain/assessments/history';
import { SKIN_ITEM } from '@domain/assessments/instruments/skin-sites';
import type { Assessment } from '@domain/assessments/record';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Column } from '@/components/Stack';
import { useWording } from '@/features/wording/wording.api';
import type { Local } from '@/lib/sync';
import { ScoreTrend } from '../ScoreTrend';
import { BodyDiagram } from '../skin/BodyDiagram';
import { AnswersCard } from './AnswersCard';
import { ConsiderCard, FindingsCard, NotesCard, SourceCard } from './Commentary';
import { FimProfile } from './FimProfile';
import { ReviewCard } from './ReviewCard';
import { ScoreCard } from './ScoreCard';

type Props = {
  assessment: Assessment;
  client?: Local<'clients'>;
  /** The client's other assessments. */ all?: Assessment[];
};

/** A completed assessment, stored or quick. */
export function ResultView({ assessment, client, all = [] }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const explanation = explain(assessment, { dob: client?.dob, wording: useWording() });
  const { lines, findings, consider, instrument, limits } = explanation;
  const history = historyOf(assessment, all);
  const previous = history.at(-2);
  // A later assessment has taken the place of this one's review.
  const isLatest = latestOfEach([...all, assessment]).includes(assessment);
  // The score is drawn first, and the rest straight after.
  const inFull = useDeferredValue(true, false);
  return (
    <Grid min={320} most={2} gap="lg" ragged>
      <Column gap="lg">
        <ScoreCard assessment={assessment} previous={previous} explanation={explanation} />
        {inFull && (
          <>
            {assessment.type === 'fim' && <FimProfile assessment={assessment} previous={previous} />}
            {previous && <ScoreTrend assessments={history} />}
            {lines.some(({ key }) => key === SKIN_ITEM.key) && (
              <Card title={t('result.skin')}>
                <BodyDiagram answers={assessment.answers} />
              </Card>
            )}
            <FindingsCard findings={findings} />
            {client && isLatest && <ReviewCard assessment={assessment} client={client} />}
            <NotesCard notes={assessment.notes} />
          </>
        )}
      </Column>
      {inFull && (
        <Column gap="lg">
          <AnswersCard lines={lines} />
          <ConsiderCard consider={consider} />
          <SourceCard instrument={instrument} limits={limits} />
        </Column>
      )}
    </Grid>
  );
}
