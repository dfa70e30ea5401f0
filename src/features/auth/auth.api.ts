import type { Grant } from '@domain/accounts/credentials';
import type { Preferences, Profile, User } from '@domain/accounts/user';
import { http } from '@/lib/http';
import { beginSession, forgetSession, rememberUser } from '@/lib/session';
import { tokenVault } from '@/lib/token-vault';

export type CodeRequest = { route: 'signup' | 'code' | 'forgot'; email: string; password?: string };

export async function requestCode({ route, ...body }: CodeRequest): Promise<void> {
  await http.post(`/auth/${route}`, body);
}

export async function signInWith(route: 'signin' | 'verify' | 'reset', body: object): Promise<void> {
  await beginSession(await http.post<Grant>(`/auth/${route}`, body));
}

/** Signs out here at once. The server is told if it can be reached. */
export async function closeSession(): Promise<void> {
  const refreshToken = (await tokenVault.read())?.refreshToken;
  await forgetSession();
  await http.post('/auth/signout', { refreshToken }).catch(() => undefined);
}

async function remembered(call: Promise<User>): Promise<User> {
  const user = await call;
  await rememberUser(user);
  return user;
}

export const fetchMe = (): Promise<User> => remembered(http.get('/me'));

export const saveProfile = (profile: Profile): Promise<User> => remembered(http.put('/me', profile));

export const savePreferences = (changes: Preferences): Promise<User> =>
  remembered(http.patch('/me', changes));
