import { randomUUID } from 'node:crypto';
import { openPool } from '@server/db/database';
import { createLogger } from '@server/lib/logger';
import { dropDatabase, siblingDatabase } from '../../dev/database';

/** An empty database whose owner is not a superuser, as a hosted PostgreSQL would give an operator. */
export async function ownedDatabase() {
  const name = `plumbline_test_${randomUUID().slice(0, 8)}`;
  const admin = openPool({ connectionString: siblingDatabase('postgres') }, createLogger('silent'));
  const url = new URL(siblingDatabase(name));
  const needsRole = (await admin.query('SHOW is_superuser')).rows[0].is_superuser === 'on';
  if (needsRole) {
    Object.assign(url, { username: name, password: randomUUID() });
    await admin.query(`CREATE ROLE ${name} LOGIN PASSWORD '${url.password}'`);
  }
  await admin.query(`CREATE DATABASE ${name} ${needsRole ? `OWNER ${name}` : ''}`);
  return {
    url: url.href,
    async drop() {
      await dropDatabase(name);
      if (needsRole) await admin.query(`DROP ROLE ${name}`);
      await admin.end();
    },
  };
}
