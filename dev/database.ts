import pg from 'pg';
import { openPool } from '@server/db/database';
import { createLogger } from '@server/lib/logger';
import { SettingsError } from '@server/lib/settings';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/plumbline_dev';

const databaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same PostgreSQL server. */
export function siblingDatabase(name: string): string {
  const address = new URL(DEV_DATABASE_URL);
  address.pathname = name;
  return address.href;
}

async function runOnce(url: string, statement: string): Promise<void> {
  const pool = openPool({ connectionString: url }, createLogger('silent'));
  await pool.query(statement).finally(() => pool.end());
}

export const createDatabase = (name: string, template = 'template1'): Promise<void> =>
  runOnce(
    siblingDatabase('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)}`,
  );

export const dropDatabase = (name: string): Promise<void> =>
  runOnce(siblingDatabase('postgres'), `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);

const NO_SUCH_DATABASE = '3D000';

export async function createDevDatabaseIfMissing(): Promise<void> {
  await runOnce(DEV_DATABASE_URL, 'SELECT 1').catch((error: Error & { code?: string }) => {
    if (error.code === NO_SUCH_DATABASE) return createDatabase(databaseName(DEV_DATABASE_URL));
    throw new SettingsError(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
}
