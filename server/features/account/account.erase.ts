import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { GRACE_DAYS } from '@domain/accounts/deletion';
import { asOwner } from '@server/db/database';
import type { Job } from '@server/lib/jobs';
import type { Services } from '@server/lib/services';
import { codes } from '../auth/auth.tables';
import { keyedHash } from '../auth/auth.tokens';
import { users } from '../me/me.tables';
import { deleteTrialNotifications, listTrialIds } from '../trials/trials.erase';

/** Finds an address in a job's JSON, but not inside a longer one: ann@a.nz must not match joann@a.nz. */
function wholeAddress(email: string): string {
  const literal = email.replace(/\W/g, '\\$&');
  return String.raw`(^|\\n|[^\w.+'-])${literal}(?!\.?[\w-])`;
}

/**
 * Erases an account that is waiting to be deleted; every table of a user's data cascades from `users`.
 * False when there is no such request, as when its owner has just cancelled it.
 */
export const eraseUser = (
  services: Services,
  userId: string,
  requested: SQL = isNotNull(users.deletionRequestedAt),
): Promise<boolean> =>
  asOwner(services.db, userId, async (tx) => {
    const trialIds = await listTrialIds(tx, userId);
    const [user] = await tx
      .delete(users)
      .where(and(eq(users.id, userId), requested))
      .returning({ id: users.id, email: users.email });
    if (!user) return false;
    await tx.delete(codes).where(eq(codes.emailHash, keyedHash(services, 'email', user.email)));
    await deleteTrialNotifications(tx, trialIds);
    const jobPattern = [user.id, wholeAddress(user.email), ...trialIds].join('|');
    await tx.execute(sql`SELECT forget_jobs(${jobPattern})`);
    return true;
  });

/** A sweep rather than a job for each request, so that nothing is missed after a restore or an outage. */
export const eraseDueAccounts: Job = {
  name: 'erase_due_accounts',
  cron: '41 * * * *',
  async run(services) {
    const isDue = lte(users.deletionRequestedAt, subHours(services.now(), GRACE_DAYS * 24));
    for (const { id } of await services.db.select({ id: users.id }).from(users).where(isDue)) {
      // One account's failure must not hold up the rest. The next sweep tries it again.
      await eraseUser(services, id, isDue).catch((err) => services.log.error({ err }, 'erasure failed'));
    }
  },
};
