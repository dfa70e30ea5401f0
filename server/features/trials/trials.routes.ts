import * as z from 'zod';
import { id, paged } from '@domain/schema';
import { trialAnswerSchema, trialFilterSchema, trialRequestSchema, trialSchema } from '@domain/trials/trial';
import { countAttempt } from '@server/features/auth/auth.throttle';
import type { Api } from '@server/lib/feature';
import { idParams as params, pageOf } from '@server/lib/paging';
import type { Services } from '@server/lib/services';
import { answerTrial, withdrawTrial } from './trials.answer';
import { listTrials, readTrial } from './trials.queries';
import { sendTrial } from './trials.send';

const PAGE_SIZE = 50;
// Each request mails all of a dealer's staff.
const MAX_REQUESTS_PER_HOUR = 60;

const cursor = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.tuple([z.iso.datetime().regex(/^2/), id]));
const querystring = trialFilterSchema.extend({ after: cursor.optional() });
const response = { 200: trialSchema };

export function trialRoutes(api: Api, services: Services): void {
  api.get(
    '/trial-requests',
    { config: { access: 'user' }, schema: { querystring, response: { 200: paged(trialSchema) } } },
    async ({ user, query }) =>
      pageOf(
        await listTrials(services.db, user, query, PAGE_SIZE + 1),
        PAGE_SIZE,
        (last) => `${last.createdAt}_${last.id}`,
      ),
  );

  api.get('/trial-requests/:id', { config: { access: 'user' }, schema: { params, response } }, (request) =>
    readTrial(services.db, request.user, request.params.id),
  );

  api.put(
    '/trial-requests/:id',
    { config: { access: 'user' }, schema: { params, body: trialRequestSchema, response } },
    async (request) => {
      await countAttempt(services, {
        name: `trial requests ${request.user.id}`,
        most: MAX_REQUESTS_PER_HOUR,
        minutes: 60,
      });
      return sendTrial(services, request.user, request.params.id, request.body);
    },
  );

  api.patch(
    '/trial-requests/:id',
    { config: { access: 'dealer' }, schema: { params, body: trialAnswerSchema, response } },
    (request) => answerTrial(services, request.user, request.params.id, request.body),
  );

  api.post(
    '/trial-requests/:id/withdrawal',
    { config: { access: 'user' }, schema: { params, response } },
    (request) => withdrawTrial(services, request.user, request.params.id),
  );
}
