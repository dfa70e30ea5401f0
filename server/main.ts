import { buildApp } from './app';
import { migrateDatabase } from './db/migrate';
import { openServices } from './lib/services';
import { exitWithError, readSettings, settingsSchema } from './lib/settings';
import { serveWebApp } from './lib/web';
import { serve } from './start';

async function main(): Promise<void> {
  const services = openServices(readSettings(settingsSchema, process.env));
  await migrateDatabase(services.settings.DATABASE_URL, services.log);
  await serve(await buildApp(services, (app) => serveWebApp(app, 'dist/web')), services);
}

main().catch(exitWithError);
