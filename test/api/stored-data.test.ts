import { execFileSync } from 'node:child_process';
import { afterAll, describe, expect, test } from 'vitest';
import { EPOCH_HEADER } from '@domain/records/collections';
import fixture from '../fixtures/server-1.json';
import { ownedDatabase } from '../support/owned-database';
import { startProduction } from '../support/production';
import { remote } from '../support/remote';
import { FIXTURE_LOGIN, loadServerFixture } from '../support/server-fixture';

async function startAndSignIn(database) {
  const server = await startProduction({ DATABASE_URL: database.url });
  const { accessToken, refreshToken } = await remote(server.url).post('/auth/signin', FIXTURE_LOGIN);
  const headers = { authorization: `Bearer ${accessToken}` };
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return {
    ...remote(server.url, accessToken),
    refreshToken,
    fetchResponse: (path) => fetch(`${server.url}${path}`, { headers }),
  };
}

/** Runs the backup and restore commands of docs/deployment.md. */
function restoreFromBackup(source, target) {
  const backup = execFileSync('pg_dump', ['--format=custom', source.url]);
  const restoreOptions = ['--no-owner', '--no-privileges', '--exit-on-error', '--dbname', target.url];
  execFileSync('pg_restore', restoreOptions, { input: backup });
  execFileSync('npm', ['run', 'db:after-restore'], { env: { ...process.env, DATABASE_URL: target.url } });
}

const [originalDatabase, restoredDatabase] = [await ownedDatabase(), await ownedDatabase()];
await loadServerFixture(originalDatabase.url);
const original = await startAndSignIn(originalDatabase);
restoreFromBackup(originalDatabase, restoredDatabase);
const restored = await startAndSignIn(restoredDatabase);

describe.each([
  ['a database of release 1.0.0', original],
  ['a restored backup', restored],
])('%s', (_name, { get, fetchResponse }) => {
  test('returns every stored record', async () => {
    const { items } = await get('/changes');
    const expected = [...fixture.records].sort((a, b) => a.seq - b.seq).map(({ doc }) => doc);
    expect(items).toMatchObject(expected);
  });

  test('returns the issued PDF unchanged', async () => {
    const report = (await get('/reports')).items.find(({ status }) => status === 'issued');
    const response = await fetchResponse(`/api/reports/${report.id}/pdf`);
    expect(await response.text()).toBe('%PDF-1.7 issued by release 1');
  });

  test('returns an uploaded document unchanged', async () => {
    const [product] = (await get('/products')).items;
    expect(await (await fetchResponse(product.docUrls[0])).text()).toBe('%PDF-1.7 leaflet');
  });

  test.each([
    ['/dealers', 'dealers'],
    ['/courses', 'courses'],
    ['/webinars', 'webinars'],
    ['/certificates', 'certificates'],
    ['/trial-requests', 'trial_requests'],
  ])('lists the stored rows at %s', async (path, table) => {
    expect((await get(path)).items).toMatchObject(fixture[table].map(({ id }) => ({ id })));
  });
});

test('a restore revokes the sessions in the backup', async () => {
  await expect(restored.post('/auth/refresh', { refreshToken: original.refreshToken })).rejects.toThrow(
    '401',
  );
});

test('a restore changes the sync epoch', async () => {
  const getEpoch = async ({ fetchResponse }) =>
    (await fetchResponse('/api/changes')).headers.get(EPOCH_HEADER);
  expect(await getEpoch(restored)).not.toBe(await getEpoch(original));
});
