import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { i18n } from '@/i18n';
import type { Biometrics, Verdict } from './lock.machine';

const VERDICTS: Partial<Record<LocalAuthenticationError, Verdict>> = {
  authentication_failed: 'failed',
  lockout: 'blocked',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
};

async function verify(): Promise<Verdict> {
  const result = await authenticateAsync({
    promptMessage: i18n.t('lock:prompt'),
    cancelLabel: i18n.t('cancel'),
    // The way round a failed match is the account's password, not the phone's passcode.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return result.success ? 'passed' : (VERDICTS[result.error] ?? 'unavailable');
}

export const biometrics: Biometrics = {
  available: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  enrol: async () => ((await verify()) === 'passed' ? 'device' : null),
  verify,
};
