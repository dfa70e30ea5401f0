import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Keyboard } from 'react-native';
import { create } from 'zustand';
import type { User } from '@domain/accounts/user';
import { i18n } from '@/i18n';
import { ReadableError } from '@/lib/api-error';
import { useStanding } from '@/lib/session';
import { closeSession, savePreferences } from '../auth/auth.api';
import { biometrics } from './biometrics';
import { failuresAfter, locksOnReturn, MOST_FAILURES, type Verdict } from './lock.machine';

const FORMAT = 1;

/** One account's setting on this device. Failures are stored, so that restarting the app does not reset them. */
type Setting = { credential: string | null; offered: boolean; failures: number };

type Lock = Setting & {
  accountId?: string;
  available: boolean;
  locked: boolean;
  leftAt?: number;
  verdict?: Verdict;
};

const UNSET: Lock = { credential: null, offered: false, failures: 0, available: false, locked: false };

export const useLock = create<Lock>(() => UNSET);

const keyFor = (accountId?: string): string => `plumbline:lock:${accountId}`;

async function keep(changes: Partial<Setting>): Promise<void> {
  const { accountId, credential, offered, failures } = { ...useLock.getState(), ...changes };
  await AsyncStorage.setItem(
    keyFor(accountId),
    JSON.stringify({ format: FORMAT, credential, offered, failures }),
  );
  useLock.setState(changes);
}

/** Ends the session and keeps every record, so that unsent work is there after signing in. */
export const fallBackToPassword = (): Promise<void> => closeSession({ expired: true });

async function load(accountId: string): Promise<void> {
  const [stored, available] = await Promise.all([
    AsyncStorage.getItem(keyFor(accountId)),
    biometrics.available(),
  ]);
  const setting: Setting = stored ? JSON.parse(stored) : UNSET;
  const locked = setting.credential !== null && !useStanding.getState().fresh;
  useLock.setState({ ...setting, accountId, available, locked }, true);
  if (!locked && setting.failures > 0) await keep({ failures: 0 });
}

/** Reads the account's setting and follows the app in and out of the background. Returns the way to stop. */
export function startLock(accountId: string): () => void {
  // A setting that cannot be read is not taken to be off: only a password gets past it.
  load(accountId).catch(() =>
    useLock.setState({ ...UNSET, accountId, locked: !useStanding.getState().fresh }),
  );

  // `inactive` is ignored, because the biometric prompt itself causes it.
  const listener = AppState.addEventListener('change', (state) => {
    const { credential, leftAt, locked } = useLock.getState();
    if (state === 'background' && credential) useLock.setState({ leftAt: leftAt ?? Date.now() });
    if (state !== 'active' || leftAt === undefined) return;
    useLock.setState({ leftAt: undefined, locked: locked || locksOnReturn(leftAt, Date.now()) });
  });
  return () => {
    listener.remove();
    useLock.setState(UNSET, true);
  };
}

export async function unlock(): Promise<void> {
  Keyboard.dismiss();
  const { credential } = useLock.getState();
  const verdict = credential ? await biometrics.verify(credential) : 'unavailable';
  const failures = failuresAfter(useLock.getState().failures, verdict);
  useLock.setState({ verdict, failures, locked: verdict !== 'passed' });
  if (credential) await keep({ failures });
  if (failures >= MOST_FAILURES) await fallBackToPassword();
}

export async function setLockEnabled(user: User, enabled: boolean): Promise<void> {
  const credential = enabled ? await biometrics.enrol(user) : null;
  if (enabled && !credential) throw new ReadableError(i18n.t('lock:notEnabled'));
  await keep({ credential, offered: true, failures: 0 });
  // The device's own setting decides. The account only notes the latest choice, so being offline is no failure.
  savePreferences({ biometricEnabled: enabled }).catch(() => undefined);
}

export const declineLock = (): Promise<void> => keep({ offered: true });

export const forgetLock = (accountId: string): Promise<void> => AsyncStorage.removeItem(keyFor(accountId));
