import * as z from 'zod';
import { fileNameFor } from '@domain/documents/paper';
import { webinarSchema } from '@domain/learning/webinar';
import { id, paged } from '@domain/schema';
import { asDownload } from '@server/lib/download';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import type { Services } from '@server/lib/services';
import { recordBeat } from './webinars.attendance';
import { calendarFile } from './webinars.calendar';
import { listWebinars, register, unregister, webinarFor } from './webinars.queries';

const config = { access: 'user' } as const;
const schema = { params: idParams, response: { 200: webinarSchema } };

export function webinarRoutes(api: Api, { db, now, settings }: Services): void {
  api.get(
    '/webinars',
    {
      config,
      schema: { querystring: z.object({ after: id.optional() }), response: { 200: paged(webinarSchema) } },
    },
    ({ user, query }) => listWebinars(db, user.id, query.after),
  );

  api.get('/webinars/:id', { config, schema }, ({ user, params }) => webinarFor(db, user.id, params.id));

  api.put('/webinars/:id/registration', { config, schema }, ({ user, params }) =>
    register(db, user.id, params.id, now()),
  );

  api.delete('/webinars/:id/registration', { config, schema }, ({ user, params }) =>
    unregister(db, user.id, params.id),
  );

  api.post(
    '/webinars/:id/presence',
    { config, schema: { ...schema, body: z.object({ visitId: id }) } },
    ({ user, params, body }) => recordBeat(db, user.id, params.id, body.visitId, now()),
  );

  api.get(
    '/webinars/:id/calendar',
    { config, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      const webinar = await webinarFor(db, user.id, params.id);
      return asDownload(reply, fileNameFor(webinar.title, 'ics'), 'text/calendar; charset=utf-8').send(
        calendarFile(webinar, settings.PUBLIC_URL),
      );
    },
  );
}
