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

/** One client's newest unfinished assessment of a series. */
export const openDraft = <A extends Assessment>(assessments: A[], series: string): A | undefined =>
  assessments
    .filter((one) => one.status === 'draft' && seriesOf(one) === series)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];

type Subject = Pick<AssessmentFields, 'type' | 'clientId' | 'templateId' | 'template'>;

/** Totals compare only while a template keeps the same scored items and ranges. */
function scoringOf(subject: Subject): string {
  const items = subject.type === 'custom' ? instrumentOf(subject).items.filter(isScored) : [];
  return JSON.stringify(items.map((item) => [item.key, rangeOf([item])]).sort());
}

const comparable = <A extends AssessmentFields>(subject: Subject, all: A[]): A[] =>
  inOrder(all).filter(
    (other) =>
      other.clientId === subject.clientId &&
      seriesOf(other) === seriesOf(subject) &&
      scoringOf(other) === scoringOf(subject),
  );

/** The assessment that a new one would follow. */
export const lastComparable = <A extends AssessmentFields>(subject: Subject, all: A[]): A | undefined =>
  comparable(subject, all).at(-1);

/** The client's completed assessments that can be compared with this one, oldest first, ending with it. */
export function historyOf<A extends Assessment>(assessment: A, all: A[]): A[] {
  const until = Date.parse(assessment.completedAt ?? '');
  const earlier = comparable(assessment, all).filter(
    ({ id, completedAt }) => id !== assessment.id && Date.parse(completedAt ?? '') < until,
  );
  return [...earlier, assessment];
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
