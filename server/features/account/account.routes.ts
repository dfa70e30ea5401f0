import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { deletionRequestSchema, deviceSchema, passwordChangeSchema } from '@domain/accounts/security';
import { userSchema } from '@domain/accounts/user';
import { paged } from '@domain/schema';
import { inTransaction } from '@server/db/database';
import { asDownload } from '@server/lib/download';
import type { Api } from '@server/lib/feature';
import { queueMail } from '@server/lib/mail';
import { idParams } from '@server/lib/paging';
import { notFound, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { dropCookie } from '../auth/auth.cookie';
import { checkPassword, hashPassword } from '../auth/auth.passwords';
import { revokeSessions } from '../auth/auth.sessions';
import { countAttempt } from '../auth/auth.throttle';
import { toUser, updateUser } from '../me/me.queries';
import { devicesOf, signOutDevice, signOutOtherDevices } from './account.devices';
import { exportAccount } from './account.export';
import { deletionCancelledMail, deletionRequestedMail, passwordChangedMail } from './account.mail';

const config = { access: 'user' } as const;
const response = { 200: userSchema };

export function accountRoutes(api: Api, services: Services): void {
  const { db, now, settings } = services;

  /** Guesses count against the same limit as signing in. */
  async function requirePassword({ user, ip }: FastifyRequest, password: string): Promise<void> {
    if (await checkPassword(services, { email: user.email, password }, ip)) return;
    const message = 'That is not your current password.';
    throw new Refusal(403, 'wrong_password', message, { password: message });
  }

  api.put('/me/password', { config, schema: { body: passwordChangeSchema } }, async (request, reply) => {
    const { user, sessionId, body } = request;
    await requirePassword(request, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await inTransaction(db, async (tx) => {
      await updateUser(tx, user.id, { passwordHash });
      await signOutOtherDevices(tx, user.id, sessionId);
      await queueMail(tx, passwordChangedMail(user, settings));
    });
    return reply.code(204).send();
  });

  api.get(
    '/me/devices',
    { config, schema: { response: { 200: paged(deviceSchema) } } },
    async ({ user, sessionId }) => ({ items: await devicesOf(db, user.id, sessionId), next: null }),
  );

  api.delete('/me/devices', { config }, async ({ user, sessionId }, reply) => {
    await signOutOtherDevices(db, user.id, sessionId);
    return reply.code(204).send();
  });

  api.delete('/me/devices/:id', { config, schema: { params: idParams } }, async ({ user, params }, reply) => {
    if (!(await signOutDevice(db, user.id, params.id))) throw notFound('device');
    return reply.code(204).send();
  });

  api.get('/me/export', { config }, async ({ user, sessionId }, reply) => {
    await countAttempt(services, { name: `export ${user.id}`, most: 10, minutes: 60 });
    const json = Readable.from(exportAccount(services, user, sessionId), { objectMode: false });
    return asDownload(reply, 'Plumbline data.json', 'application/json; charset=utf-8').send(json);
  });

  api.post(
    '/me/deletion',
    { config, schema: { body: deletionRequestSchema, response } },
    async (request, reply) => {
      await requirePassword(request, request.body.password);
      const deletionRequestedAt = now();
      const flagged = await inTransaction(db, async (tx) => {
        const user = await updateUser(tx, request.user.id, { deletionRequestedAt });
        await revokeSessions(tx, user.id);
        await queueMail(tx, deletionRequestedMail(user, settings, deletionRequestedAt));
        return user;
      });
      return dropCookie(reply).send(toUser(flagged));
    },
  );

  api.delete('/me/deletion', { config: { access: 'account' }, schema: { response } }, ({ user }) =>
    inTransaction(db, async (tx) => {
      const kept = await updateUser(tx, user.id, { deletionRequestedAt: null });
      if (user.deletionRequestedAt) await queueMail(tx, deletionCancelledMail(kept));
      return toUser(kept);
    }),
  );
}
