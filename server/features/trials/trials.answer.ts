import { and, eq, type SQL } from 'drizzle-orm';
import type { Trial, TrialAnswer } from '@domain/trials/trial';
import { inTransaction } from '@server/db/database';
import { found, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import type { UserRow } from '../me/me.tables';
import { tellOf } from './trials.notices';
import { readTrial, receivedBy, sentBy } from './trials.queries';
import { trialRequests, type TrialRow } from './trials.tables';

type Step = Omit<TrialAnswer, 'outcome'> & Pick<TrialRow, 'outcome'>;

const FIELDS = ['status', 'reply', 'trialDate', 'outcome'] as const;

/** Moves a request on. Repeating a step changes nothing and tells nobody, and a closed request stays as it is. */
function advance(services: Services, user: UserRow, party: SQL, id: string, step: Step): Promise<Trial> {
  return inTransaction(services.db, async (tx) => {
    const [row] = await tx
      .select()
      .from(trialRequests)
      .where(and(eq(trialRequests.id, id), party))
      .for('update');
    const before = found(row, 'request');
    if (FIELDS.every((field) => step[field] === undefined || step[field] === before[field]))
      return readTrial(tx, user, id);
    if (before.status === 'closed') throw new Refusal(409, 'closed', 'This request has already been closed.');

    const now = services.now();
    const reached =
      step.status === 'closed' ? { closedAt: now } : { acknowledgedAt: before.acknowledgedAt ?? now };
    await tx
      .update(trialRequests)
      .set({ ...step, ...reached, updatedAt: now })
      .where(eq(trialRequests.id, id));
    const trial = await readTrial(tx, user, id);
    const event = step.status === before.status ? 'updated' : step.status;
    await tellOf(tx, services, step.outcome === 'withdrawn' ? 'withdrawn' : event, trial);
    return trial;
  });
}

export const answerTrial = (
  services: Services,
  user: UserRow,
  id: string,
  answer: TrialAnswer,
): Promise<Trial> =>
  advance(services, user, receivedBy(user), id, {
    ...answer,
    outcome: (answer.status === 'closed' && answer.outcome) || null,
  });

export const withdrawTrial = (services: Services, user: UserRow, id: string): Promise<Trial> =>
  advance(services, user, sentBy(user), id, { status: 'closed', outcome: 'withdrawn' });
