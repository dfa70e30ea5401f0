import type { Tone } from '../brand';
import { dayOf, type Day } from '../dates';
import type { Assessment, AssessmentFields } from './record';
import { bandNamed, NOT_BANDED } from './bands';
import { evaluate, subtotalsOf, type Evaluation } from './evaluate';
import type { Band, Instrument } from './instrument';
import { instrumentOf } from './instruments';

export type AssessmentSummary = {
  /** "Braden", or a template's title. */
  name: string;
  /** "Braden 12" */
  headline: string;
  /** Absent for a draft, and for an instrument without a score. */
  score?: string;
  /** "of 23" or "kg/m²" */
  unit: string;
  /** The band in full, such as "High risk". FIM has none, and gives its subtotals. */
  band: string;
  /** The same, short enough for a pill in a list. */
  badge: string;
  tone: Tone;
  /** Only a draft has it. */
  progress?: Evaluation['progress'];
  /** Shared by the assessments that belong on one chart. */
  series: string;
};

const LONGEST_BADGE = 20;

export const formatScore = ({ scale }: Instrument, score: number): string =>
  score.toFixed(scale && scale.step < 1 ? 1 : 0);

export const seriesOf = ({ type, templateId }: Pick<AssessmentFields, 'type' | 'templateId'>): string =>
  type === 'custom' ? `custom:${templateId}` : type;

/** The day to show: the one the clinician gave, or for a draft without one, the day of its last change. */
export const assessmentDay = ({ assessedOn, completedAt, updatedAt }: Assessment): Day =>
  assessedOn ?? dayOf(completedAt ?? updatedAt);

export function shortBand({ bands }: Instrument, band: Band): string {
  const label = band.short ?? band.label;
  return label.length > LONGEST_BADGE ? `Band ${bands.indexOf(band) + 1} of ${bands.length}` : label;
}

function bandWords(
  instrument: Instrument,
  { band: key, answers }: AssessmentFields,
): Pick<AssessmentSummary, 'band' | 'badge' | 'tone'> {
  const band = bandNamed(instrument, key);
  if (band !== NOT_BANDED)
    return { band: band.long ?? band.label, badge: shortBand(instrument, band), tone: band.tone };
  const parts = subtotalsOf(instrument, answers).map(({ label, score }) => `${label} ${score}`);
  return { band: parts.join(' · ') || 'Complete', badge: parts[0] ?? 'Complete', tone: band.tone };
}

export function summarise(assessment: AssessmentFields): AssessmentSummary {
  const instrument = instrumentOf(assessment);
  const { name, unit } = instrument;
  const known = { name, unit, series: seriesOf(assessment) };
  if (assessment.status === 'draft') {
    const { progress } = evaluate(instrument, assessment.answers);
    return { ...known, headline: name, band: 'Draft', badge: 'Draft', tone: 'neutral', progress };
  }
  const score = assessment.score == null ? undefined : formatScore(instrument, assessment.score);
  return {
    ...known,
    headline: score ? `${name} ${score}` : name,
    score,
    ...bandWords(instrument, assessment),
  };
}
