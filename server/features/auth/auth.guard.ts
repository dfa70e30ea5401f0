import { and, eq, isNull } from 'drizzle-orm';
import { ACCOUNT_HEADER } from '@domain/accounts/headers';
import { isVerifiedDealer } from '@domain/accounts/user';
import type { Api } from '@server/lib/feature';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import type { UserRow } from '../me/me.tables';
import { createCallerReader } from './auth.caller';
import { sessions } from './auth.tables';
import { createAccessTokenReader } from './auth.tokens';

/** Who may call a route. `account` also admits a user whose deletion is pending; `dealer` means verified. */
export type Access = 'public' | 'account' | 'user' | 'dealer' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** The caller as the database has them now, not as the token remembers them. Unset on public routes. */
    user: UserRow;
    sessionId: string;
  }
}

export const signInNeeded = (reason?: 'revoked'): Refusal =>
  Object.assign(new Refusal(401, 'sign_in_needed', 'Sign in again to carry on.'), { reason });

function checkAccess(access: Access, user: UserRow): void {
  if (access !== 'account' && user.deletionRequestedAt) {
    throw new Refusal(403, 'deletion_pending', 'This account is waiting to be deleted.');
  }
  if ((access === 'admin' && user.role !== 'admin') || (access === 'dealer' && !isVerifiedDealer(user))) {
    throw new Refusal(403, 'forbidden', 'Your account cannot do that.');
  }
}

export function guardRoutes(api: Api, services: Services): void {
  const { db, now } = services;
  const readAccessToken = createAccessTokenReader(services);
  const readCaller = createCallerReader(db);

  api.decorateRequest('user');
  api.decorateRequest('sessionId');

  // A route that forgets to say who may call it stops the server from starting.
  api.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} does not declare config.access`);
  });

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    const { access } = request.routeOptions.config;
    if (!access || access === 'public') return;

    const claims = await readAccessToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    const caller = claims && (await readCaller(claims.sid));
    if (!claims || !caller || (request.headers[ACCOUNT_HEADER] ?? caller.user.id) !== caller.user.id) {
      throw signInNeeded();
    }
    if (!caller.confirmedAt && caller.generation === claims.gen) {
      await db
        .update(sessions)
        .set({ confirmedAt: now() })
        .where(
          and(eq(sessions.id, claims.sid), eq(sessions.generation, claims.gen), isNull(sessions.confirmedAt)),
        );
    }
    checkAccess(access, caller.user);
    request.user = caller.user;
    request.sessionId = claims.sid;
  });
}
