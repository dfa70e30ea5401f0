import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseDocuments } from '../documents/store';
import { exclusively } from '../locks';
import { eraseKey } from './account-key';
import { eraseCacheTable } from './cache-table';
import { outboxKeys } from './outbox';

/** Erases everything on this device that the server also holds: cached records, cached queries and PDFs. */
export async function eraseCachedData(accountId: string): Promise<void> {
  await Promise.all([eraseCacheTable(accountId), eraseDocuments()]);
}

/**
 * Erases a signed-out account's records, kept queries and documents from this device.
 * With `keepUnsent`, writes that never reached the server stay, with their key, for the account's return.
 */
export async function wipeDevice(accountId: string, { keepUnsent = false } = {}): Promise<void> {
  async function eraseOutboxAndKey(): Promise<void> {
    const unsent = await outboxKeys(AsyncStorage, accountId);
    if (keepUnsent && unsent.length > 0) return;
    if (unsent.length > 0) await AsyncStorage.multiRemove(unsent);
    await eraseKey(accountId);
  }
  await Promise.all([eraseCachedData(accountId), exclusively(`outbox ${accountId}`, eraseOutboxAndKey)]);
}
