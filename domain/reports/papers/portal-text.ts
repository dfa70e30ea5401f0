import { assessmentDay, summarise } from '../../assessments/summary';
import { MEASURES } from '../../clients/measures';
import { formatDay } from '../../dates';
import { markupPlain } from '../../documents/markup';
import { printable, writtenUnder } from '../justification';
import type { SectionKey } from '../outlines';
import { resultsOf, type Result } from '../rescore';
import type { Snapshot } from '../snapshot';
import { trialOutcome } from './equipment';
import { changeOf } from './result';

const listed = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(', ');

function resultLine(result: Result): string {
  const { name, score, unit, band } = summarise(result.assessment);
  const change = changeOf(result);
  const line = `${name}, ${formatDay(assessmentDay(result.assessment))}: ${listed(score && `${score} ${unit}`.trim(), band)}.`;
  return change ? `${line} ${change.short}.` : line;
}

const FACTS: Partial<Record<SectionKey, (snapshot: Snapshot) => string[]>> = {
  goals: ({ client }) => [client.goals ?? ''],
  function: (snapshot) => [
    snapshot.client.conditions.join('; '),
    snapshot.client.disabilityInfo,
    ...resultsOf(snapshot).map(resultLine),
    ...snapshot.measures.map(
      ({ measure, value, day }) =>
        `${MEASURES[measure].label}, ${formatDay(day)}: ${value} ${MEASURES[measure].unit}.`,
    ),
  ],
  trials: ({ trials }) =>
    trials.map(
      (trial) =>
        `${listed(trial.equipment, trial.dealerName, trial.day && formatDay(trial.day))}: ${trialOutcome(trial).label}.`,
    ),
  recommendation: ({ products }) =>
    products.flatMap(({ name, sku, size, findings }) => [
      listed(name, sku, size),
      ...findings.map(({ text }) => `- ${text}`),
    ]),
};

/** Plain text for a funder's portal: a section's facts and what was written under it, or the whole justification. */
export function portalText(justification: string, snapshot: Snapshot, section?: SectionKey): string {
  if (!section) return markupPlain(printable(justification));
  const facts = FACTS[section]?.(snapshot).filter(Boolean).join('\n');
  return [facts, markupPlain(writtenUnder(justification, section))].filter(Boolean).join('\n\n');
}
