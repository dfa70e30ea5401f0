import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { fileParts, files } from './files.tables';

const PART_BYTES = 256 * 1024;

export type StoredFile = { name: string; contentType: string; content: Buffer };

/** Stores a file and returns its address on this server. A file never changes, so that address can be cached. */
export async function storeFile(db: Queryable, { name, contentType, content }: StoredFile): Promise<string> {
  const id = randomUUID();
  await db.insert(files).values({ id, name, contentType, size: content.length });
  for (let start = 0; start < content.length; start += PART_BYTES) {
    await db
      .insert(fileParts)
      .values({ fileId: id, start, content: content.subarray(start, start + PART_BYTES) });
  }
  return `/api/files/${id}/${encodeURIComponent(name)}`;
}

export const fileIdOf = (url: string): string | undefined =>
  url.match(/^\/api\/files\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\//)?.[1];

export async function describeFile(
  db: Queryable,
  id: string,
): Promise<{ contentType: string; size: number } | undefined> {
  const [file] = await db
    .select({ contentType: files.contentType, size: files.size })
    .from(files)
    .where(eq(files.id, id));
  return file;
}

/** Bytes `start` to `end`, both included, read from the database only as fast as they are taken. */
export async function* streamFile(
  db: Queryable,
  id: string,
  start: number,
  end: number,
): AsyncGenerator<Buffer> {
  for (let next = start; next <= end;) {
    const [part] = await db
      .select()
      .from(fileParts)
      .where(and(eq(fileParts.fileId, id), lte(fileParts.start, next)))
      .orderBy(desc(fileParts.start))
      .limit(1);
    const piece = part?.content.subarray(next - part.start, end + 1 - part.start);
    if (!piece?.length) return;
    yield piece;
    next += piece.length;
  }
}

export const readFilePart = (db: Queryable, id: string, start: number, end: number): Promise<Buffer> =>
  buffer(streamFile(db, id, start, end));
