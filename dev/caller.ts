import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { startSession } from '@server/features/auth/auth.sessions';
import type { UserRow } from '@server/features/me/me.tables';
import type { Services } from '@server/lib/services';

type Call = (path: string, body?: object) => Promise<LightMyRequestResponse>;

/** Calls the real routes in this process, with paths given without `/api`. */
export type Caller = Record<'get' | 'put' | 'post' | 'patch' | 'delete', Call>;

export type SignedInCaller = Caller & { user: UserRow; accessToken: string; refreshToken: string };

export function callerWith(app: FastifyInstance, headers: Record<string, string> = {}): Caller {
  const call =
    (method: InjectOptions['method']): Call =>
    (path, body) =>
      app.inject({ method, url: `/api${path}`, headers, body });
  return {
    get: call('GET'),
    put: call('PUT'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export async function callerFor(
  app: FastifyInstance,
  services: Services,
  user: UserRow,
): Promise<SignedInCaller> {
  const { accessToken, refreshToken } = await startSession(services, user);
  return { ...callerWith(app, { authorization: `Bearer ${accessToken}` }), user, accessToken, refreshToken };
}

/** The reply's JSON, or an error that quotes the refusal. */
export async function accepted<T = unknown>(call: Promise<LightMyRequestResponse>): Promise<T> {
  const reply = await call;
  if (reply.statusCode >= 300)
    throw new Error(`${reply.raw.req.url} answered ${reply.statusCode}: ${reply.body}`);
  return reply.body ? reply.json() : (undefined as T);
}
