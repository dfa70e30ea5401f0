import { eq } from 'drizzle-orm';
import { userSchema, type Profile, type User } from '@domain/accounts/user';
import { countryOf } from '@domain/regions';
import { inTransaction, type Database, type Queryable } from '@server/db/database';
import { found, invalid } from '@server/lib/refusal';
import { users, type UserRow } from './me.tables';

/** The row as the API shows it. Parsing drops the password hash. */
export const toUser = (row: UserRow): User =>
  userSchema.parse({
    ...row,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  });

export async function userByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(db: Queryable, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ id, ...changes })
    .where(eq(users.id, id))
    .returning();
  return found(user, 'account');
}

/** What a profile's business number does to the dealer application. Only an admin can verify one. */
function dealerApplication(user: UserRow, { businessNumber, region }: Profile, now: Date): Partial<UserRow> {
  const unchanged = businessNumber === undefined || businessNumber === user.businessNumber;
  if (user.dealerStatus === 'verified') {
    // Verification vouches for one business in one country, and the country picks the price list.
    if (user.region && countryOf(region) !== countryOf(user.region)) {
      throw invalid({ region: 'Ask the supplier to move a verified dealer account to another country.' });
    }
    if (unchanged || businessNumber === null) return {};
    throw invalid({ businessNumber: 'Ask the supplier to change a verified business number.' });
  }
  if (businessNumber === undefined || (unchanged && user.dealerStatus === 'pending')) return {};
  return businessNumber === null
    ? { businessNumber, dealerStatus: 'none', dealerReason: null, dealerAppliedAt: null }
    : { businessNumber, dealerStatus: 'pending', dealerReason: null, dealerAppliedAt: now };
}

export const saveProfile = (db: Database, id: string, profile: Profile, now: Date): Promise<UserRow> =>
  inTransaction(db, async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
    const { name, profession, region, registrationNo } = profile;
    const application = dealerApplication(found(user, 'account'), profile, now);
    return updateUser(tx, id, {
      name,
      profession,
      region,
      registrationNo: registrationNo || null,
      ...application,
    });
  });
