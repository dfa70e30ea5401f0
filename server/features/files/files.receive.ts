import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { MEGABYTE, tooLargeMessage, type FileLimit } from '@domain/admin/uploads';
import type { Api } from '@server/lib/feature';
import { invalid, Refusal } from '@server/lib/refusal';

const FORM_OVERHEAD_BYTES = 16 * 1024;

export type ReceivedFile = { name: string; content: Buffer };

export const badFile = (message: string): Refusal => invalid({ file: message });

export async function acceptFiles(api: Api): Promise<void> {
  await api.register(multipart, { limits: { files: 1, parts: 4, fieldSize: 1024 } });
}

/** The one file of a multipart form. A declared length past the limit is refused before any of it is read. */
export async function receiveFile(request: FastifyRequest, limit: FileLimit): Promise<ReceivedFile> {
  const fileSize = limit.megabytes * MEGABYTE;
  const tooLarge = new Refusal(413, 'too_large', tooLargeMessage(limit));
  if (Number(request.headers['content-length']) > fileSize + FORM_OVERHEAD_BYTES) throw tooLarge;
  try {
    const part = await request.file({ limits: { fileSize } });
    if (part) return { name: part.filename ?? '', content: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
  }
  throw badFile('No whole file arrived. Send one file as multipart form data.');
}
