import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Grant } from '@domain/accounts/credentials';
import { SESSION_HEADER } from '@domain/accounts/headers';
import type { Settings } from '@server/lib/settings';
import { SESSION_IDLE_DAYS, type Pair } from './auth.sessions';

// A browser has no keychain, so its refresh token lives in a cookie that scripts cannot read.
const COOKIE = 'plumbline_session';
const PATH = '/api/auth';

const usesCookie = (request: FastifyRequest): boolean => request.headers[SESSION_HEADER] === 'cookie';

export const cookieToken = (request: FastifyRequest): string | undefined =>
  usesCookie(request) ? request.cookies[COOKIE] : undefined;

export function deliverPair(reply: FastifyReply, { PUBLIC_URL }: Settings, pair: Pair): Grant {
  if (!usesCookie(reply.request)) return pair;
  const { refreshToken, ...rest } = pair;
  reply.setCookie(COOKIE, refreshToken, {
    path: PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_IDLE_DAYS * 86_400,
  });
  return rest;
}

export const dropCookie = (reply: FastifyReply): FastifyReply => reply.clearCookie(COOKIE, { path: PATH });
