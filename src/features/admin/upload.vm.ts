import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { http } from '@/lib/http';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

export const UPLOAD_MUTATION_KEY = ['upload'];

export type Sending = { name: string; fraction: number };

export function useFileSender(): {
  sending?: Sending;
  send: <T>(url: string, params: object, file: File) => Promise<T>;
} {
  const [sending, setSending] = useState<Sending>();
  const { mutateAsync } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    gcTime: 0,
    mutationFn: (config: AxiosRequestConfig) => http.request(config),
  });

  function send<T>(url: string, params: object, file: File): Promise<T> {
    const data = new FormData();
    data.append('file', file);
    setSending({ name: file.name, fraction: 0 });
    const response = mutateAsync({
      method: 'POST',
      url,
      params,
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setSending((now) => now && { ...now, fraction: progress }),
    });
    return response.finally(() => setSending(undefined)) as Promise<T>;
  }
  return { sending, send };
}
