import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { accepted } from '../../dev/caller';
import { startApi, VERIFIED_DEALER } from '../support/api';

const api = await startApi();
const admin = await api.account({ role: 'admin', name: 'Alex Admin' });
const clinician = await api.account();

const read = async (path, caller = admin) => (await caller.get(path)).json();
const namesAt = async (path) => (await read(path)).items.map(({ name }) => name);
const putProduct = (fields, id = randomUUID()) =>
  admin.put(`/admin/products/${id}`, { category: 'mobility', ...fields });

it('refuses every admin route to every other kind of user', async () => {
  const { paths } = await read('/openapi.json');
  const routes = Object.keys(paths)
    .filter((path) => path.startsWith('/api/admin/'))
    .flatMap((path) =>
      Object.keys(paths[path]).map((method) => [method, path.slice(4).replace(/{\w+}/g, randomUUID())]),
    );
  const others = [
    clinician,
    await api.account(VERIFIED_DEALER),
    await api.account({ dealerStatus: 'pending' }),
  ];

  expect(routes.length).toBeGreaterThan(20);
  for (const [method, path] of routes) {
    const replies = await Promise.all([api.anonymous, ...others].map((caller) => caller[method](path)));
    expect(
      replies.map(({ statusCode }) => statusCode),
      `${method} ${path}`,
    ).toEqual([401, 403, 403, 403]);
  }
});

