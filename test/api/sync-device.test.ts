import { randomBytes, randomUUID } from 'node:crypto';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';
import { readerKey, refreshReaders } from '@/lib/sync/readers';
import firstRelease from '../fixtures/device-1.json';
import { startApi } from '../support/api';
import { bradenBody, clientBody, draftBody } from '../support/bodies';
import { lost, newDevice } from '../support/device';
import { fillCaseload } from '../support/large-caseload';
import { gate, newPractice } from '../support/practice';

const api = await startApi();
const HOUR = 3_600_000;
const refreshes = (device) => device.calls.filter((call) => call.endsWith('/auth/refresh'));

describe('sessions, accounts and tabs', () => {
  test('the next account sees and sends nothing of the last one’s, whose writes arrive on its return', async () => {
    const { user, phone, client, edit, onServer, converge } = await newPractice(api);
    await edit(phone, 'unsent');
    await api.sql('DELETE FROM sessions WHERE user_id = $1', [user.id]);
    await phone.app.sync();
    expect([phone.signedOut, phone.values.size]).toEqual([true, 1]);

    const other = await api.account();
    // The first account's engine is still running when the second's tokens arrive.
    phone.tokens = other;
    expect(await phone.app.sync()).toBe(false);
    await phone.signIn(other.user);
    expect(await phone.app.read('clients')).toEqual([]);
    await phone.app.save('clients', client.id, clientBody({ goals: 'the other account’s' }));
    await phone.app.sync();
    expect((await other.get('/changes')).json().items).toMatchObject([{ goals: 'the other account’s' }]);

    await phone.signIn(user);
    await converge([phone]);
    expect(await onServer('clients')).toMatchObject([{ goals: 'unsent' }]);
  });

  test('five requests with an expired token cause one refresh', async () => {
    const { phone } = await newPractice(api);
    api.advanceClock(HOUR);
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => phone.app.device.ports.send({ url: '/me' })));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(refreshes(phone)).toHaveLength(1);
  });

  test('a lost refresh answer can be retried a day later; a retired token ends the session and keeps the outbox', async () => {
    const { phone, edit } = await newPractice(api);
    const retired = phone.tokens.refreshToken;
    api.advanceClock(HOUR);
    phone.network = (config, deliver) => (config.url === '/auth/refresh' ? deliver().then(lost) : deliver());
    expect(await phone.app.sync()).toBe(false);
    api.advanceClock(24 * HOUR);
    phone.heal();
    expect([await phone.app.sync(), phone.signedOut]).toEqual([true, false]);

    api.advanceClock(61_000);
    await api.anonymous.post('/auth/refresh', { refreshToken: retired });
    await edit(phone, 'unsent');
    expect([await phone.app.sync(), phone.signedOut]).toEqual([false, true]);
    expect(phone.status()).toMatchObject({ waiting: 1, attention: [] });
  });

  test('two tabs save and refresh together, and one closes while it is sending', async () => {
    const { phone, onServer } = await newPractice(api);
    const tabs = [phone.app, phone.openTab()];
    const saveInBoth = () => Promise.all(tabs.map((tab) => tab.save('clients', randomUUID(), clientBody())));
    api.advanceClock(HOUR);
    await saveInBoth();
    expect(await Promise.all(tabs.map((tab) => tab.sync()))).toEqual([true, true]);
    expect([refreshes(phone).length, phone.signedOut]).toEqual([1, false]);

    await saveInBoth();
    phone.network = (_config, deliver) => deliver().then(lost);
    await tabs[0].sync();
    phone.heal();
    await tabs[1].sync();
    expect(await onServer('clients')).toHaveLength(5);
    expect(phone.values.size).toBe(0);
  });
});

