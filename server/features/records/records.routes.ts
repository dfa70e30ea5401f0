import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  bodyOf,
  COLLECTIONS,
  EPOCH_HEADER,
  TIME_HEADER,
  type Body,
  type Collection,
} from '@domain/records/collections';
import { buildWriteSchema, envelopeSchema, rulesOf, type Envelope } from '@domain/records/rules';
import { id, instant, line, paged } from '@domain/schema';
import { asOwner } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams as params } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { readRecord } from './records.queries';
import { changesJson, listJson, listVersions, type ListFilter } from './records.read';
import { applyWrite, settleConflict } from './records.write';

// Below this, compressing costs more time than it saves.
const COMPRESS_FROM_BYTES = 64 * 1024;

const config = { access: 'user' } as const;

const cursor = z.coerce.number().int().min(0);

const metaSchema = z.object({
  id,
  ownerId: id,
  createdAt: instant,
  updatedAt: instant,
  writeId: id,
  seq: z.int(),
  conflict: z.boolean(),
});
const tombstoneSchema = metaSchema.extend({ deleted: z.literal(true) });
const changeSchema = tombstoneSchema
  .partial({ deleted: true })
  .extend({ collection: z.enum(COLLECTIONS) })
  .loose();

const anyList = z.object({ after: id.optional() });
const byClient = anyList.extend({ clientId: id.optional() });
const FILTERS: Record<Collection, z.ZodType<ListFilter>> = {
  clients: anyList.extend({ q: line(200).optional() }),
  templates: anyList,
  measurements: byClient,
  assessments: byClient,
  reports: byClient,
  cpd: anyList,
};

/** A record was checked when it was written, so its text is sent as it is. */
const sendJson = (reply: FastifyReply, json: string): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

const withClock = (reply: FastifyReply, epoch: string, now: Date): FastifyReply =>
  reply.header(EPOCH_HEADER, epoch).header(TIME_HEADER, now.getTime());

/** Many HTTP clients name a JSON body on every call, whether or not they send one. */
async function allowNoBody({ headers }: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
}

function collectionRoutes(api: Api, services: Services, collection: Collection): void {
  const { db, now } = services;
  const { schema } = rulesOf(collection);
  const record = schema.and(metaSchema);
  const one = `/${collection}/:id`;
  const tags = [collection];

  async function write(
    request: FastifyRequest<{ Params: { id: string } }>,
    reply: FastifyReply,
    { updatedAt, createdAt, baseWriteId, writeId = randomUUID() }: Envelope,
    body: Body | null,
  ): Promise<void> {
    const { current, epoch } = await applyWrite(services, {
      collection,
      id: request.params.id,
      ownerId: request.user.id,
      updatedAt,
      createdAt,
      baseWriteId,
      writeId,
      body,
    });
    await sendJson(withClock(reply, epoch, now()), JSON.stringify(current));
  }

  api.put(
    one,
    { config, schema: { tags, params, body: buildWriteSchema(collection), response: { 200: record } } },
    (request, reply) => write(request, reply, request.body, bodyOf(request.body)),
  );

  api.delete(
    one,
    {
      config,
      onRequest: allowNoBody,
      schema: { tags, params, body: envelopeSchema.nullish(), response: { 200: tombstoneSchema } },
    },
    (request, reply) => write(request, reply, request.body ?? {}, null),
  );

  api.get(one, { config, schema: { tags, params, response: { 200: record } } }, async (request, reply) => {
    const ownerId = request.user.id;
    const stored = await asOwner(db, ownerId, (tx) => readRecord(tx, ownerId, collection, request.params.id));
    return sendJson(reply, JSON.stringify(found(stored, 'record')));
  });

  api.get(
    `/${collection}`,
    { config, schema: { tags, querystring: FILTERS[collection], response: { 200: paged(record) } } },
    async ({ user, query }, reply) => sendJson(reply, await listJson(db, user.id, collection, query)),
  );

  const querystring = z.object({ after: cursor.optional(), conflict: z.stringbool().optional() });
  api.get(
    `${one}/versions`,
    { config, schema: { tags, params, querystring, response: { 200: paged(record) } } },
    async (request, reply) => {
      const page = await listVersions(db, request.user.id, { collection, ...request.params }, request.query);
      return sendJson(reply, JSON.stringify(page));
    },
  );

  api.delete(
    `${one}/conflict`,
    { config, onRequest: allowNoBody, schema: { tags, params, response: { 200: record } } },
    async (request, reply) => {
      const settled = await settleConflict(db, request.user.id, { collection, ...request.params });
      return sendJson(reply, JSON.stringify(settled));
    },
  );
}

export async function recordRoutes(api: Api, services: Services): Promise<void> {
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  for (const collection of COLLECTIONS) collectionRoutes(api, services, collection);

  const querystring = z.object({ after: cursor.default(0) });
  const response = { 200: paged(changeSchema).extend({ latest: z.int() }) };
  api.get('/changes', { config, schema: { querystring, response } }, async ({ user, query }, reply) => {
    const { json, epoch } = await changesJson(services.db, user.id, query.after);
    return sendJson(withClock(reply, epoch, services.now()), json);
  });
}
