import { evaluate, malformed } from '../assessments/evaluate';
import { instrumentOf } from '../assessments/instruments';
import type { Assessment } from '../assessments/record';
import { ageOn, type Day } from '../dates';
import type { FrozenAssessment, Snapshot } from './snapshot';

/** An assessment with those that it is compared to, oldest first. */
export type Result = { assessment: Assessment; earlier: Assessment[] };

/** Scores frozen answers. Answers that do not make a completed assessment give nothing. */
export function rescore(
  { earlier: _earlier, ...frozen }: FrozenAssessment,
  dob: Day,
): Assessment | undefined {
  if (frozen.type === 'custom' && !frozen.template) return undefined;
  const instrument = instrumentOf(frozen);
  if (Object.keys(malformed(instrument, frozen.answers)).length > 0) return undefined;
  const { outcome } = evaluate(instrument, frozen.answers, ageOn(dob, frozen.assessedOn));
  if (!outcome) return undefined;
  return {
    ...frozen,
    status: 'complete',
    score: outcome.score,
    band: outcome.band.key,
    updatedAt: frozen.assessedOn,
  };
}

export const resultsOf = ({ assessments, client: { dob } }: Snapshot): Result[] =>
  assessments.flatMap((frozen) => {
    const assessment = rescore(frozen, dob);
    const earlier = frozen.earlier.flatMap(
      (sitting) =>
        rescore({ ...frozen, ...sitting, template: sitting.template ?? frozen.template }, dob) ?? [],
    );
    return assessment ? { assessment, earlier } : [];
  });
