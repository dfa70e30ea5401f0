import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Cipher } from './ports';
import { newWebKey, webCipher, type WebKey } from './web-cipher';

interface Layout extends DBSchema {
  keys: { key: string; value: WebKey };
}

async function withKeys<T>(work: (db: IDBPDatabase<Layout>) => Promise<T>): Promise<T> {
  const db = await openDB<Layout>('plumbline-keys', 1, {
    upgrade: (fresh) => fresh.createObjectStore('keys'),
  });
  return work(db).finally(() => db.close());
}

export async function openCipher(accountId: string): Promise<Cipher> {
  const spare = await newWebKey();
  const key = await withKeys(async (db) => {
    // One transaction, so that two tabs opening together agree on the key.
    const { store, done } = db.transaction('keys', 'readwrite', { durability: 'strict' });
    const stored = await store.get(accountId);
    await Promise.all([stored ?? store.add(spare, accountId), done]);
    return stored ?? spare;
  });
  // Otherwise a browser that is short of space may clear the site's data, unsent work included.
  if (key === spare) void navigator.storage?.persist?.();
  return webCipher(key);
}

export const eraseKey = (accountId: string): Promise<void> => withKeys((db) => db.delete('keys', accountId));
