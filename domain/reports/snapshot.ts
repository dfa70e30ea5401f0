import * as z from 'zod';
import { wordingSchema } from '../assessments/wording-schema';
import { CATEGORIES } from '../catalogue/categories';
import { VERDICTS } from '../catalogue/fit';
import { productSchema } from '../catalogue/product';
import { MEASURES } from '../clients/measures';
import { assessmentSchema } from '../records/assessment';
import { clientSchema } from '../records/client';
import { day, id, line, oneOf } from '../schema';
import { PROFESSIONS } from '../terms';
import { TRIAL_OUTCOMES, TRIAL_STATUSES } from '../trials/terms';
import { REPORT_LIMITS } from './limits';

// There is no field for a score or a price. Scores are worked out again from the answers wherever a report is
// drawn, and whatever else is sent is dropped.

const sitting = assessmentSchema.pick({ answers: true, template: true }).extend({ assessedOn: day });

const frozenAssessment = sitting.extend({
  ...assessmentSchema.pick({ type: true, notes: true, version: true }).shape,
  id,
  /** Oldest first. One without a template shares this one's. */
  earlier: z.array(sitting).max(REPORT_LIMITS.earlier),
});
export type FrozenAssessment = z.infer<typeof frozenAssessment>;

const frozenProduct = productSchema.pick({ id: true, name: true, sku: true, summary: true }).extend({
  category: oneOf(CATEGORIES),
  picture: productSchema.shape.imageUrls.unwrap().element.optional(),
  specifications: z.array(z.tuple([line(80), line(1000)])).max(70),
  verdict: oneOf(VERDICTS),
  findings: z.array(z.object({ verdict: oneOf(VERDICTS), text: line(600) })).max(8),
  size: line(40).optional(),
});
export type FrozenProduct = z.infer<typeof frozenProduct>;

/** A dealer's reply is left out, because it can quote a price. */
const frozenTrial = z.object({
  equipment: line(260),
  dealerName: line(200),
  day: day.nullable(),
  status: oneOf(TRIAL_STATUSES),
  outcome: oneOf(TRIAL_OUTCOMES).nullable(),
});
export type FrozenTrial = z.infer<typeof frozenTrial>;

/** Every fact that a report states, as it stood on one day. */
export const snapshotSchema = z.object({
  day,
  author: z.object({
    name: line(120),
    profession: oneOf(PROFESSIONS).nullable(),
    registrationNo: line(40).nullable(),
  }),
  client: clientSchema.omit({ consent: true, archived: true, reviewDates: true }),
  measures: z.array(z.object({ measure: oneOf(MEASURES), value: z.number(), day })).max(4),
  assessments: z.array(frozenAssessment).max(REPORT_LIMITS.assessments),
  wording: wordingSchema,
  products: z.array(frozenProduct).max(REPORT_LIMITS.products),
  trials: z.array(frozenTrial).max(REPORT_LIMITS.trials),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
