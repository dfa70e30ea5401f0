import { colors } from '@domain/brand';
import { dataAddress } from '@domain/documents/frame';
import type { Queryable } from '@server/db/database';
import { openImage } from '@server/lib/images';
import { describeFile, fileIdOf, readFilePart } from '../files/files.queries';

/** About 300 dots an inch at the size that it is printed. */
const PRINTED_WIDTH = 580;

/** As a JPEG, which Chromium copies into the PDF as it is. Any other format is stored uncompressed and large. */
export async function printablePicture(db: Queryable, address: string): Promise<string | undefined> {
  const id = fileIdOf(address);
  const file = id && (await describeFile(db, id));
  if (!file) return undefined;
  const image = await openImage(await readFilePart(db, id, 0, file.size - 1));
  const jpeg = await image
    .resize(PRINTED_WIDTH, PRINTED_WIDTH, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: colors.tealMist })
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return dataAddress('image/jpeg', jpeg.toString('base64'));
}
