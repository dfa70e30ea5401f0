import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { products } from '@server/features/catalogue/catalogue.tables';
import { catalogue } from '../../dev/samples/catalogue';
import { startApi, VERIFIED_DEALER } from '../support/api';
import { pdfText } from '../support/pdf';
import { aProduct } from '../support/products';

const api = await startApi();
const clinician = await api.account();
const dealer = await api.account(VERIFIED_DEALER);

const stock = (...fields) => api.services.db.insert(products).values(fields.map(aProduct)).returning();

beforeEach(() => api.sql('DELETE FROM products'));

test('a clinician gets no price fields, and a verified dealer gets both to the cent', async () => {
  const [{ id }] = await stock({ priceAud: 1249.95 });
  const read = async (caller) => [
    (await caller.get('/products')).json().items[0],
    (await caller.get(`/products/${id}`)).json(),
  ];
  for (const product of await read(clinician)) {
    expect(product.id).toBe(id);
    expect(Object.keys(product).join()).not.toMatch(/price/i);
  }
  for (const product of await read(dealer))
    expect(product).toMatchObject({ priceAud: 1249.95, priceNzd: null });
});

test('a reply with prices may not be kept by any HTTP cache', async () => {
  const [{ id }] = await stock({ priceAud: 10 });
  for (const path of ['/products', `/products/${id}`, '/products/price-list.csv']) {
    expect((await dealer.get(path)).headers['cache-control']).toBe('private, no-store');
  }
});

test('nothing that a clinician can ask for changes when the prices do', async () => {
  await stock({ priceAud: 10 }, { priceAud: 500 }, { priceAud: 990 });
  const queries = [
    '',
    '?sort=priceAud',
    '?sort=-price',
    '?maxPrice=100',
    '?priceAud=10',
    '?q=990',
    '?after=10',
  ];
  const replies = () =>
    Promise.all(queries.map(async (query) => (await clinician.get(`/products${query}`)).body));
  const before = await replies();
  await api.sql(`UPDATE products SET price_aud = 1000 - price_aud, updated_at = now() + interval '1 day'`);
  expect(await replies()).toEqual(before);
});

test('specifications keep the order in which they were entered', async () => {
  const specs = { Warranty: '2 years', 'Rear wheels': '24"', Frame: '<b>Steel</b>', '3 sizes': 'Yes' };
  const [{ id }] = await stock({ specs });
  expect(Object.entries((await clinician.get(`/products/${id}`)).json().specs)).toEqual(
    Object.entries(specs),
  );
});

test('a deactivated product leaves the list and stays readable by id', async () => {
  const [{ id }] = await stock({ active: false });
  expect((await clinician.get('/products')).json()).toEqual({ items: [], next: null });
  expect((await clinician.get(`/products/${id}`)).json()).toMatchObject({ id, active: false });
  expect((await clinician.get(`/products/${randomUUID()}`)).statusCode).toBe(404);
});

test('pages hold every product once', async () => {
  const stocked = await stock(...Array(260).fill({}));
  const first = (await clinician.get('/products')).json();
  const second = (await clinician.get(`/products?after=${first.next}`)).json();
  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(stocked.map(({ id }) => id).sort());
});

test('the price list is in the dealer’s currency, and keeps formulas as text', async () => {
  await stock(
    { sku: '00123', name: 'Tōtara chair, 18" seat', priceAud: 1250, priceNzd: 1399.9 },
    { sku: '+64', name: '=SUM(A1:A9)', priceAud: 19.99 },
    { name: 'Withdrawn', priceNzd: 5, active: false },
  );
  const inAuckland = await api.account({ ...VERIFIED_DEALER, region: 'NZ-AUK' });
  const reply = await inAuckland.get('/products/price-list.csv');
  expect([...reply.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(reply.rawPayload, { bom: true })).toEqual([
    ['SKU', 'Product', 'Category', 'Price (NZD ex GST)'],
    ["'+64", "'=SUM(A1:A9)", 'Mobility', 'Price on application'],
    ['00123', 'Tōtara chair, 18" seat', 'Mobility', '1399.90'],
  ]);
  expect((await dealer.get('/products/price-list.csv')).body).toMatch(/AUD ex GST.*19\.99.*1250\.00/s);
  expect((await clinician.get('/products/price-list.csv')).statusCode).toBe(403);
});

test('each sample product has its own picture and full specifications, and its PDF can be read', async () => {
  await catalogue.add({ services: api.services });
  const { items } = (await clinician.get('/products')).json();
  const file = async (url) => (await api.anonymous.get(url.replace('/api', ''))).rawPayload;
  const pictures = await Promise.all(items.map(({ imageUrls }) => file(imageUrls[0])));

  expect(items.length).toBeGreaterThanOrEqual(32);
  expect(new Set(items.map(({ category }) => category)).size).toBe(4);
  expect(items.filter(({ specs }) => Object.keys(specs).length < 8)).toEqual([]);
  expect(new Set(pictures.map((picture) => picture.toString('base64'))).size).toBe(items.length);
  expect(await sharp(pictures[0]).metadata()).toMatchObject({ format: 'webp' });
  const { docUrls, name } = items.find(({ sku }) => sku === 'SEA-206');
  expect(await pdfText(await file(docUrls[0]))).toMatch(new RegExp(`${name}.*Maximum user weight 180 kg`));
});
