import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { users } from '@server/features/me/me.tables';
import { LOGINS } from '../../dev/logins';
import { addSamples } from '../../dev/samples';
import { startApi } from '../support/api';

const PRICE_PATTERN = /"price(Aud|Nzd)":(\d|null)|73,?197\.31|86,?428\.64/;

// The renderer returns its HTML, so PDF responses can be searched as text.
const api = await startApi({ pdf: { render: async (html) => Buffer.from(html), close() {} } });
await addSamples(api.app, api.services);
await api.sql('UPDATE products SET price_aud = 73197.31, price_nzd = 86428.64');

const { paths } = (await api.anonymous.get('/openapi.json')).json();
const sampleUsers = await api.services.db.select().from(users);
const findSampleUser = (login) => sampleUsers.find(({ email }) => email === LOGINS[login].email);

// One existing id of each resource type. Every id is tried in every path parameter.
const resourceIds = (
  await api.sql(`
    (SELECT DISTINCT ON (collection, doc->>'status') id FROM records
     ORDER BY collection, doc->>'status', json_array_length(doc->'productIds') DESC)
    UNION ALL (SELECT DISTINCT ON (status) id FROM trial_requests WHERE product_id IS NOT NULL)
    UNION ALL (SELECT id FROM products LIMIT 1)
    UNION ALL (SELECT id FROM dealers LIMIT 1)
    UNION ALL (SELECT id FROM courses LIMIT 1)
    UNION ALL (SELECT id FROM webinars LIMIT 1)`)
).map(({ id }) => id);

function listUrls(method, path) {
  // Writes get an unknown id, so that one user's requests do not delete the next user's fixtures.
  const ids = method === 'get' ? resourceIds : [randomUUID()];
  return new Set(ids.map((id) => path.replace('/api', '').replace(/{\w+}/g, id)));
}

/** Calls every operation in the OpenAPI document and returns those whose response contains a price. */
async function findOperationsWithPrices(caller) {
  const operations = new Set();
  for (const [path, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods).filter((name) => name !== 'head')) {
      for (const url of listUrls(method, path)) {
        const response = await caller[method](url, method === 'get' ? undefined : {});
        expect(response.statusCode, `${method} ${url}`).toBeLessThan(500);
        if (PRICE_PATTERN.test(response.body)) operations.add(`${method} ${path}`);
      }
    }
  }
  return [...operations].sort();
}

test('an anonymous caller gets no price from any route', async () => {
  expect(await findOperationsWithPrices(api.anonymous)).toEqual([]);
});

test.each(['clinician', 'pendingDealer'])('the %s login gets no price from any route', async (login) => {
  const caller = await api.signIn(findSampleUser(login));
  expect(await findOperationsWithPrices(caller)).toEqual([]);
  expect((await caller.get('/products')).statusCode).toBe(200);
});

test.each([
  { role: 'dealer', dealerStatus: 'rejected' },
  { role: 'clinician', dealerStatus: 'verified' },
])('role $role with status $dealerStatus gets no price from any route', async (fields) => {
  expect(await findOperationsWithPrices(await api.account(fields))).toEqual([]);
});

test('a verified dealer gets prices only from the catalogue routes', async () => {
  expect(await findOperationsWithPrices(await api.signIn(findSampleUser('dealer')))).toEqual([
    'get /api/products',
    'get /api/products/price-list.csv',
    'get /api/products/{id}',
  ]);
});

test('an admin gets prices only from the admin product routes', async () => {
  const operations = await findOperationsWithPrices(await api.signIn(findSampleUser('admin')));
  expect(operations).toContain('get /api/admin/products/{id}');
  expect(operations.filter((operation) => !operation.includes('/api/admin/products'))).toEqual([]);
});
