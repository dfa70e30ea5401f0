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

export async function readAccessToken(services: Services, token: string): Promise<AccessClaims | undefined> {
  const options = { algorithms: ['HS256'], currentDate: services.now() };
  return jwtVerify<AccessClaims>(token, await signingKey(services), options).then(
    ({ payload }) => payload,
    () => undefined,
  );
}
