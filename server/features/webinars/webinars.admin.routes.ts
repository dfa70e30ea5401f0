import * as z from 'zod';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { WEBINAR_STATUSES } from '@domain/learning/terms';
import { attendeeSchema, webinarEditSchema, webinarRowSchema } from '@domain/learning/webinar';
import { keysOf } from '@domain/terms';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import type { Services } from '@server/lib/services';
import { attendeeTable, webinarTable, webinarToEdit } from './webinars.admin';
import { deleteWebinar, saveWebinar, setStatus } from './webinars.schedule';

const config = { access: 'admin' } as const;
const schema = { params: idParams, response: { 200: webinarRowSchema } };
const querystring = tableQuerySchema.extend({
  show: z.enum(['all', ...keysOf(WEBINAR_STATUSES)]).default('all'),
});

export function webinarAdminRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/admin/webinars',
    { config, schema: { querystring, response: { 200: tableOf(webinarRowSchema) } } },
    ({ query }) => webinarTable(db, query, query.show === 'all' ? undefined : query.show),
  );

  api.get('/admin/webinars/:id', { config, schema }, ({ params }) => webinarToEdit(db, params.id));

  api.put(
    '/admin/webinars/:id',
    { config, schema: { ...schema, body: webinarEditSchema } },
    async ({ user, params, body }) => {
      await saveWebinar(services, user.id, params.id, body);
      return webinarToEdit(db, params.id);
    },
  );

  api.put(
    '/admin/webinars/:id/status',
    { config, schema: { ...schema, body: z.object({ status: z.enum(['live', 'ended']) }) } },
    async ({ user, params, body }) => {
      await setStatus(services, user.id, params.id, body.status);
      return webinarToEdit(db, params.id);
    },
  );

  api.delete(
    '/admin/webinars/:id',
    { config, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      await deleteWebinar(services, user.id, params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/webinars/:id/attendance',
    {
      config,
      schema: { params: idParams, querystring: tableQuerySchema, response: { 200: tableOf(attendeeSchema) } },
    },
    ({ params, query }) => attendeeTable(db, params.id, query),
  );
}
