import { onlineManager } from '@tanstack/react-query';
import type { AxiosAdapter, AxiosRequestConfig } from 'axios';
import type { Paged } from '@domain/schema';
import { type ApiError } from './api-error';
import { createHttpClient, type HttpClient } from './http-client';
import { exclusively } from './locks';
import { forgetSession, useStanding } from './session';
import { settleSignOut } from './sign-out-notice';
import { eraseCachedData } from './sync/wipe';
import { tokenVault } from './token-vault';

let serverOrigin = '';
let client: HttpClient;
let nextTry: ReturnType<typeof setTimeout> | undefined;

/** Keeps trying to tell the server of a sign-out that was made without a connection. */
export function deliverSignOut(): void {
  settleSignOut(client).catch(() => {
    clearTimeout(nextTry);
    nextTry = setTimeout(deliverSignOut, 30_000);
  });
}

async function handleSessionEnded(accountId: string, { reason }: ApiError): Promise<void> {
  if (useStanding.getState().user?.id !== accountId) return;
  await forgetSession({ expired: true });
  // Other endings keep the cache, because after a server restore it can hold the only copy of a record.
  if (reason === 'revoked') await eraseCachedData(accountId);
}

export function connectTo(origin: string, adapter?: AxiosAdapter): void {
  serverOrigin = origin;
  client = createHttpClient({
    origin,
    adapter,
    vault: tokenVault,
    exclusively,
    onSessionEnded: (accountId, error) => void handleSessionEnded(accountId, error),
  });
  onlineManager.subscribe(deliverSignOut);
  deliverSignOut();
}

/** The full address of a picture or document that our server names by its path. */
export const serverUrl = (url: string): string => (url.startsWith('/') ? serverOrigin + url : url);

async function request<T>(config: AxiosRequestConfig): Promise<T> {
  return (await client.send<T>(config, useStanding.getState().user?.id)).data;
}

/** The response body as bytes. Reading a CSV file as text would drop the byte-order mark that Excel needs. */
async function requestBytes(config: AxiosRequestConfig): Promise<Uint8Array> {
  return new Uint8Array(await request<ArrayBuffer>({ ...config, responseType: 'arraybuffer' }));
}

/** Every page of a list. */
async function all<T>(url: string, params?: object): Promise<T[]> {
  const pages: T[][] = [];
  let after: string | null = null;
  do {
    const page: Paged<T> = await request({ url, params: { ...params, after } });
    pages.push(page.items);
    after = page.next;
  } while (after);
  return pages.flat();
}

/** The API, as whoever is signed in. A failure is always an `ApiError`. */
export const http = {
  send: ((config, accountId) => client.send(config, accountId)) as HttpClient['send'],
  request,
  requestBytes,
  all,
  get: <T>(url: string, params?: object): Promise<T> => request({ url, params }),
  post: <T>(url: string, data: object = {}): Promise<T> => request({ method: 'POST', url, data }),
  put: <T>(url: string, data: object = {}): Promise<T> => request({ method: 'PUT', url, data }),
  patch: <T>(url: string, data: object): Promise<T> => request({ method: 'PATCH', url, data }),
  delete: <T>(url: string): Promise<T> => request({ method: 'DELETE', url }),
};
