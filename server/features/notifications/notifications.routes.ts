import { and, eq, isNull, lte } from 'drizzle-orm';
import * as z from 'zod';
import { notificationSchema, unreadSchema } from '@domain/notifications/notification';
import { id, instant, line, paged } from '@domain/schema';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { inboxPage, keepPushToken, markRead, unreadReader } from './notifications.queries';
import { notifications } from './notifications.tables';

const config = { access: 'user' } as const;
const inboxQuery = z.object({ after: id.optional(), unread: z.stringbool().optional() });
// `upTo` is the newest that the user has seen, so one that arrives as they press the button stays unread.
const readAllBody = z.object({ upTo: instant.optional() }).nullish();
const tokenBody = z.object({ token: line(512).min(1) });

export function notificationRoutes(api: Api, { db, now }: Services): void {
  const unreadOf = unreadReader(db);

  api.get(
    '/notifications',
    { config, schema: { querystring: inboxQuery, response: { 200: paged(notificationSchema) } } },
    ({ user, query }) => inboxPage(db, user.id, query),
  );

  api.get('/notifications/unread', { config, schema: { response: { 200: unreadSchema } } }, ({ user }) =>
    unreadOf(user.id),
  );

  api.post(
    '/notifications/:id/read',
    { config, schema: { params: idParams, response: { 200: notificationSchema } } },
    async ({ user, params }) => {
      const [read] = await markRead(db, user.id, eq(notifications.id, params.id), now());
      return found(read, 'notification');
    },
  );

  api.post(
    '/notifications/read',
    { config, schema: { body: readAllBody, response: { 200: unreadSchema } } },
    async ({ user, body }) => {
      const seen = body?.upTo ? lte(notifications.sentAt, new Date(body.upTo)) : undefined;
      await markRead(db, user.id, and(isNull(notifications.readAt), seen), now());
      return unreadOf(user.id);
    },
  );

  api.put('/me/push-token', { config, schema: { body: tokenBody } }, async ({ sessionId, body }, reply) => {
    await keepPushToken(db, sessionId, body.token);
    return reply.code(204).send();
  });
}
