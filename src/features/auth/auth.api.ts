import type { QueryClient } from '@tanstack/react-query';
import type { Grant } from '@domain/accounts/credentials';
import type { Preferences, Profile, User } from '@domain/accounts/user';
import { deliverSignOut, http } from '@/lib/http';
import { TOKEN_LOCK } from '@/lib/http-client';
import { exclusively } from '@/lib/locks';
import { beginSession, forgetSession, rememberUser } from '@/lib/session';
import { oweSignOut, settleSignOut } from '@/lib/sign-out-notice';
import { tokenVault } from '@/lib/token-vault';

export type CodeRequest = { route: 'signup' | 'code' | 'forgot'; email: string; password?: string };

export async function requestCode({ route, ...body }: CodeRequest): Promise<void> {
  await http.post(`/auth/${route}`, body);
}

export async function signInWith(route: 'signin' | 'verify' | 'reset', body: object): Promise<void> {
  // Sent later, it would end the session that is about to begin.
  await settleSignOut(http);
  // Waits for any refresh of the previous session, whose late 401 would end the new one.
  await exclusively(TOKEN_LOCK, async () => {
    const { data } = await http.send<Grant>({ method: 'POST', url: `/auth/${route}`, data: body });
    await beginSession(data);
  });
}

/** Signs out here at once and tells the server without waiting for it. Records on the device are left alone. */
export async function closeSession({ expired = false } = {}): Promise<void> {
  const refreshToken = (await tokenVault.read())?.refreshToken;
  await forgetSession({ expired });
  if (tokenVault.usesCookie) await oweSignOut().then(deliverSignOut);
  // A phone has just erased the only copy of its token, so a failure here leaves nothing usable.
  else void http.post('/auth/signout', { refreshToken }).catch(() => undefined);
}

async function remembered(call: Promise<User>): Promise<User> {
  const user = await call;
  await rememberUser(user);
  return user;
}

export const fetchMe = ({ signal }: { signal: AbortSignal }): Promise<User> =>
  remembered(http.request({ url: '/me', signal }));

/** Resets the query, because an invalidation could reuse a request in flight whose response is stale. */
export const refetchMe = (queryClient: QueryClient): Promise<void> =>
  queryClient.resetQueries({ queryKey: ['me'] });

export const saveProfile = (profile: Profile): Promise<User> => remembered(http.put('/me', profile));

export const savePreferences = (changes: Preferences): Promise<User> =>
  remembered(http.patch('/me', changes));
