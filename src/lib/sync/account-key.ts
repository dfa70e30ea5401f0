import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Cipher } from './ports';

const nameOf = (accountId: string): string => `plumbline.key.${accountId}`;

async function keyOf(accountId: string): Promise<AESEncryptionKey> {
  // A read that fails throws, so only a key that is known to be absent is ever replaced.
  const stored = await getItemAsync(nameOf(accountId));
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  // Not tied to biometrics: enrolling a new fingerprint would destroy it, and unsent work with it.
  await setItemAsync(nameOf(accountId), await key.encoded('hex'), {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  return key;
}

export async function openCipher(accountId: string): Promise<Cipher> {
  const key = await keyOf(accountId);
  return {
    seal: async (plain, additionalData) => (await aesEncryptAsync(plain, key, { additionalData })).combined(),
    open: (sealed, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
  };
}

export const eraseKey = (accountId: string): Promise<void> => deleteItemAsync(nameOf(accountId));
