import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { workerLogger } from '../lib/logger';
import { SettingsError } from '../lib/settings';
import { openPool } from './database';

// The API's role may use every table, and queue or drop jobs. It cannot read the queue, which holds mail.
const API_PRIVILEGES = `
  GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO pg_database_owner;
  GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO pg_database_owner;
  CREATE OR REPLACE FUNCTION public.queue_job(task text, payload json, run_at timestamptz, job_key text)
    RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog AS
    'SELECT graphile_worker.add_job(task, payload, run_at := run_at, job_key := job_key)';
  CREATE OR REPLACE FUNCTION public.forget_jobs(pattern text)
    RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog AS
    'DELETE FROM graphile_worker._private_jobs WHERE payload::text ~* pattern OR key ~* pattern';
  REVOKE ALL ON FUNCTION public.queue_job, public.forget_jobs FROM PUBLIC;
  GRANT EXECUTE ON FUNCTION public.queue_job, public.forget_jobs TO pg_database_owner;`;

export async function migrateDatabase(url: string, log: Logger): Promise<void> {
  const pool = openPool({ connectionString: url }, log);
  const client = await pool.connect().catch((error: Error & { code?: string }) => {
    throw new SettingsError(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("SELECT pg_advisory_lock(hashtext('plumbline migrations'))");
    await migrate(drizzle(client), { migrationsFolder: 'server/db/migrations' });
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    await client.query(API_PRIVILEGES);
  } finally {
    client.release();
    await pool.end();
  }
}
