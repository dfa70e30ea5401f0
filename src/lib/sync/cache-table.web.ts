import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { CacheTable, Row, Shelf } from './ports';
import { remembered } from './remembered';

interface Layout extends DBSchema {
  cache: { key: [Shelf, string]; value: Row; indexes: { client: [Shelf, string] } };
}

const nameOf = (accountId: string): string => `plumbline-${accountId}`;

const wholeShelf = (shelf: Shelf): IDBKeyRange => IDBKeyRange.bound([shelf], [shelf, []]);

export function openCacheTable(accountId: string): CacheTable {
  let connection = remembered(connect);

  async function connect(): Promise<IDBPDatabase<Layout>> {
    const db = await openDB<Layout>(nameOf(accountId), 1, {
      upgrade(fresh) {
        fresh
          .createObjectStore('cache', { keyPath: ['shelf', 'id'] })
          .createIndex('client', ['shelf', 'clientId']);
      },
      // A sign-out is erasing it. The connection stays closed, so nothing late is written.
      blocking: () => db.close(),
      terminated: () => (connection = remembered(connect)),
    });
    return db;
  }

  async function read(shelf: Shelf, id?: string, clientId?: string): Promise<Row[]> {
    const db = await connection();
    if (clientId) return db.getAllFromIndex('cache', 'client', [shelf, clientId]);
    return db.getAll('cache', id ? [shelf, id] : wholeShelf(shelf));
  }

  return {
    read: (shelf, { id, clientId }) => read(shelf, id, clientId),
    completions: async () =>
      (await read('assessments')).flatMap(({ id, clientId, completedAt }) =>
        clientId && completedAt ? { id, clientId, completedAt } : [],
      ),
    async write(rows) {
      const { store, done } = (await connection()).transaction('cache', 'readwrite');
      const writing = rows.map(async (row) => {
        const stored = await store.get([row.shelf, row.id]);
        if (stored?.epoch !== row.epoch || stored.seq <= row.seq) await store.put(row);
      });
      await Promise.all([...writing, done]);
    },
    async remove(shelf, ids) {
      const { store, done } = (await connection()).transaction('cache', 'readwrite');
      await Promise.all([...ids.map((id) => store.delete([shelf, id])), done]);
    },
  };
}

export const eraseCacheTable = (accountId: string): Promise<void> => deleteDB(nameOf(accountId));
