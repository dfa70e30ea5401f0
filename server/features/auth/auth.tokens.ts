import { LRUCache } from 'lru-cache';
import { createHmac, subtle } from 'node:crypto';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { Services } from '@server/lib/services';

const ACCESS_SECONDS = 15 * 60;

export type AccessClaims = { sid: string; gen: number };

/** A keyed hash, so that a copy of the database is not enough to test guesses. `use` keeps each use apart. */
export const keyedHash = ({ settings }: Services, use: string, value: string): string =>
  createHmac('sha256', settings.AUTH_SECRET).update(`${use}:${value}`).digest('base64url');

const signingKeys = new WeakMap<Services, Promise<CryptoKey>>();

function signingKey(services: Services): Promise<CryptoKey> {
  const key =
    signingKeys.get(services) ??
    subtle.importKey(
      'raw',
      Buffer.from(keyedHash(services, 'access', '')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  signingKeys.set(services, key);
  return key;
}

export async function signAccessToken(
  services: Services,
  userId: string,
  claims: AccessClaims,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(Math.floor(services.now().getTime() / 1000) + ACCESS_SECONDS)
    .sign(await signingKey(services));
}

type VerifiedClaims = AccessClaims & { exp: number };

async function verifyToken(services: Services, token: string): Promise<VerifiedClaims | undefined> {
  const options = { algorithms: ['HS256'], currentDate: services.now() };
  return jwtVerify<VerifiedClaims>(token, await signingKey(services), options).then(
    ({ payload }) => payload,
    () => undefined,
  );
}

/** Caches only the signature check. Expiry is checked here, and revocation by the guard, on every request. */
export function createAccessTokenReader(
  services: Services,
): (token: string) => Promise<AccessClaims | undefined> {
  const verifiedTokens = new LRUCache<string, VerifiedClaims>({ max: 5000 });
  return async (token) => {
    const claims = verifiedTokens.get(token) ?? (await verifyToken(services, token));
    if (!claims || claims.exp * 1000 <= services.now().getTime()) return undefined;
    verifiedTokens.set(token, claims);
    return claims;
  };
}
