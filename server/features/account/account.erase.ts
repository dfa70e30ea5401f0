import { and, eq, isNotNull } from 'drizzle-orm';
import { asOwner } from '@server/db/database';
import type { Services } from '@server/lib/services';
import { codes } from '../auth/auth.tables';
import { keyedHash } from '../auth/auth.tokens';
import { users } from '../me/me.tables';

/**
 * Erases an account that is waiting to be deleted; every table of a user's data cascades from `users`.
 * False when there is no such request, as when its owner has just cancelled it.
 */
export const eraseUser = (services: Services, userId: string): Promise<boolean> =>
  asOwner(services.db, userId, async (tx) => {
    const [user] = await tx
      .delete(users)
      .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)))
      .returning({ email: users.email });
    if (!user) return false;
    await tx.delete(codes).where(eq(codes.emailHash, keyedHash(services, 'email', user.email)));
    return true;
  });
