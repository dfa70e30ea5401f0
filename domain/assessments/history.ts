import { plusDays, type Day } from '../dates';
import type { Assessment, AssessmentFields } from './record';
import type { ClientBody } from '../records/client';
import { isScored, rangeOf } from './answers';
import { bandNamed } from './bands';
import { instrumentOf } from './instruments';
import { assessmentDay, seriesOf } from './summary';

/** The completed ones, oldest first. */
export const inOrder = <A extends AssessmentFields>(assessments: A[]): A[] =>
  assessments
    .filter(({ status }) => status === 'complete')
    .sort((a, b) => Date.parse(a.completedAt ?? '') - Date.parse(b.completedAt ?? ''));

/** One client's newest completed assessment of each tool and template, newest first. */
export const latestOfEach = <A extends AssessmentFields>(assessments: A[]): A[] =>
  inOrder([...new Map(inOrder(assessments).map((one) => [seriesOf(one), one])).values()]).reverse();

/** Totals compare only while a template keeps the same scored items and ranges. */
const scoringOf = (assessment: AssessmentFields): string =>
  assessment.type === 'custom'
    ? JSON.stringify(
        instrumentOf(assessment)
          .items.filter(isScored)
          .map((item) => [item.key, rangeOf([item])])
          .sort(),
      )
    : assessment.type;

/** The client's completed assessments that can be compared with this one, oldest first, ending with it. */
export function historyOf<A extends Assessment>(assessment: A, all: A[]): A[] {
  const scoring = scoringOf(assessment);
  const earlier = all.filter(
    (other) =>
      other.id !== assessment.id &&
      other.clientId === assessment.clientId &&
      seriesOf(other) === seriesOf(assessment) &&
      Date.parse(other.completedAt ?? '') < Date.parse(assessment.completedAt ?? '') &&
      scoringOf(other) === scoring,
  );
  return [...inOrder(earlier), assessment];
}

/** The date that the clinician set, or else the one that the band suggests. Null when no review is planned. */
export function reviewDateOf(
  assessment: Assessment,
  client?: Pick<ClientBody, 'reviewDates'> | null,
): Day | null {
  if (assessment.status !== 'complete') return null;
  const changed = client?.reviewDates?.[assessment.id];
  if (changed !== undefined) return changed;
  const { reviewDays } = bandNamed(instrumentOf(assessment), assessment.band);
  return reviewDays ? plusDays(assessmentDay(assessment), reviewDays) : null;
}
