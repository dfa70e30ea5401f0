import { and, eq, isNull, ne } from 'drizzle-orm';
import type { TablePage, TableQuery } from '@domain/admin/table';
import { dealerRequestSchema, type DealerRequest } from '@domain/catalogue/verification';
import type { Queryable, Transaction } from '@server/db/database';
import { found, invalid } from '@server/lib/refusal';
import { queryTable } from '../admin/admin.table';
import { dealers } from '../dealers/dealers.tables';
import { users, type UserRow } from '../me/me.tables';

const hasApplied = and(ne(users.dealerStatus, 'none'), isNull(users.deletionRequestedAt));

export const toRequest = (user: UserRow, dealerName: string | null): DealerRequest =>
  dealerRequestSchema.parse({
    ...user,
    dealerName,
    status: user.dealerStatus,
    reason: user.dealerReason,
    appliedAt: user.dealerAppliedAt?.toISOString() ?? null,
  });

export async function listRequests(
  db: Queryable,
  status: DealerRequest['status'],
  query: TableQuery,
): Promise<TablePage<DealerRequest>> {
  const rows = db
    .select({ user: users, dealerName: dealers.name })
    .from(users)
    .leftJoin(dealers, eq(dealers.id, users.dealerId))
    .$dynamic();
  const page = await queryTable(db, rows, query, {
    where: and(hasApplied, eq(users.dealerStatus, status)),
    search: [users.name, users.email, users.businessNumber, dealers.name],
    sorts: { appliedAt: users.dealerAppliedAt, name: users.name },
    id: users.id,
  });
  return { ...page, items: page.items.map(({ user, dealerName }) => toRequest(user, dealerName)) };
}

/** Locked, so that two admins, or an admin and the applicant, take turns. */
export async function lockApplicant(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), hasApplied))
    .for('no key update');
  return found(user, 'application');
}

/** Verifying a member of staff vouches for the business too, which lets it take requests. Gives its name. */
export async function vouchForDealer(tx: Transaction, dealerId: string): Promise<string> {
  const [dealer] = await tx
    .update(dealers)
    .set({ verified: true })
    .where(and(eq(dealers.id, dealerId), eq(dealers.active, true)))
    .returning({ name: dealers.name });
  if (!dealer) throw invalid({ dealerId: 'Choose a dealer that is in the directory.' });
  return dealer.name;
}
