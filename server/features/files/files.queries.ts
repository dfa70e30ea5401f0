import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { files } from './files.tables';

export type StoredFile = { name: string; contentType: string; content: Buffer };

/** Stores a file and returns its address on this server. A file never changes, so that address can be cached. */
export async function storeFile(db: Queryable, file: StoredFile): Promise<string> {
  const id = randomUUID();
  await db.insert(files).values({ id, ...file, size: file.content.length });
  return `/api/files/${id}/${encodeURIComponent(file.name)}`;
}

export const fileIdOf = (url: string): string | undefined =>
  url.match(/^\/api\/files\/([0-9a-f-]{36})\//)?.[1];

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

/** Bytes `start` to `end`, both included. */
export async function readFilePart(
  db: Queryable,
  id: string,
  start: number,
  end: number,
): Promise<Buffer | undefined> {
  const [part] = await db
    .select({
      content: sql<Buffer>`substring(${files.content} FROM ${start + 1}::int FOR ${end - start + 1}::int)`,
    })
    .from(files)
    .where(eq(files.id, id));
  return part?.content;
}
