import { create, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Grant } from '@domain/accounts/credentials';
import { ACCOUNT_HEADER, SESSION_HEADER } from '@domain/accounts/headers';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;

/** Held while a refresh or a sign-in replaces the tokens. */
export const TOKEN_LOCK = 'refresh';

export type Tokens = Pick<Grant, 'accessToken' | 'refreshToken'>;

export type TokenVault = {
  /** True where the refresh token is a cookie that the app cannot read. */
  usesCookie: boolean;
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
};

export type HttpOptions = {
  origin: string;
  vault: TokenVault;
  adapter?: AxiosAdapter;
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  onSessionEnded(accountId: string, error: ApiError): void;
};

export type HttpClient = {
  /** Without an account the call carries no token. */
  send<T>(config: AxiosRequestConfig, accountId?: string): Promise<AxiosResponse<T>>;
};

export const unreachable = (status?: number): ApiError =>
  new ApiError('unreachable', 'No answer from the server.', status);

/** A Wi-Fi sign-in page or a proxy can answer in the server's place, and must never pass for it. */
function judge<T>(reply: AxiosResponse<T>): AxiosResponse<T> {
  const type = String(reply.headers['content-type']);
  if (reply.status < 300 && !type.includes('html')) return reply;
  if (!type.includes('json')) throw unreachable(reply.status);
  const { responseType } = reply.config;
  const text =
    responseType === 'arraybuffer' ? new TextDecoder().decode(reply.data as ArrayBuffer) : reply.data;
  const { code, message, fields, reason } = (responseType ? JSON.parse(String(text)) : text) ?? {};
  if (typeof code !== 'string' || typeof message !== 'string') throw unreachable(reply.status);
  throw new ApiError(code, message, reply.status, fields, reason);
}

const needsSignIn = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code === 'sign_in_needed';

export function createHttpClient({
  origin,
  vault,
  adapter,
  exclusively,
  onSessionEnded,
}: HttpOptions): HttpClient {
  const axios = create({
    baseURL: `${origin}/api`,
    timeout: TIMEOUT_MS,
    adapter,
    validateStatus: null,
    withCredentials: vault.usesCookie,
    headers: vault.usesCookie ? { [SESSION_HEADER]: 'cookie' } : {},
  });

  const call = <T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> =>
    axios.request<T>(config).then(judge, () => Promise.reject(unreachable()));

  /** One refresh at a time. Whoever waited for the lock finds the new token already there. */
  const renew = (accountId: string, stale?: string): Promise<string> =>
    exclusively(TOKEN_LOCK, async () => {
      const held = await vault.read();
      if (held && held.accessToken !== stale) return held.accessToken;
      try {
        const data = { refreshToken: held?.refreshToken };
        const { user, ...tokens } = (await call<Grant>({ method: 'POST', url: '/auth/refresh', data })).data;
        if (user.id !== accountId)
          throw new ApiError('sign_in_needed', 'Another account has signed in.', 401);
        await vault.write(tokens);
        return tokens.accessToken;
      } catch (error) {
        if (needsSignIn(error)) onSessionEnded(accountId, error);
        throw error;
      }
    });

  return {
    async send<T>(config: AxiosRequestConfig, accountId?: string) {
      if (!accountId) return call<T>(config);
      const callWith = (token: string): Promise<AxiosResponse<T>> =>
        call<T>({
          ...config,
          headers: { ...config.headers, authorization: `Bearer ${token}`, [ACCOUNT_HEADER]: accountId },
        });

      const token = (await vault.read())?.accessToken ?? (await renew(accountId));
      try {
        return await callWith(token);
      } catch (error) {
        if (!needsSignIn(error)) throw error;
        return callWith(await renew(accountId, token));
      }
    },
  };
}
