import { hash, verify } from '@node-rs/argon2';
import type { Services } from '@server/lib/services';
import { userByEmail } from '../me/me.queries';
import type { UserRow } from '../me/me.tables';
import { countAttempt, forgetAttempts, type Throttle } from './auth.throttle';

/** argon2id, of the normal form, since keyboards encode the same accented letter in different ways. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/**
 * The user whose password this is, if any. Guesses are counted by account, never by network address alone,
 * so one person's mistakes cannot lock out a clinic.
 */
export async function checkPassword(
  services: Services,
  { email, password }: { email: string; password: string },
  ip: string,
): Promise<UserRow | undefined> {
  const limits: Throttle[] = [
    { name: `password ${email} ${ip}`, most: 10, minutes: 15 },
    { name: `password ${email}`, most: 50, minutes: 60 },
  ];
  for (const limit of limits) await countAttempt(services, limit);

  const user = await userByEmail(services.db, email);
  if (!user) {
    // The same work as a real check, so that timing does not show which addresses have accounts.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verify(user.passwordHash, password.normalize('NFKC')))) return undefined;
  await Promise.all(limits.map((limit) => forgetAttempts(services, limit)));
  return user;
}
