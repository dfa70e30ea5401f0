import { migrateDatabase } from '@server/db/migrate';
import { createLogger } from '@server/lib/logger';
import { createDatabase, dropDatabase, siblingDatabase } from '../../dev/database';

// Migrates once. Each test file then takes its own copy of this database.
export default async function setup(project) {
  const name = `plumbline_test_template_${process.pid}`;
  await createDatabase(name);
  await migrateDatabase(siblingDatabase(name), createLogger('silent'));
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
