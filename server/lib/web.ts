import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusal';

const HASHED = /[.-][0-9a-f]{32}\b/;

/** Serves the built web app. Any address that is not a file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(folder),
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isFile = /\.\w+$/.test(request.url.split('?')[0] ?? '');
    if (isFile || !['GET', 'HEAD'].includes(request.method)) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
