import * as z from 'zod';
import { UPLOADS } from '@domain/admin/uploads';
import { oneOf } from '@domain/schema';
import { inTransaction } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { logChange } from '../audit/audit.queries';
import { storeFile } from './files.queries';
import { acceptFiles, receiveFile } from './files.receive';
import { checkUpload } from './uploads.check';

const schema = {
  consumes: ['multipart/form-data'],
  querystring: z.object({ kind: oneOf(UPLOADS) }),
  response: { 201: z.object({ url: z.string() }) },
};

export async function uploadRoutes(api: Api, { db }: Services): Promise<void> {
  await acceptFiles(api);

  api.post('/admin/files', { config: { access: 'admin' }, schema }, async (request, reply) => {
    const { kind } = request.query;
    const file = await checkUpload(kind, await receiveFile(request, UPLOADS[kind]));
    const url = await inTransaction(db, async (tx) => {
      await logChange(tx, { adminId: request.user.id, action: `Uploaded a ${kind}`, subject: file.name });
      return storeFile(tx, file);
    });
    return reply.code(201).send({ url });
  });
}
