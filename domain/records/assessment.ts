import * as z from 'zod';
import { TOOLS } from '../assessments/instrument';
import { LONGEST_ANSWER, LONGEST_NOTES, type AssessmentFields } from '../assessments/record';
import { day, id, instant, line, oneOf, prose } from '../schema';
import { templateSchema } from './template';

export { needsStoredTemplate, settleAssessment } from '../assessments/settle';

const MOST_ANSWERS = 120;

export const assessmentSchema = z.object({
  clientId: id.nullish(),
  type: oneOf(TOOLS),
  templateId: id.nullish(),
  answers: z
    .record(z.string().max(60), z.union([z.number(), prose(LONGEST_ANSWER)], 'Give a number or text.'))
    .refine(
      (answers) => Object.keys(answers).length <= MOST_ANSWERS,
      `Send at most ${MOST_ANSWERS} answers.`,
    ),
  status: z.enum(['draft', 'complete']),
  // Whatever is sent for these two is replaced by `settleAssessment`.
  score: z.number().nullable().default(null).catch(null),
  band: z.string().default('').catch(''),
  completedAt: instant.nullish(),
  assessedOn: day.nullish(),
  notes: prose(LONGEST_NOTES).nullish(),
  version: line(40).nullish(),
  template: templateSchema.nullish(),
}) satisfies z.ZodType<AssessmentFields>;
export type AssessmentBody = z.infer<typeof assessmentSchema>;
