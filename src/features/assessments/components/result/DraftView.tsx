import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@domain/assessments/explain';
import type { Assessment } from '@domain/assessments/record';
import type { Day } from '@domain/dates';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { useWording } from '@/features/wording/wording.api';
import { ScoreSoFar } from '../form/RunningScore';
import { AnswersCard } from './AnswersCard';
import { NotesCard } from './Commentary';

export function DraftView({ assessment, dob }: { assessment: Assessment; dob?: Day }): ReactNode {
  const { t } = useTranslation('assessments');
  const { instrument, lines, evaluation } = explain(assessment, { dob, wording: useWording() });
  return (
    <Grid min={320} most={2} gap="lg" ragged>
      <Column gap="lg">
        <Card>
          <ScoreSoFar roomy instrument={instrument} evaluation={evaluation} />
        </Card>
        {evaluation.missing.length > 0 && (
          <Card title={t('running.missing')}>
            <Row wrap gap="sm">
              {evaluation.missing.map(({ key, label }) => (
                <Pill key={key} label={label} />
              ))}
            </Row>
          </Card>
        )}
        <NotesCard notes={assessment.notes} />
      </Column>
      <AnswersCard lines={lines} />
    </Grid>
  );
}
