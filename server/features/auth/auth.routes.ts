import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import {
  addressSchema,
  grantSchema,
  newPassword,
  resetSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
  type Grant,
} from '@domain/accounts/credentials';
import { inTransaction } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { enqueue } from '@server/lib/jobs';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { updateUser, userByEmail } from '../me/me.queries';
import { users, type UserRow } from '../me/me.tables';
import { redeemCode, wrongCode, type CodeRequest } from './auth.codes';
import { cookieToken, deliverPair, dropCookie } from './auth.cookie';
import { signInNeeded } from './auth.guard';
import { sendCode } from './auth.jobs';
import { checkPassword, hashPassword } from './auth.passwords';
import { endSession, isTokenRevoked, revokeSessions, rotateSession, startSession } from './auth.sessions';
import { countAttempt } from './auth.throttle';

const config = { access: 'public' } as const;
const response = { 200: grantSchema };
const tokenBody = z.object({ refreshToken: z.string().max(200).optional() }).nullish();
// The app repeats the password with the code, so the account gets the one typed by whoever holds the code.
const verifyBody = verifySchema.extend({ password: newPassword.optional() });

export function authRoutes(api: Api, services: Services): void {
  const { db, settings } = services;

  async function mailCode(reply: FastifyReply, request: CodeRequest): Promise<FastifyReply> {
    await countAttempt(services, { name: `codes ${request.email}`, most: 6, minutes: 60 });
    await countAttempt(services, { name: `codes ${reply.request.ip}`, most: 1000, minutes: 60 });
    await enqueue(db, sendCode, request);
    return reply.code(202).send({ message: 'Check your email for a six-digit code.' });
  }

  async function signIn(reply: FastifyReply, user: UserRow): Promise<Grant> {
    return deliverPair(
      reply,
      settings,
      await startSession(services, user, reply.request.headers['user-agent']),
    );
  }

  api.post('/auth/signup', { config, schema: { body: signUpSchema } }, async ({ body }, reply) =>
    mailCode(reply, {
      email: body.email,
      purpose: 'signup',
      passwordHash: await hashPassword(body.password),
    }),
  );

  api.post('/auth/code', { config, schema: { body: addressSchema } }, ({ body }, reply) =>
    mailCode(reply, { email: body.email, purpose: 'signin' }),
  );

  api.post('/auth/forgot', { config, schema: { body: addressSchema } }, ({ body }, reply) =>
    mailCode(reply, { email: body.email, purpose: 'reset' }),
  );

  api.post('/auth/verify', { config, schema: { body: verifyBody, response } }, async ({ body }, reply) => {
    const code = await redeemCode(services, body, ['signup', 'signin']);
    if (code.passwordHash) {
      const passwordHash = body.password ? await hashPassword(body.password) : code.passwordHash;
      await db
        .insert(users)
        .values({ email: body.email, passwordHash, createdAt: services.now() })
        .onConflictDoNothing();
    }
    const user = await userByEmail(db, body.email);
    if (!user) throw wrongCode();
    return signIn(reply, user);
  });

  api.post(
    '/auth/signin',
    { config, schema: { body: signInSchema, response } },
    async ({ body, ip }, reply) => {
      const user = await checkPassword(services, body, ip);
      if (!user) throw new Refusal(401, 'wrong_password', 'That email and password do not match.');
      return signIn(reply, user);
    },
  );

  api.post('/auth/reset', { config, schema: { body: resetSchema, response } }, async ({ body }, reply) => {
    await redeemCode(services, body, ['reset']);
    const user = await userByEmail(db, body.email);
    if (!user) throw wrongCode();
    const passwordHash = await hashPassword(body.password);
    await inTransaction(db, async (tx) => {
      await updateUser(tx, user.id, { passwordHash });
      await revokeSessions(tx, user.id);
    });
    return signIn(reply, user);
  });

  api.post('/auth/refresh', { config, schema: { body: tokenBody, response } }, async (request, reply) => {
    const token = request.body?.refreshToken ?? cookieToken(request) ?? '';
    const pair = await rotateSession(services, token);
    if (!pair) throw signInNeeded((await isTokenRevoked(services, token)) ? 'revoked' : undefined);
    return deliverPair(reply, settings, pair);
  });

  api.post('/auth/signout', { config, schema: { body: tokenBody } }, async (request, reply) => {
    await endSession(services, request.body?.refreshToken ?? cookieToken(request) ?? '');
    return dropCookie(reply).code(204).send();
  });
}
