import * as z from 'zod';
import type { AssessmentFields } from '../assessments/record';
import { REPORT_LIMITS } from '../reports/limits';
import { OUTLINES } from '../reports/outlines';
import { rescore } from '../reports/rescore';
import { snapshotSchema, type Snapshot } from '../reports/snapshot';
import { id, line, oneOf, prose } from '../schema';

const ids = (most: number): z.ZodDefault<z.ZodArray<typeof id>> =>
  z
    .array(id)
    .max(most)
    .overwrite((all) => [...new Set(all)])
    .default([]);

export const reportSchema = z.object({
  clientId: id,
  assessmentIds: ids(REPORT_LIMITS.assessments),
  productIds: ids(REPORT_LIMITS.products),
  justification: prose(REPORT_LIMITS.justification).default(''),
  title: line(REPORT_LIMITS.title).nullish(),
  outline: oneOf(OUTLINES).nullish(),
  status: z.enum(['draft', 'issued']).default('draft'),
  /** The completion of each assessment that the author saw, by the assessment's id. */
  citedWrites: z.record(id, id).optional(),
  /** Only an issued report has one. */
  snapshot: snapshotSchema.nullish(),
});
export type ReportBody = z.infer<typeof reportSchema>;

type Cited = AssessmentFields & { id: string; writeId: string };

const sameAnswers = ({ answers: a }: AssessmentFields, { answers: b }: AssessmentFields): boolean =>
  Object.keys({ ...a, ...b }).every((key) => a[key] === b[key]);

/** Each frozen assessment must be cited, must score, and must agree with the stored one while that exists. */
const isFaithful = (snapshot: Snapshot, assessmentIds: string[], cited: Cited[]): boolean =>
  snapshot.assessments.every((frozen) => {
    const scored = rescore(frozen, snapshot.client.dob);
    const stored = cited.find((one) => one.id === frozen.id);
    if (!scored || !assessmentIds.includes(frozen.id)) return false;
    return (
      !stored || (stored.type === scored.type && stored.score === scored.score && sameAnswers(stored, scored))
    );
  });

/** `cited` holds those of the report's assessments that still exist. */
export function reportProblems(report: ReportBody, cited: Cited[]): Record<string, string> {
  const { status, snapshot, assessmentIds, citedWrites } = report;
  if (cited.some(({ clientId }) => clientId !== report.clientId))
    return { assessmentIds: 'A report can include only its own client’s assessments.' };
  if (cited.some((one) => one.status !== 'complete'))
    return { assessmentIds: 'Only completed assessments can go into a report.' };
  if (cited.some((one) => (citedWrites?.[one.id] ?? one.writeId) !== one.writeId))
    return { assessmentIds: 'An assessment in this report was completed differently on another device.' };
  if (status === 'issued' && !snapshot) return { snapshot: 'An issued report must hold its content.' };
  if (status === 'draft' && snapshot)
    return { snapshot: 'A draft follows the live records and holds no copy.' };
  if (snapshot && !isFaithful(snapshot, assessmentIds, cited))
    return { snapshot: 'The results in this report do not match the client’s assessments.' };
  return {};
}
