import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Dealer } from '@domain/dealers/dealer';
import type { Queryable } from '@server/db/database';
import { users } from '../me/me.tables';
import { dealers } from './dealers.tables';

/** A condition on `users`: those who may read this dealer's requests. */
export const staffOf = (dealerId: string | SQLWrapper): SQL =>
  sql`${users.dealerId} = ${dealerId} AND ${users.role} = 'dealer' AND ${users.dealerStatus} = 'verified'
    AND ${users.deletionRequestedAt} IS NULL`;

const takesRequests = sql<boolean>`${dealers.verified} AND EXISTS (SELECT FROM ${users} WHERE ${staffOf(dealers.id)})`;

/** Dealers in the directory, in the order of their ids. */
export function listedDealers(db: Queryable, where: SQL | undefined, limit?: number): Promise<Dealer[]> {
  const query = db
    .select({ ...getTableColumns(dealers), takesRequests })
    .from(dealers)
    .where(and(eq(dealers.active, true), where))
    .orderBy(dealers.id);
  return limit === undefined ? query : query.limit(limit);
}

export async function listedDealer(db: Queryable, id: string): Promise<Dealer | undefined> {
  const [dealer] = await listedDealers(db, eq(dealers.id, id));
  return dealer;
}
