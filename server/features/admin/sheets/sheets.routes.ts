import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { IMPORT_LIMITS, importReportSchema, SHEET_TYPES } from '@domain/admin/imports';
import { SHEET_COLUMNS } from '@domain/admin/sheets';
import { oneOf } from '@domain/schema';
import { sentenceCase } from '@domain/text';
import { asDownload } from '@server/lib/download';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { acceptFiles, receiveFile } from '../../files/files.receive';
import { importProgress } from '../admin.tables';
import { applyImport } from './apply-import';
import { dealerSubject } from './dealers.subject';
import { planImport } from './plan-import';
import { productSubject } from './products.subject';
import { readTable, type Table } from './read-table';
import { loadAll, type Subject } from './subject';
import { writeTable } from './write-table';

const config = { access: 'admin' } as const;
const fingerprint = z.hash('sha256');
const upload = { consumes: ['multipart/form-data'], response: { 200: importReportSchema } };
const download = { querystring: z.object({ format: oneOf(SHEET_TYPES).default('csv') }) };

function routesFor(api: Api, services: Services, subject: Subject): void {
  const { db } = services;
  const base = `/admin/${subject.name}`;
  const columns = SHEET_COLUMNS[subject.name];
  const tableIn = async (request: FastifyRequest): Promise<Table> =>
    readTable((await receiveFile(request, IMPORT_LIMITS)).content, columns);

  api.post(
    `${base}/import/preview`,
    { config, schema: upload },
    async (request) => (await planImport(subject, await tableIn(request), await loadAll(db, subject))).report,
  );

  api.post(
    `${base}/import`,
    { config, schema: { ...upload, querystring: z.object({ fingerprint: fingerprint.optional() }) } },
    async (request) =>
      applyImport(services, {
        subject,
        table: await tableIn(request),
        adminId: request.user.id,
        agreed: request.query.fingerprint,
      }),
  );

  for (const content of ['export', 'template']) {
    api.get(`${base}/${content}`, { config, schema: download }, async ({ query: { format } }, reply) => {
      const title = sentenceCase(subject.name);
      const file = await writeTable(
        format,
        title,
        columns,
        content === 'export' ? await loadAll(db, subject) : [],
      );
      return asDownload(reply, `${title} ${content}.${format}`, SHEET_TYPES[format]).send(file);
    });
  }
}

export async function sheetRoutes(api: Api, services: Services): Promise<void> {
  await acceptFiles(api);
  for (const subject of [productSubject, dealerSubject]) routesFor(api, services, subject);

  api.get(
    '/admin/imports/:fingerprint',
    {
      config,
      schema: { params: z.object({ fingerprint }), response: { 200: z.object({ saved: z.int() }) } },
    },
    async ({ params }) => {
      const [progress] = await services.db
        .select()
        .from(importProgress)
        .where(eq(importProgress.fingerprint, params.fingerprint));
      return progress ?? { saved: 0 };
    },
  );
}
