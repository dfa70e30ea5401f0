import type { Pool } from 'pg';

/**
 * A new epoch makes every device send again what it holds. Sessions end, because a backup brings back
 * those that were revoked since. It needs the database owner's connection, which sees every owner's row.
 */
export async function afterRestore(pool: Pick<Pool, 'query'>): Promise<void> {
  await pool.query('UPDATE record_counters SET epoch = gen_random_uuid(); DELETE FROM sessions');
}
