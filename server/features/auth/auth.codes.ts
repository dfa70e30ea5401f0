import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { codes, type CodePurpose } from './auth.tables';
import { keyedHash } from './auth.tokens';

export const CODE_MINUTES = 15;
const MOST_TRIES = 5;

export type CodeRequest = { email: string; purpose: CodePurpose; passwordHash?: string };

export function wrongCode(): Refusal {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new Refusal(401, 'wrong_code', message, { code: message });
}

export async function issueCode(
  services: Services,
  { email, purpose, passwordHash }: CodeRequest,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = keyedHash(services, 'email', email);
  // Sign-up codes stay, each with its own password, so a stranger's sign-up cannot take over one in progress.
  if (purpose !== 'signup') {
    await services.db.delete(codes).where(and(eq(codes.emailHash, emailHash), eq(codes.purpose, purpose)));
  }
  await services.db.insert(codes).values({
    emailHash,
    purpose,
    passwordHash,
    hash: keyedHash(services, 'code', `${email} ${code}`),
    expiresAt: addMinutes(services.now(), CODE_MINUTES),
  });
  return code;
}

/** Uses a code up, or counts a wrong guess against every live code for the address. */
export async function redeemCode(
  services: Services,
  { email, code }: { email: string; code: string },
  purposes: CodePurpose[],
): Promise<typeof codes.$inferSelect> {
  const forAddress = and(
    eq(codes.emailHash, keyedHash(services, 'email', email)),
    inArray(codes.purpose, purposes),
  );
  const live = await services.db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(forAddress, gt(codes.expiresAt, services.now()), lt(codes.tries, MOST_TRIES)))
    .returning();
  const hash = keyedHash(services, 'code', `${email} ${code}`);
  const match = live.find((candidate) => candidate.hash === hash);
  if (!match) throw wrongCode();

  // Of two requests racing with one code, only the one whose delete finds it goes on.
  const spent = await services.db.delete(codes).where(forAddress).returning({ id: codes.id });
  if (!spent.some(({ id }) => id === match.id)) throw wrongCode();
  return match;
}
