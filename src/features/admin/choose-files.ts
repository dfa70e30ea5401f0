import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE, tooLargeMessage, type FileLimit } from '@domain/admin/uploads';
import { i18n } from '@/i18n';
import { ReadableError } from '@/lib/api-error';

/** Refuses what the server would, before any time is spent on sending it. */
export function withinLimit(files: File[], limit: FileLimit, most: number): File[] {
  if (files.length > most) throw new ReadableError(i18n.t('admin:upload.tooMany', { count: most }));
  if (files.some(({ size }) => size > limit.megabytes * MEGABYTE))
    throw new ReadableError(tooLargeMessage(limit));
  return files;
}

export async function chooseFiles(limit: FileLimit, most = 1): Promise<File[]> {
  const { assets } = await getDocumentAsync({ type: limit.types, multiple: most > 1, base64: false });
  return withinLimit(
    (assets ?? []).flatMap(({ file }) => file ?? []),
    limit,
    most,
  );
}
