import * as z from 'zod';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { dealerRequestSchema, decisionSchema, requestStatus } from '@domain/catalogue/verification';
import { id } from '@domain/schema';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { decide } from './verification.decide';
import { listRequests } from './verification.queries';

export function verificationRoutes(api: Api, services: Services): void {
  api.get(
    '/admin/dealer-requests',
    {
      config: { access: 'admin' },
      schema: {
        querystring: tableQuerySchema.extend({ show: requestStatus.default('pending') }),
        response: { 200: tableOf(dealerRequestSchema) },
      },
    },
    ({ query }) => listRequests(services.db, query.show, query),
  );

  api.put(
    '/admin/dealer-requests/:userId',
    {
      config: { access: 'admin' },
      schema: {
        params: z.object({ userId: id }),
        body: decisionSchema,
        response: { 200: dealerRequestSchema },
      },
    },
    ({ user, params, body }) => decide(services, user.id, params.userId, body),
  );
}
