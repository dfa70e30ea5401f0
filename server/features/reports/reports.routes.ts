import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { snapshotSchema } from '@domain/reports/snapshot';
import { id } from '@domain/schema';
import type { Api } from '@server/lib/feature';
import { idParams as params } from '@server/lib/paging';
import { sendPdf } from '@server/lib/papers';
import type { Services } from '@server/lib/services';
import { clientRecordPdf, issueReport, reportPdf, type NamedPdf } from './reports.pdfs';

const config = { access: 'user' } as const;

const seen = z.object({ writeId: id, snapshot: snapshotSchema }).partial().nullish();

const send = (reply: FastifyReply, { name, content }: NamedPdf): FastifyReply =>
  sendPdf(reply, name, content);

export function reportRoutes(api: Api, services: Services): void {
  api.get('/reports/:id/pdf', { config, schema: { tags: ['reports'], params } }, async (request, reply) =>
    send(reply, await reportPdf(services, request.user, request.params.id)),
  );

  api.post(
    '/reports/:id/issue',
    { config, schema: { tags: ['reports'], params, body: seen } },
    async (request, reply) =>
      send(reply, await issueReport(services, request.user, request.params.id, request.body ?? {})),
  );

  api.get('/clients/:id/pdf', { config, schema: { tags: ['clients'], params } }, async (request, reply) =>
    send(reply, await clientRecordPdf(services, request.user, request.params.id)),
  );
}
