import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { exclusively } from '../locks';
import type { CacheTable, Completion, Row } from './ports';

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS cache (
    shelf TEXT NOT NULL, id TEXT NOT NULL, clientId TEXT, completedAt TEXT,
    seq INTEGER NOT NULL, epoch TEXT NOT NULL, sealed BLOB NOT NULL,
    PRIMARY KEY (shelf, id)
  );
  CREATE INDEX IF NOT EXISTS cache_client ON cache (shelf, clientId, completedAt, id);`;

const nameOf = (accountId: string): string => `plumbline-${accountId}.db`;
const connections = new Map<string, SQLiteDatabase>();

async function connect(name: string): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(name);
  await db.execAsync(SET_UP).catch(async (error: unknown) => {
    await db.closeAsync();
    throw error;
  });
  connections.set(name, db);
  return db;
}

async function destroy(name: string): Promise<void> {
  // Deleting fails on a database that is open, and on one that does not exist.
  await (connections.get(name) ?? (await openDatabaseAsync(name))).closeAsync();
  connections.delete(name);
  await deleteDatabaseAsync(name);
}

export function openCacheTable(accountId: string): CacheTable {
  const name = nameOf(accountId);
  const using = <T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> =>
    exclusively(name, async () => {
      try {
        return await work(connections.get(name) ?? (await connect(name)));
      } catch (error) {
        // The cache holds nothing that the server lacks, so a ruined file is started afresh.
        if (/malformed|not a database/.test(String(error))) await destroy(name);
        throw error;
      }
    });

  return {
    read(shelf, { id, clientId }) {
      const test = (id && 'AND id = ?') || (clientId && 'AND clientId = ?') || '';
      const values = [shelf, id || clientId || []].flat();
      return using((db) => db.getAllAsync<Row>(`SELECT * FROM cache WHERE shelf = ? ${test}`, values));
    },
    completions: () =>
      using((db) =>
        db.getAllAsync<Completion>(
          "SELECT id, clientId, completedAt FROM cache WHERE shelf = 'assessments' AND completedAt IS NOT NULL",
        ),
      ),
    async write(rows) {
      // One statement is one transaction, and crosses to native code once.
      const statement = `
        INSERT INTO cache VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}
        ON CONFLICT (shelf, id) DO UPDATE SET clientId = excluded.clientId, completedAt = excluded.completedAt,
          seq = excluded.seq, epoch = excluded.epoch, sealed = excluded.sealed
        WHERE excluded.epoch <> epoch OR excluded.seq >= seq`;
      const values = rows.flatMap(({ shelf, id, clientId, completedAt, seq, epoch, sealed }) => [
        shelf,
        id,
        clientId,
        completedAt,
        seq,
        epoch,
        sealed,
      ]);
      if (rows.length > 0) await using((db) => db.runAsync(statement, values));
    },
    async remove(shelf, ids) {
      const statement = 'DELETE FROM cache WHERE shelf = ? AND id IN (SELECT value FROM json_each(?))';
      await using((db) => db.runAsync(statement, [shelf, JSON.stringify(ids)]));
    },
  };
}

export const eraseCacheTable = (accountId: string): Promise<void> =>
  exclusively(nameOf(accountId), () => destroy(nameOf(accountId)));
