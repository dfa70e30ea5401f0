import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { TokenVault } from './http-client';

const KEY = 'plumbline.tokens';

export const tokenVault: TokenVault = {
  usesCookie: false,
  read: async () => JSON.parse((await getItemAsync(KEY)) ?? 'null'),
  write: (tokens) =>
    tokens
      ? setItemAsync(KEY, JSON.stringify(tokens), { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY })
      : deleteItemAsync(KEY),
};
