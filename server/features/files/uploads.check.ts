import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { UPLOADS, type UploadKind } from '@domain/admin/uploads';
import { openImage } from '@server/lib/images';
import type { StoredFile } from './files.queries';
import { badFile, type ReceivedFile } from './files.receive';

const LONGEST_SIDE = 1600;
const MAX_MEGAPIXELS = 50;
const LONGEST_NAME = 80;

/** Only the pixels are kept, which drops the camera's location and anything hidden in the file. */
const reencodeImage = async (picture: Buffer): Promise<Buffer> =>
  (await openImage(picture, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true }))
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85 })
    .toBuffer()
    .catch(() => {
      throw badFile(
        `That picture is damaged or has more than ${MAX_MEGAPIXELS} megapixels. Save it again, smaller.`,
      );
    });

function nameWith(extension: string, given: string): string {
  const stem = path.parse(given).name.replace(/[\p{C}\s]+/gu, ' ');
  return `${[...stem].slice(0, LONGEST_NAME).join('').trim() || 'file'}.${extension}`;
}

/** The content alone decides what a file is. Its name and declared type are not believed. */
export async function checkUpload(kind: UploadKind, { name, content }: ReceivedFile): Promise<StoredFile> {
  const { types, formats } = UPLOADS[kind];
  const type = await fileTypeFromBuffer(content);
  if (!type || !types.includes(type.mime)) throw badFile(`That file is not in ${formats} format.`);
  return kind === 'picture'
    ? { name: nameWith('webp', name), contentType: 'image/webp', content: await reencodeImage(content) }
    : { name: nameWith(type.ext, name), contentType: type.mime, content };
}
