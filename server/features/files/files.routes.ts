import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import * as z from 'zod';
import type { Api } from '@server/lib/feature';
import { found, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { describeFile, streamFile } from './files.queries';

const params = z.object({ id: z.uuid(), '*': z.string() });

export function fileRoutes(api: Api, { db }: Services): void {
  api.route({
    // Fastify's own HEAD would read the whole file to throw it away.
    method: ['GET', 'HEAD'],
    // The rest is the file's name, which can be longer than a named parameter may be.
    url: '/files/:id/*',
    // Image and video elements send no token. The id cannot be guessed.
    config: { access: 'public' },
    schema: { params },
    async handler({ method, headers, params: { id } }, reply) {
      const { contentType, size } = found(await describeFile(db, id), 'file');
      const ranges = parseRange(size, headers.range ?? '');
      if (ranges === -1) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, 'bad_range', 'That part of the file does not exist.');
      }
      const range = ranges === -2 ? undefined : ranges[0];
      const { start, end } = range ?? { start: 0, end: size - 1 };

      if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
      return reply
        .type(contentType)
        .header('content-length', end - start + 1)
        .header('accept-ranges', 'bytes')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('content-security-policy', "default-src 'none'")
        .send(Readable.from(method === 'HEAD' ? [] : streamFile(db, id, start, end), { objectMode: false }));
    },
  });
}