describe('products', () => {
  it('creates, replaces and deactivates, logging the fields but no price', async () => {
    const id = randomUUID();
    const chair = {
      name: 'Kererū chair',
      summary: 'Light',
      specs: { Wheels: '24 in', Frame: 'Steel' },
      seatWidthCm: 46,
      needsTags: ['self_propel'],
      imageUrls: [],
      docUrls: [],
      priceAud: 1234.5,
      active: true,
    };
    await accepted(putProduct({ ...chair, maxUserKg: 120, priceNzd: 1400 }, id));
    await accepted(putProduct({ ...chair, priceAud: 4321 }, id));
    expect(await read(`/admin/products/${id}`)).toMatchObject({
      ...chair,
      priceAud: 4321,
      maxUserKg: null,
      priceNzd: null,
    });
    expect(Object.keys((await read(`/products/${id}`, clinician)).specs)).toEqual(['Wheels', 'Frame']);

    await accepted(admin.patch(`/admin/products/${id}`, { active: false }));
    expect((await read('/products', clinician)).items).toEqual([]);
    expect(await read(`/products/${id}`, clinician)).toMatchObject({ name: 'Kererū chair', active: false });
    expect((await read('/admin/log?q=kereru')).items).toMatchObject([
      { admin: 'Alex Admin', action: 'Deactivated a product', subject: 'Kererū chair' },
      {
        action: 'Changed a product',
        subject: 'Kererū chair: Price (AUD), Price (NZD), Maximum user weight (kg)',
      },
      { action: 'Added a product' },
    ]);
  });

  it('refuses a SKU that another product has, in any case', async () => {
    const replies = await Promise.all([
      putProduct({ name: 'Twin', sku: 'ab-1' }),
      putProduct({ name: 'Twin', sku: 'AB-1' }),
    ]);
    expect(replies.map((reply) => reply.json().fields?.sku).sort()).toEqual([
      'Twin already has this SKU.',
      undefined,
    ]);
  });

  it('searches, filters, sorts and pages without losing a row', async () => {
    for (let row = 10; row < 40; row += 1) {
      await accepted(
        putProduct({
          name: `O’Neill Tūī ${row}`,
          priceAud: row === 10 ? null : 100 + (row % 2),
          active: row !== 39,
        }),
      );
    }
    const table = '/admin/products?q=tui+oneill';
    const first = await read(`${table}&sort=-priceAud`);
    const second = await read(`${table}&sort=-priceAud&after=${first.next}`);

    expect([first.total, first.items.length, second.next]).toEqual([30, 25, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(30);
    expect([first.items[0].priceAud, second.items.at(-1).priceAud]).toEqual([101, null]);
    expect(await namesAt(`${table}&show=inactive`)).toEqual(['O’Neill Tūī 39']);
    expect((await admin.get(`${table}&sort=constructor`)).statusCode).toBe(422);
  });
});

it('creates and replaces a dealer, and counts only its verified staff', async () => {
  const id = randomUUID();
  const dealer = {
    name: 'Top End Mobility',
    region: 'AU-NT',
    lat: -12.46,
    lng: 130.84,
    phone: '08 5550 0101',
    services: ['trials'],
    verified: true,
  };
  await accepted(admin.put(`/admin/dealers/${id}`, { ...dealer, suburb: 'Darwin' }));
  await accepted(admin.put(`/admin/dealers/${id}`, dealer));
  expect(await read(`/dealers/${id}`, clinician)).toMatchObject({ ...dealer, suburb: '' });
  expect(await read('/admin/overview')).toMatchObject({ dealers: 1, dealersWithoutStaff: 1 });

  await api.account({ ...VERIFIED_DEALER, name: 'On Staff', dealerId: id });
  await api.account({ dealerStatus: 'rejected', dealerId: id });
  expect((await read(`/admin/dealers/${id}`)).staff).toMatchObject([{ name: 'On Staff' }]);
  expect((await read('/admin/dealers?sort=-staff')).items).toMatchObject([{ id, staff: 1 }]);
  expect(await namesAt('/admin/dealers?show=unstaffed')).toEqual([]);
  expect(await read('/admin/overview')).toMatchObject({ dealers: 1, dealersWithoutStaff: 0 });
});

it('sends an announcement once, to as many people as it said', async () => {
  const physio = { region: 'NZ-OTA', profession: 'physio' };
  const { user } = await api.account(physio);
  for (const other of [
    { notifyTopics: ['trial'] },
    { deletionRequestedAt: new Date() },
    { profession: 'ot' },
    { region: 'NZ-CAN' },
    VERIFIED_DEALER,
  ]) {
    await api.account({ ...physio, ...other });
  }
  const audience = { group: 'clinicians', country: 'NZ', regions: ['NZ-OTA'], professions: ['physio'] };
  const announcement = { title: 'Dunedin clinic', body: 'Seats < 40 cm & more', audience };
  const path = `/admin/announcements/${randomUUID()}`;

  expect((await admin.post('/admin/announcements/reach', audience)).json()).toEqual({
    recipients: 1,
    optedOut: 1,
  });
  const replies = await Promise.all([1, 2, 3].map(() => admin.put(path, announcement)));

  expect(replies.map((reply) => reply.json().recipients)).toEqual([1, 1, 1]);
  expect(await api.sql('SELECT user_id, body FROM notifications')).toEqual([
    { user_id: user.id, body: announcement.body },
  ]);
  expect([(await read('/admin/announcements')).total, (await read('/admin/log?q=dunedin')).total]).toEqual([
    1, 1,
  ]);
  expect((await admin.put(path, { ...announcement, body: 'Changed' })).json().code).toBe('already_sent');
});

it('erases only an account that asked, and keeps no name in the log', async () => {
  const { user } = await api.account({ name: 'Lee Ving', deletionRequestedAt: new Date() });
  const { deletions } = await read('/admin/waiting');
  expect(await namesAt('/admin/deletions?q=ving')).toEqual(['Lee Ving']);

  expect((await admin.post(`/admin/deletions/${clinician.user.id}/erase`)).statusCode).toBe(404);
  expect((await admin.post(`/admin/deletions/${user.id}/erase`)).statusCode).toBe(204);

  expect(await api.sql('SELECT id FROM users WHERE id = ANY($1)', [[user.id, clinician.user.id]])).toEqual([
    { id: clinician.user.id },
  ]);
  expect((await read('/admin/waiting')).deletions).toBe(deletions - 1);
  expect((await read('/admin/log')).items[0]).toMatchObject({
    action: 'Erased an account',
    subject: 'At its owner’s request',
  });
});
