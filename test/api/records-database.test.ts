import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { asOwner, queryAsOwner } from '@server/db/database';
import { writeRecord } from '@server/features/records/records.queries';
import { startApi } from '../support/api';
import { clientBody, cpdBody, measurementBody, reportBody } from '../support/bodies';
import { newDevice } from '../support/device';
import { fillCaseload } from '../support/large-caseload';
import { gate, newPractice } from '../support/practice';
import { startProduction } from '../support/production';
import { remote } from '../support/remote';

const api = await startApi();
const { db, now, settings } = api.services;

test.each(['records', 'record_versions', 'record_counters'])(
  'row-level security guards %s without any filter',
  async (table) => {
    const [{ user }, { user: other }] = [await newPractice(api), await newPractice(api)];
    const asOther = (text, values?) => queryAsOwner(db, other.id, { text, values });
    expect((await db.$client.query(`SELECT FROM ${table}`)).rows).toEqual([]);
    expect(await asOther(`SELECT DISTINCT owner_id FROM ${table}`)).toEqual([{ owner_id: other.id }]);
    await expect(asOther(`UPDATE ${table} SET owner_id = $1`, [user.id])).rejects.toThrow(
      /row-level security/,
    );
    await asOther(`DELETE FROM ${table}`);
    expect(await api.sql(`SELECT FROM ${table} WHERE owner_id = $1`, [user.id])).toHaveLength(1);
  },
);

test('a write that fails on its way to the commit is not acknowledged', async () => {
  const me = await api.account();
  await api.sql("ALTER TABLE records ADD CONSTRAINT refuses CHECK (search NOT LIKE 'unstorable%')");
  const reply = await me.put(`/clients/${randomUUID()}`, clientBody({ displayName: 'Unstorable' }));
  await api.sql('ALTER TABLE records DROP CONSTRAINT refuses');
  expect(reply.statusCode).toBe(500);
  expect(await api.sql('SELECT FROM record_versions WHERE owner_id = $1', [me.user.id])).toEqual([]);
  expect(api.logs.join('') + reply.body).not.toMatch(/unstorable/i);
});

test('a device that pulls while one write is paused before its commit misses no row', async () => {
  const { user, phone, tablet, client, converge } = await newPractice(api);
  const [written, released] = [gate(), gate()];
  const paused = asOwner(db, user.id, async (tx) => {
    await writeRecord(tx, user.id, 'cpd', randomUUID(), cpdBody({ source: 'course' }), now());
    written.open();
    await released;
  });
  await written;
  await tablet.app.save('measurements', randomUUID(), measurementBody(client.id));
  const second = tablet.app.sync();
  const waiters =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(() => api.sql(waiters), { timeout: 30_000 }).toHaveLength(1);
  await phone.app.sync();
  expect([await phone.app.read('cpd'), await phone.app.read('measurements')]).toEqual([[], []]);
  released.open();
  await Promise.all([paused, second, phone.app.sync()]);
  await converge();
  expect(await phone.app.read('cpd')).toHaveLength(1);
});

test('a device pages through a deletion of 1,200 rows', async () => {
  const me = await api.account();
  const [clientId] = await fillCaseload(api.sql, me.user.id, { clients: 1, assessmentsEach: 1200 });
  const phone = await newDevice(api).signIn(me.user);
  expect(await phone.app.read('assessments')).toHaveLength(1200);
  await me.delete(`/clients/${clientId}`);
  await phone.app.sync();
  expect(phone.app.device.cache.list('assessments').filter(({ deleted }) => deleted)).toHaveLength(1200);
  expect([...phone.rows.values()].filter((row) => row.clientId)).toEqual([]);
});

test('a page of changes stays under 1 MB and is compressed, and a small reply is not', async () => {
  const me = await api.account();
  const clientId = randomUUID();
  await me.put(`/clients/${clientId}`, clientBody());
  for (let n = 0; n < 20; n++)
    await me.put(`/reports/${randomUUID()}`, reportBody(clientId, { justification: 'ā'.repeat(30_000) }));
  const headers = { authorization: `Bearer ${me.accessToken}`, 'accept-encoding': 'gzip' };
  const text = gunzipSync((await api.app.inject({ url: '/api/changes', headers })).rawPayload);
  expect(text.length).toBeLessThan(1024 * 1024);
  const { items, next } = JSON.parse(text);
  expect([...items, ...(await me.get(`/changes?after=${next}`)).json().items]).toHaveLength(21);
  expect(
    (await api.app.inject({ url: '/api/clients', headers })).headers['content-encoding'],
  ).toBeUndefined();
});

test('a deletion may name a JSON body and send none', async () => {
  const { accessToken } = await api.account();
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
  const reply = await api.app.inject({ method: 'DELETE', url: `/api/clients/${randomUUID()}`, headers });
  expect(reply.json()).toMatchObject({ deleted: true });
});

test('killing the server and dropping its database connections under load loses no acknowledged write', async () => {
  const { DATABASE_URL, AUTH_SECRET } = settings;
  const given = { DATABASE_URL, AUTH_SECRET, PGAPPNAME: 'under load' };
  let server = await startProduction(given);
  const accounts = [await api.account(), await api.account()];
  const acknowledged = [];
  let failures = 0;
  let stopped = false;
  const writers = [...accounts, ...accounts, ...accounts].map(async ({ accessToken }) => {
    for (let tries = 0; !stopped && tries < 5000; tries++) {
      await remote((await server).url, accessToken)
        .put(`/clients/${randomUUID()}`, clientBody())
        .then(
          ({ id }) => acknowledged.push(id),
          () => failures++,
        );
    }
  });
  const moreWrites = () =>
    expect.poll(() => acknowledged.length, { timeout: 40_000 }).toBeGreaterThan(acknowledged.length + 40);

  try {
    for (let round = 0; round < 3; round++) {
      await moreWrites();
      await api.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                     WHERE datname = current_database() AND application_name = 'under load'`);
    }
    await moreWrites();
    server = server.stop('SIGKILL').then(() => startProduction(given));
    await server;
    await moreWrites();
  } finally {
    stopped = true;
    await (await server).stop('SIGKILL');
    await Promise.all(writers);
  }
  expect(failures).toBeGreaterThan(0);
  const stored =
    'SELECT FROM records JOIN record_versions USING (owner_id, collection, id) WHERE id = ANY ($1)';
  expect(await api.sql(stored, [acknowledged])).toHaveLength(acknowledged.length);
}, 180_000);
