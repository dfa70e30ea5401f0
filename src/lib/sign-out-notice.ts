import AsyncStorage from '@react-native-async-storage/async-storage';
import type { HttpClient } from './http-client';
import { exclusively } from './locks';

// Only the server can end a cookie's session, so a sign-out that it has not heard of is remembered until it has.
const KEY = 'plumbline:sign-out-owed';

export const oweSignOut = (): Promise<void> => AsyncStorage.setItem(KEY, 'yes');

/** Tells the server of an earlier sign-out, if it has not been told. */
export const settleSignOut = (client: HttpClient): Promise<void> =>
  exclusively('sign-out', async () => {
    if (!(await AsyncStorage.getItem(KEY))) return;
    await client.send({ method: 'POST', url: '/auth/signout', data: {} });
    await AsyncStorage.removeItem(KEY);
  });
