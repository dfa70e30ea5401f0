import { isDeepStrictEqual } from 'node:util';
import { sentenceCase } from '@domain/text';
import type { Queryable } from '@server/db/database';
import { logChange } from '../audit/audit.queries';

type Edited = { name: string; active: boolean } & Record<string, unknown>;

type Edit = {
  adminId: string;
  noun: 'product' | 'dealer';
  /** What the log calls each field. */
  fields: { field: string; heading: string }[];
  before?: Edited;
  after: Edited;
};

/** Logs which fields an editor changed, but not their values, so that no price is kept in the log. */
export async function logEdit(db: Queryable, { adminId, noun, fields, before, after }: Edit): Promise<void> {
  const log = (verb: string, subject = after.name): Promise<void> =>
    logChange(db, { adminId, action: `${sentenceCase(verb)} a ${noun}`, subject });
  if (!before) return log('added');

  const changed = fields.filter(
    ({ field }) => field !== 'active' && !isDeepStrictEqual(before[field], after[field]),
  );
  if (changed.length > 0)
    await log('changed', `${after.name}: ${changed.map(({ heading }) => heading).join(', ')}`);
  if (before.active !== after.active) await log(after.active ? 'reactivated' : 'deactivated');
}
