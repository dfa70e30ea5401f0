import { and, eq } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { trialRequests } from './trials.tables';

/** Takes a deleted client out of their requests. The message and reply go too, since they are about that person. */
export async function forgetClientInTrials(tx: Queryable, ownerId: string, clientId: string): Promise<void> {
  await tx
    .update(trialRequests)
    .set({ clientId: null, clientRef: null, measures: {}, message: '', reply: '', detailsRemoved: true })
    .where(and(eq(trialRequests.userId, ownerId), eq(trialRequests.clientId, clientId)));
}
