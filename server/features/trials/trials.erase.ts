import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { notifications } from '../notifications/notifications.tables';
import { getTrialLink } from './trials.notices';
import { trialRequests } from './trials.tables';

/** Takes a deleted client out of their requests. The message and reply go too, since they are about that person. */
export async function forgetClientInTrials(tx: Queryable, ownerId: string, clientId: string): Promise<void> {
  await tx
    .update(trialRequests)
    .set({ clientId: null, clientRef: null, measures: {}, message: '', reply: '', detailsRemoved: true })
    .where(and(eq(trialRequests.userId, ownerId), eq(trialRequests.clientId, clientId)));
}

export async function listTrialIds(tx: Queryable, userId: string): Promise<string[]> {
  const rows = await tx
    .select({ id: trialRequests.id })
    .from(trialRequests)
    .where(eq(trialRequests.userId, userId));
  return rows.map(({ id }) => id);
}

/** Deletes the notifications that link to these requests. They belong to dealer staff, so no cascade reaches them. */
export async function deleteTrialNotifications(tx: Queryable, trialIds: string[]): Promise<void> {
  await tx.delete(notifications).where(inArray(notifications.link, trialIds.map(getTrialLink)));
}
