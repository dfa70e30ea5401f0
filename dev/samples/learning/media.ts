import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Queryable } from '@server/db/database';
import { storeFile } from '@server/features/files/files.queries';
import { loadLettering, rendered } from './art/canvas';
import { COVERS } from './art/covers';
import { DIAGRAMS } from './art/diagrams';
import { VIDEO_FILE } from './video/shots';

/** Addresses by the name of a cover or diagram, and `video`. */
export type Media = Record<string, string>;

export const storePicture = async (db: Queryable, name: string, svg: string): Promise<string> =>
  storeFile(db, {
    name: `${name}.webp`,
    contentType: 'image/webp',
    content: await rendered(svg).webp({ quality: 92, effort: 0 }).toBuffer(),
  });

export async function storeMedia(db: Queryable): Promise<Media> {
  await loadLettering();
  const pictures = Object.entries({ ...COVERS, ...DIAGRAMS }).map(async ([name, svg]) => [
    name,
    await storePicture(db, name, svg),
  ]);
  const video = {
    name: path.basename(VIDEO_FILE),
    contentType: 'video/mp4',
    content: await readFile(VIDEO_FILE),
  };
  return { ...Object.fromEntries(await Promise.all(pictures)), video: await storeFile(db, video) };
}
