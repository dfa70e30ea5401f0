import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Grant } from '@domain/accounts/credentials';
import type { User } from '@domain/accounts/user';
import { openTabLine } from './tabs';
import { tokenVault } from './token-vault';

const KEY = 'plumbline:session';
const FORMAT = 1;

type Standing = {
  ready: boolean;
  user: User | null;
  /** The user proved who they are in this run of the app, rather than being restored from storage. */
  fresh: boolean;
  /** The address of an account that was signed out without asking to be. */
  expiredEmail?: string;
};

export const useStanding = create<Standing>(() => ({ ready: false, user: null, fresh: false }));

const cacheUser = (user: User): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify({ format: FORMAT, user }));

/** Opens the app from the cached profile, without waiting for the server. */
export async function restoreSession(): Promise<void> {
  try {
    const cached = await AsyncStorage.getItem(KEY);
    useStanding.setState({ user: cached ? JSON.parse(cached).user : null, fresh: false });
  } finally {
    useStanding.setState({ ready: true });
  }
}

// Tabs share one cookie, so they sign in and out together.
const tabs = openTabLine<Pick<Standing, 'user' | 'expiredEmail'>>('session', ({ user, expiredEmail }) => {
  if (user?.id === useStanding.getState().user?.id) return;
  void tokenVault.write(null);
  useStanding.setState({ user, expiredEmail, fresh: user !== null });
});

export async function beginSession({ user, ...tokens }: Grant): Promise<void> {
  await tokenVault.write(tokens);
  await cacheUser(user);
  useStanding.setState({ user, fresh: true, expiredEmail: undefined });
  tabs.tell({ user });
}

/** A reply that arrives after its account has signed out is dropped. */
export async function rememberUser(user: User): Promise<void> {
  const known = useStanding.getState().user;
  if (known?.id !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
  useStanding.setState({ user });
  await cacheUser(user);
}

/** Forgets the tokens and the profile. Records on the device are left alone. */
export async function forgetSession({ expired = false } = {}): Promise<void> {
  useStanding.setState(({ user }) => ({ user: null, expiredEmail: expired ? user?.email : undefined }));
  tabs.tell(useStanding.getState());
  await Promise.all([tokenVault.write(null), AsyncStorage.removeItem(KEY)]);
}
