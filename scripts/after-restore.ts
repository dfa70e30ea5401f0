import { openPool } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrate';
import { afterRestore } from '@server/features/records/records.restore';
import { createLogger } from '@server/lib/logger';
import { exitWithError, readSettings, settingsSchema } from '@server/lib/settings';

async function main(): Promise<void> {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const log = createLogger('error');
  await migrateDatabase(DATABASE_URL, log);
  const pool = openPool({ connectionString: DATABASE_URL }, log);
  await afterRestore(pool).finally(() => pool.end());
  console.log('Everyone is signed out. Each device sends what it holds when it next signs in.');
}

main().catch(exitWithError);
