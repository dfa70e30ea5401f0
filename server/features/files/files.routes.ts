import parseRange from 'range-parser';
import * as z from 'zod';
import type { Api } from '@server/lib/feature';
import { found, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { describeFile, readFilePart } from './files.queries';

const params = z.object({ id: z.uuid(), name: z.string() });

export function fileRoutes(api: Api, { db }: Services): void {
  // Public, because image and video elements send no token. The id cannot be guessed.
  api.get(
    '/files/:id/:name',
    { config: { access: 'public' }, schema: { params } },
    async (request, reply) => {
      const { id } = request.params;
      const { contentType, size } = found(await describeFile(db, id), 'file');
      const ranges = parseRange(size, request.headers.range ?? '');
      if (ranges === -1) throw new Refusal(416, 'bad_range', 'That part of the file does not exist.');
      const range = ranges === -2 ? undefined : ranges[0];
      const content = found(await readFilePart(db, id, range?.start ?? 0, range?.end ?? size - 1), 'file');

      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      return reply
        .type(contentType)
        .header('accept-ranges', 'bytes')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('content-security-policy', "default-src 'none'")
        .send(content);
    },
  );
}
