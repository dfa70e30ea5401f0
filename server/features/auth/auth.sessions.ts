import { randomBytes, randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '@domain/accounts/credentials';
import { inTransaction, type Queryable } from '@server/db/database';
import type { Services } from '@server/lib/services';
import { toUser } from '../me/me.queries';
import { users, type UserRow } from '../me/me.tables';
import { refreshTokens, revokedTokens, sessions } from './auth.tables';
import { keyedHash, signAccessToken } from './auth.tokens';

export const SESSION_IDLE_DAYS = 90;
const GRACE_MS = 60_000;
const RETIRED_TOKENS_KEPT = 100;

export type Pair = Required<Grant>;
type Issued = { user: UserRow; sid: string; gen: number; refreshToken: string };

const tokenHash = (services: Services, token: string): string => keyedHash(services, 'refresh', token);

async function pairFor(services: Services, { user, refreshToken, ...claims }: Issued): Promise<Pair> {
  return { accessToken: await signAccessToken(services, user.id, claims), refreshToken, user: toUser(user) };
}

export async function startSession(services: Services, user: UserRow, userAgent = ''): Promise<Pair> {
  const now = services.now();
  const sid = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await inTransaction(services.db, async (tx) => {
    await tx.insert(sessions).values({
      id: sid,
      userId: user.id,
      userAgent: userAgent.slice(0, 300),
      createdAt: now,
      refreshedAt: now,
    });
    await tx
      .insert(refreshTokens)
      .values({ hash: tokenHash(services, refreshToken), sessionId: sid, generation: 0 });
  });
  return pairFor(services, { user, sid, gen: 0, refreshToken });
}

/**
 * Swaps a refresh token for its successor. The successor is derived from the token, so a device whose reply was
 * lost gets the same one again. Once the successor has been in use for a minute, the old token can only be a
 * stolen copy, and showing it ends the session.
 */
export async function rotateSession(services: Services, token: string): Promise<Pair | undefined> {
  const now = services.now();
  const refreshToken = keyedHash(services, 'successor', token);
  const issued = await inTransaction(services.db, async (tx): Promise<Issued | undefined> => {
    const [shown] = await tx
      .select({ generation: refreshTokens.generation, session: sessions, user: users })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(refreshTokens.hash, tokenHash(services, token)))
      .for('update', { of: sessions });
    if (!shown) return undefined;

    const { session, user } = shown;
    const gen = shown.generation + 1;
    const inGrace = !session.confirmedAt || now.getTime() - session.confirmedAt.getTime() <= GRACE_MS;
    const isCurrent = shown.generation === session.generation;
    const isRetry = gen === session.generation && inGrace;
    if (session.refreshedAt < subDays(now, SESSION_IDLE_DAYS) || !(isCurrent || isRetry)) {
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return undefined;
    }
    if (isCurrent) {
      await tx
        .update(sessions)
        .set({ generation: gen, confirmedAt: null, refreshedAt: now })
        .where(eq(sessions.id, session.id));
      await tx
        .insert(refreshTokens)
        .values({ hash: tokenHash(services, refreshToken), sessionId: session.id, generation: gen });
      await tx
        .delete(refreshTokens)
        .where(
          and(
            eq(refreshTokens.sessionId, session.id),
            lt(refreshTokens.generation, gen - RETIRED_TOKENS_KEPT),
          ),
        );
    }
    return { user, sid: session.id, gen, refreshToken };
  });
  return issued && pairFor(services, issued);
}

export async function endSession(services: Services, token: string): Promise<void> {
  const { db } = services;
  const [shown] = await db
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, tokenHash(services, token)));
  if (shown) await db.delete(sessions).where(eq(sessions.id, shown.sessionId));
}

/** Ends the user's sessions that match `filter`, and records their tokens for `isTokenRevoked`. Returns the count. */
export async function revokeSessions(db: Queryable, userId: string, filter?: SQL): Promise<number> {
  const { rows } = await db.execute(sql`
    WITH ended AS (
      DELETE FROM ${sessions} WHERE ${and(eq(sessions.userId, userId), filter)} RETURNING id, generation
    ), recorded AS (
      -- A device that lost a refresh response still holds the previous generation.
      INSERT INTO ${revokedTokens} (hash)
      SELECT hash FROM ${refreshTokens} AS token JOIN ended ON ended.id = token.session_id
      WHERE token.generation >= ended.generation - 1
    )
    SELECT id FROM ended`);
  return rows.length;
}

export const isTokenRevoked = async (services: Services, token: string): Promise<boolean> =>
  (await services.db.$count(revokedTokens, eq(revokedTokens.hash, tokenHash(services, token)))) > 0;
