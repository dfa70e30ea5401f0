import * as z from 'zod';
import { id, line, prose } from '../schema';

export const reportSchema = z.object({
  clientId: id,
  assessmentIds: z.array(id).max(20).default([]),
  productIds: z.array(id).max(10).default([]),
  justification: prose(30_000).default(''),
  title: line(120).nullish(),
  status: z.enum(['draft', 'issued']).default('draft'),
  /** The completion of each assessment that the author saw, by the assessment's id. */
  citedWrites: z.record(id, id).optional(),
});
export type ReportBody = z.infer<typeof reportSchema>;

type Cited = { id: string; clientId?: string | null; status: string; writeId: string };

/** `cited` holds those of the report's assessments that still exist. */
export function reportProblems(report: ReportBody, cited: Cited[]): Record<string, string> {
  if (cited.some(({ clientId }) => clientId !== report.clientId))
    return { assessmentIds: 'A report can include only its own client’s assessments.' };
  if (cited.some(({ status }) => status !== 'complete'))
    return { assessmentIds: 'Only completed assessments can go into a report.' };
  if (cited.some((one) => (report.citedWrites?.[one.id] ?? one.writeId) !== one.writeId))
    return { assessmentIds: 'An assessment in this report was completed differently on another device.' };
  return {};
}