describe('storage', () => {
  test.each([
    ['WebCrypto', undefined],
    ['the cipher for plain HTTP', new Uint8Array(randomBytes(32))],
  ])('holds no plain text with %s', async (_cipher, key) => {
    const { user } = await api.account();
    const phone = await newDevice(api).signIn(user);
    if (key) phone.keys.set(user.id, key);
    const save = () => phone.app.save('clients', randomUUID(), clientBody({ displayName: 'Wiremu' }));
    await save()
      .then(() => phone.app.sync())
      .then(save);
    const stored = [
      ...[...phone.values].flatMap(([name, value]) => [name, value, Buffer.from(value, 'base64')]),
      ...[...phone.rows.values()].flatMap(({ sealed, ...plain }) => [
        JSON.stringify(plain),
        Buffer.from(sealed),
      ]),
    ];
    expect(stored.join(' ')).not.toMatch(/Wiremu|1948-03/);
    expect(await phone.launch().app.read('clients')).toMatchObject([
      { displayName: 'Wiremu' },
      { displayName: 'Wiremu' },
    ]);
  });

  test('a damaged entry is reported and kept, and a damaged cache row is pulled again', async () => {
    const { phone, client, edit, converge } = await newPractice(api);
    await edit(phone, 'damaged');
    const [[key, value]] = phone.values;
    phone.values.set(key, value.slice(7));
    phone.rows.get(`clients/${client.id}`).sealed[20] ^= 1;
    phone.network = lost;
    await phone.launch().app.read('clients');
    expect(phone.status()).toMatchObject({ unreadable: [key], incomplete: true });
    phone.heal();
    await converge();
    expect(phone.status()).toMatchObject({ unreadable: [key], incomplete: false });
    expect(phone.values.get(key)).toBe(value.slice(7));
  });

  test('a key that cannot be read is an error, never an empty list, and erases nothing', async () => {
    const { phone, edit } = await newPractice(api);
    await edit(phone, 'unsent');
    phone.launch().keyFails = true;
    await expect(phone.app.read('clients')).rejects.toThrow();
    await expect(edit(phone, 'not stored')).rejects.toThrow();
    await phone.app.sync();
    expect(phone.status().storageFailed).toBe(true);
    phone.keyFails = false;
    expect(await phone.app.read('clients')).toMatchObject([{ goals: 'unsent', waiting: true }]);
  });

  test('a save that does not fit fails, and leaves the earlier draft in place', async () => {
    const { phone, client, onServer } = await newPractice(api);
    const { id } = await phone.app.save('assessments', randomUUID(), draftBody(client.id, { notes: 'fits' }));
    phone.room = 0;
    await expect(phone.app.save('assessments', id, draftBody(client.id))).rejects.toThrow();
    expect(await phone.app.read('assessments')).toMatchObject([{ notes: 'fits' }]);
    await phone.app.sync();
    expect(await onServer('assessments')).toMatchObject([{ notes: 'fits' }]);
  });

  test('what the first release left on a device still opens and is still accepted', async () => {
    const { user } = await api.account({ id: firstRelease.accountId });
    const phone = newDevice(api);
    const bytes = (text) => new Uint8Array(Buffer.from(text, 'base64'));
    phone.keys.set(user.id, bytes(firstRelease.key));
    phone.values = new Map(Object.entries(firstRelease.outbox));
    phone.caches.set(
      user.id,
      new Map(
        firstRelease.cache.map((row) => [`${row.shelf}/${row.id}`, { ...row, sealed: bytes(row.sealed) }]),
      ),
    );
    await phone.signIn(user);
    expect(await phone.app.read('clients')).toMatchObject([
      { displayName: 'Ōtaki Sample', dob: '1948-03-01' },
    ]);
    expect(await phone.app.read('assessments')).toMatchObject([{ waiting: false }, { waiting: true }]);
    await phone.app.sync();
    expect(phone.values.size).toBe(0);
    expect(await api.sql('SELECT FROM records WHERE owner_id = $1', [user.id])).toHaveLength(7);
  });

  test('a full caseload with 2,000 queued writes syncs, then opens offline', async () => {
    const { user } = await api.account();
    const [clientId] = await fillCaseload(api.sql, user.id, { clients: 2000, assessmentsEach: 10 });
    const phone = await newDevice(api).signIn(user);
    for (let n = 0; n < 2000; n++) await phone.app.save('assessments', randomUUID(), bradenBody(clientId));
    const progress = new Set();
    phone.app.device.status.subscribe((state) => progress.add(state.progress));
    expect(await phone.app.sync()).toBe(true);
    expect(progress.size).toBeGreaterThan(40);

    phone.launch().network = lost;
    expect(await phone.app.read('clients')).toHaveLength(2000);
    expect(Object.keys(await phone.app.lastAssessed())).toHaveLength(2000);
    expect(await phone.app.read('assessments', { clientId })).toHaveLength(2010);
    expect(phone.values.size).toBe(0);
  }, 240_000);
});

describe('readers', () => {
  test('a new device’s lists wait for the first download instead of looking empty', async () => {
    const { user } = await newPractice(api);
    const laptop = await newDevice(api).signIn(user);
    const released = gate();
    laptop.network = (_config, deliver) => released.then(deliver);
    const reading = laptop.app.read('clients');
    await expect.poll(() => laptop.calls).toHaveLength(1);
    released.open();
    expect(await reading).toHaveLength(1);
  });

  test('a save has reached its own readers when it resolves, and no others', async () => {
    const { phone, client } = await newPractice(api);
    const queryClient = new QueryClient();
    const reads = [];
    const scopes = {
      mine: ['assessments', { clientId: client.id }],
      other: ['assessments', { clientId: randomUUID() }],
      clients: ['clients', {}],
    };
    const observers = Object.entries(scopes).map(([name, [collection, scope]]) => {
      const queryFn = () => (reads.push(name), phone.app.read(collection, scope));
      return new QueryObserver(queryClient, { queryKey: readerKey(collection, scope, 'list'), queryFn });
    });
    const stops = observers.map((observer) => observer.subscribe(() => undefined));
    await Promise.all(observers.map((observer) => observer.refetch()));
    reads.length = 0;

    phone.onChange = (touched) => refreshReaders(queryClient, touched);
    await phone.app.save('assessments', randomUUID(), draftBody(client.id));
    expect(observers[0].getCurrentResult().data).toMatchObject([{ waiting: true }]);
    expect(reads).toEqual(['mine']);
    stops.forEach((stop) => stop());
  });
});
