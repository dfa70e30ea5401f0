import * as z from 'zod';
import type { Day } from '../dates';
import { day, id, line, oneOf, prose } from '../schema';
import { FUNDERS, NEEDS_TAGS, SEXES } from '../terms';

const CONSENT_NEEDED = 'Record the client’s consent before saving.';

export const clientSchema = z.object({
  displayName: line(120).min(1, 'Enter the client’s name.'),
  identifier: line(60).nullish(),
  dob: day,
  sex: oneOf(SEXES).nullish(),
  conditions: z.array(line(120).min(1)).max(40).default([]),
  disabilityInfo: prose(5000).default(''),
  needsTags: z.array(oneOf(NEEDS_TAGS)).max(40).default([]),
  consent: z.boolean(CONSENT_NEEDED).refine((given) => given, CONSENT_NEEDED),
  funder: oneOf(FUNDERS).nullish(),
  funderRef: line(60).nullish(),
  goals: prose(5000).nullish(),
  archived: z.boolean().default(false),
  /** Changed review dates by assessment, null for none. They live here because a completed assessment never changes. */
  reviewDates: z.record(id, day.nullable()).optional(),
});
export type ClientBody = z.infer<typeof clientSchema>;

/** Rules that depend on the date, as messages by field. */
export function clientProblems({ dob }: Pick<ClientBody, 'dob'>, today: Day): Record<string, string> {
  if (dob > today) return { dob: 'A birth date cannot be in the future.' };
  return dob < '1900-01-01' ? { dob: 'Check the year: it is before 1900.' } : {};
}
