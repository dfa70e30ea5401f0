import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { isVerifiedDealer } from '@domain/accounts/user';
import type { Trial, TrialFilter } from '@domain/trials/trial';
import type { Queryable } from '@server/db/database';
import { found } from '@server/lib/refusal';
import { dealers } from '../dealers/dealers.tables';
import { users, type UserRow } from '../me/me.tables';
import { trialRequests } from './trials.tables';

export const sentBy = (viewer: UserRow): SQL => eq(trialRequests.userId, viewer.id);

/** Requests to the viewer's dealer, for as long as the supplier vouches for both the person and the business. */
export function receivedBy(viewer: UserRow): SQL {
  if (!isVerifiedDealer(viewer) || !viewer.dealerId) return sql`false`;
  return sql`(${trialRequests.dealerId} = ${viewer.dealerId}
    AND EXISTS (SELECT FROM ${dealers} WHERE ${dealers.id} = ${viewer.dealerId} AND ${dealers.verified}))`;
}

const visibleTo = (viewer: UserRow): SQL => sql`(${sentBy(viewer)} OR ${receivedBy(viewer)})`;

/** The one way that requests are read, so that only their two parties ever get them. */
async function selectTrials(
  db: Queryable,
  viewer: UserRow,
  where: SQL | undefined,
  limit: number,
): Promise<Trial[]> {
  const rows = await db
    .select({
      trial: trialRequests,
      requester: { name: users.name, profession: users.profession, email: users.email },
      dealerName: dealers.name,
      dealerPhone: dealers.phone,
    })
    .from(trialRequests)
    .innerJoin(users, eq(users.id, trialRequests.userId))
    .innerJoin(dealers, eq(dealers.id, trialRequests.dealerId))
    .where(and(visibleTo(viewer), where))
    .orderBy(desc(trialRequests.createdAt), desc(trialRequests.id))
    .limit(limit);
  return rows.map(({ trial, ...parties }) => ({
    ...trial,
    ...parties,
    clientId: trial.userId === viewer.id ? trial.clientId : undefined,
    createdAt: trial.createdAt.toISOString(),
    acknowledgedAt: trial.acknowledgedAt?.toISOString() ?? null,
    closedAt: trial.closedAt?.toISOString() ?? null,
    updatedAt: trial.updatedAt.toISOString(),
  }));
}

export async function readTrial(db: Queryable, viewer: UserRow, id: string): Promise<Trial> {
  const [trial] = await selectTrials(db, viewer, eq(trialRequests.id, id), 1);
  return found(trial, 'request');
}

/** Newest first. `after` is the time and id of the last request on the page before. */
export function listTrials(
  db: Queryable,
  viewer: UserRow,
  { box, show, clientId, after }: TrialFilter & { after?: [string, string] },
  limit: number,
): Promise<Trial[]> {
  const where = and(
    box && (box === 'sent' ? sentBy : receivedBy)(viewer),
    show && (show === 'open' ? ne : eq)(trialRequests.status, 'closed'),
    clientId ? and(sentBy(viewer), eq(trialRequests.clientId, clientId)) : undefined,
    after && sql`(${trialRequests.createdAt}, ${trialRequests.id}) < (${after[0]}, ${after[1]})`,
  );
  return selectTrials(db, viewer, where, limit);
}
