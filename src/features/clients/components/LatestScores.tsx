import type { ReactNode } from 'react';
import { changeSince } from '@domain/assessments/change';
import { historyOf, latestOfEach } from '@domain/assessments/history';
import type { Assessment } from '@domain/assessments/record';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import { latestMeasures } from '@domain/clients/measures';
import { formatShortDay } from '@domain/dates';
import { Grid } from '@/components/Grid';
import { useToday } from '@/lib/clock';
import { MetricCard } from '@/ui-kit/MetricCard';
import { toolIcon } from '../../assessments/tool-icon';
import { MeasureCard } from '../../measurements/components/MeasureCard';
import type { ClientFile } from '../client-file.vm';
import { useOpenAssessment } from '../timeline.vm';

const PER_ROW = 4;
const MEASURES_BY_USE = ['weightKg', 'seatWidthCm', 'seatDepthCm', 'heightCm'] as const;

function ScoreCard({ assessment, all }: { assessment: Assessment; all: Assessment[] }): ReactNode {
  const today = useToday();
  const open = useOpenAssessment();
  const { name, score, unit, badge, tone } = summarise(assessment);
  // FIM has no bands, so its change says more.
  const previous = assessment.type === 'fim' ? historyOf(assessment, all).at(-2) : undefined;
  const change = previous && changeSince(assessment, previous, today);
  return (
    <MetricCard
      icon={toolIcon(assessment.type, assessment.template)}
      title={name}
      value={score}
      unit={unit}
      pill={change ? { label: change.short, tone: change.tone } : { label: badge, tone }}
      note={formatShortDay(assessmentDay(assessment), today)}
      onPress={() => open(assessment)}
    />
  );
}

/** The newest result of each tool. Measures fill out the last row. */
export function LatestScores({ file: { assessments, measurements } }: { file: ClientFile }): ReactNode {
  const latest = latestOfEach(assessments);
  const measures = latestMeasures(measurements);
  const room = latest.length === 0 ? PER_ROW : (PER_ROW - (latest.length % PER_ROW)) % PER_ROW;
  if (latest.length + measurements.length === 0) return null;
  return (
    <Grid min={132} most={PER_ROW}>
      {latest.map((assessment) => (
        <ScoreCard key={assessment.id} assessment={assessment} all={assessments} />
      ))}
      {MEASURES_BY_USE.filter((measure) => measures[measure])
        .slice(0, room)
        .map((measure) => (
          <MeasureCard key={measure} measure={measure} latest={measures} />
        ))}
    </Grid>
  );
}
