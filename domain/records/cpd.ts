import * as z from 'zod';
import { ACTIVITY_KINDS, CPD_SOURCES } from '../cpd/entries';
import type { Day } from '../dates';
import { between, day, id, line, oneOf, prose } from '../schema';

const EARLIEST_DAY = '1990-01-01';

export const cpdHours = between(0.25, 40, 'hours');

export const cpdSchema = z.object({
  source: oneOf(CPD_SOURCES),
  hours: cpdHours,
  date: day,
  title: line(200).nullish(),
  provider: line(200).nullish(),
  kind: oneOf(ACTIVITY_KINDS).nullish(),
  interactive: z.boolean().nullish(),
  /** Where the proof is kept, for the summary's evidence index. */
  evidence: line(200).nullish(),
  goal: line(300).nullish(),
  reflection: prose(5000).nullish(),
  // Only the server sets these three, on the entries that it makes.
  refId: id.nullish(),
  certificateId: id.nullish(),
  badgeId: line(60).nullish(),
});
export type CpdBody = z.infer<typeof cpdSchema>;

type Refused = { fields: Record<string, string> };

/** Rules for a manual entry that depend on the date, as messages by field. */
export function cpdProblems({ source, date }: CpdBody, today: Day): Record<string, string> {
  if (source !== 'manual') return {};
  if (date > today) return { date: 'Log an activity once you have done it: this date is in the future.' };
  return date < EARLIEST_DAY ? { date: 'Check the year: it is before 1990.' } : {};
}

const refuse = (field: keyof CpdBody, message: string): Refused => ({ fields: { [field]: message } });

/**
 * What a user's write may do to an entry; `null` is a deletion. Only the server makes automatic entries, and
 * their owner may add a goal and a reflection but nothing else.
 */
export function settleCpd<Incoming extends CpdBody | null>(
  incoming: Incoming,
  stored: CpdBody | null | undefined,
): { body: Incoming } | Refused {
  if (!stored || stored.source === 'manual') {
    if (!incoming) return { body: incoming };
    if (incoming.source !== 'manual')
      return refuse('source', 'Course and webinar hours are added for you when you finish.');
    return { body: { ...incoming, refId: null, certificateId: null, badgeId: null } };
  }
  if (!incoming) return refuse('source', 'Hours from a course or webinar cannot be deleted.');
  const changed = (['source', 'hours', 'date'] as const).find((field) => incoming[field] !== stored[field]);
  if (changed) return refuse(changed, `The ${changed} of an automatic entry cannot be changed.`);
  return { body: { ...stored, goal: incoming.goal, reflection: incoming.reflection } as Incoming };
}
