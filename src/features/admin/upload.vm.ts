import { useState } from 'react';
import { http } from '@/lib/http';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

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
