import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { MEGABYTE, tooLargeMessage, UPLOADS, type FileLimit, type UploadKind } from '@domain/admin/uploads';
import { ReadableError } from '@/lib/api-error';
import { http } from '@/lib/http';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/** Asks for files. One that is past the limit is refused here, before anything is sent. */
export async function chooseFiles(limit: FileLimit & { types: string[] }, multiple = false): Promise<File[]> {
  const { assets } = await getDocumentAsync({ type: limit.types, multiple, base64: false });
  const files = (assets ?? []).flatMap(({ file }) => file ?? []);
  if (files.some(({ size }) => size > limit.megabytes * MEGABYTE))
    throw new ReadableError(tooLargeMessage(limit));
  return files;
}

export type Sending = { name: string; fraction: number };

export function useFileSender(): {
  sending?: Sending;
  send: <T>(url: string, params: object, file: File) => Promise<T>;
} {
  const [sending, setSending] = useState<Sending>();

  function send<T>(url: string, params: object, file: File): Promise<T> {
    const data = new FormData();
    data.append('file', file);
    setSending({ name: file.name, fraction: 0 });
    return http
      .request<T>({
        method: 'POST',
        url,
        params,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setSending((now) => now && { ...now, fraction: progress }),
      })
      .finally(() => setSending(undefined));
  }
  return { sending, send };
}

/** `upload` asks for up to `most` files and hands over each one's address as soon as it is stored. */
export function useUpload(
  kind: UploadKind,
  most: number,
  onStored: (url: string) => void,
): { sending?: Sending; upload: () => Promise<void> } {
  const { sending, send } = useFileSender();

  async function upload(): Promise<void> {
    const files = await chooseFiles(UPLOADS[kind], most > 1);
    for (const file of files.slice(0, most)) {
      onStored((await send<{ url: string }>('/admin/files', { kind }, file)).url);
    }
  }
  return { sending, upload };
}
