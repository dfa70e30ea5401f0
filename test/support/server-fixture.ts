import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { openPool } from '@server/db/database';
import journal from '@server/db/migrations/meta/_journal.json';
import { createLogger } from '@server/lib/logger';
import rowsByTable from '../fixtures/server-1.json';

export const FIXTURE_LOGIN = { email: 'fixture@plumbline.test', password: 'a long test phrase' };

async function applyFirstMigration(pool) {
  const directory = await mkdtemp(path.join(tmpdir(), 'plumbline-migrations-'));
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await cp('server/db/migrations', directory, { recursive: true });
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(firstJournal));
  await migrate(drizzle(pool), { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Creates the schema of release 1.0.0 in an empty database and inserts rows that the release wrote. */
export async function loadServerFixture(databaseUrl) {
  const pool = openPool({ connectionString: databaseUrl }, createLogger('silent'));
  await applyFirstMigration(pool);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const statement = `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
    await pool.query(statement, [JSON.stringify(rows)]);
  }
  await pool.end();
}
