import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { products } from '@server/features/catalogue/catalogue.tables';
import { dealers } from '@server/features/dealers/dealers.tables';
import { startApi } from '../support/api';
import { aProduct } from '../support/products';

const api = await startApi();
const { db } = api.services;
const admin = await api.account({ role: 'admin' });
const [product] = await db
  .insert(products)
  .values(aProduct({ priceAud: 1185 }))
  .returning();
const [dealer] = await db
  .insert(dealers)
  .values({ name: 'Harbour Mobility', region: 'AU-NSW', lat: -33.8, lng: 151.2 })
  .returning();

const APPROVAL = { status: 'verified', dealerId: dealer.id };
const REJECTION = { status: 'rejected', reason: 'The ABN belongs to <another> business.' };

const applicant = (fields = {}) =>
  api.account({
    dealerStatus: 'pending',
    businessNumber: '34999000001',
    dealerAppliedAt: new Date(),
    ...fields,
  });
const decide = ({ user }, decision) => admin.put(`/admin/dealer-requests/${user.id}`, decision);
const priceFor = async (caller) => (await caller.get(`/products/${product.id}`)).json().priceAud;
const profileOf = async (caller) => (await caller.get('/me')).json();

async function tracesOf({ user }) {
  await api.runQueuedJobs();
  const texts = async (query) => (await api.sql(query, [user.id])).map(({ text }) => text);
  return {
    mails: api.mails.filter(({ to }) => to === user.email).map(({ text }) => text),
    notices: await texts('SELECT title AS text FROM notifications WHERE user_id = $1 ORDER BY sent_at'),
    log: await texts('SELECT action AS text FROM audit_log WHERE subject_user_id = $1 ORDER BY id'),
  };
}

test('the queue lists those who are waiting, longest first, and nothing else about them', async () => {
  await applicant({ name: 'Queue Second' });
  const first = await applicant({ name: 'Queue First', dealerAppliedAt: new Date('2026-01-05T00:00:00Z') });
  await applicant({ name: 'Queue Leaving', deletionRequestedAt: new Date() });
  await applicant({ name: 'Queue Refused', dealerStatus: 'rejected' });
  const { items } = (await admin.get('/admin/dealer-requests?q=queue')).json();
  expect(items.map(({ name }) => name)).toEqual(['Queue First', 'Queue Second']);
  expect(items[0]).toEqual({
    id: first.user.id,
    name: 'Queue First',
    email: first.user.email,
    region: 'AU-NSW',
    businessNumber: '34999000001',
    status: 'pending',
    appliedAt: '2026-01-05T00:00:00.000Z',
    dealerId: null,
    dealerName: null,
    reason: null,
  });
  expect((await admin.get('/admin/dealer-requests?q=queue&show=rejected')).json().total).toBe(1);
});

test('verification and revocation hold from the next request, on the same token', async () => {
  const person = await applicant();
  expect(await priceFor(person)).toBeUndefined();

  expect((await decide(person, APPROVAL)).json()).toMatchObject({
    status: 'verified',
    dealerName: dealer.name,
  });
  expect(await priceFor(person)).toBe(1185);
  expect(await profileOf(person)).toMatchObject({ role: 'dealer', dealerId: dealer.id });
  expect((await person.get(`/dealers/${dealer.id}`)).json().takesRequests).toBe(true);

  await decide(person, REJECTION);
  expect(await priceFor(person)).toBeUndefined();
  expect((await person.get('/products/price-list.csv')).statusCode).toBe(403);
  expect(await profileOf(person)).toMatchObject({
    role: 'clinician',
    dealerStatus: 'rejected',
    dealerId: null,
  });
  expect(await tracesOf(person)).toEqual({
    mails: [
      expect.stringContaining('https://plumbline.test/catalogue'),
      expect.stringContaining(REJECTION.reason),
    ],
    notices: ['Your dealer account is verified', 'Your dealer access has ended'],
    log: ['Verified a dealer', 'Revoked a dealer'],
  });
});

test('a rejection needs a reason, which the applicant is told', async () => {
  const person = await applicant();
  expect((await decide(person, { status: 'rejected', reason: ' ' })).json().fields).toHaveProperty('reason');
  await decide(person, REJECTION);
  expect((await profileOf(person)).dealerReason).toBe(REJECTION.reason);
  expect((await tracesOf(person)).mails).toEqual([
    expect.stringMatching(/not approved.*<another> business/s),
  ]);
});

test('a decision sent three times at once is made, mailed and logged once', async () => {
  const person = await applicant();
  const replies = await Promise.all([1, 2, 3].map(() => decide(person, APPROVAL)));
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  expect(Object.values(await tracesOf(person)).map(({ length }) => length)).toEqual([1, 1, 1]);
});

test('neither verifying nor revoking demotes an admin', async () => {
  const person = await applicant({ role: 'admin' });
  for (const decision of [APPROVAL, REJECTION]) {
    await decide(person, decision);
    expect(await profileOf(person)).toMatchObject({ role: 'admin', dealerStatus: decision.status });
    expect(await priceFor(person)).toBeUndefined();
  }
});

test('a link that is left out stays, and null removes it', async () => {
  const person = await applicant();
  await decide(person, APPROVAL);
  expect((await decide(person, { status: 'verified' })).json().dealerId).toBe(dealer.id);
  expect((await decide(person, { status: 'verified', dealerId: null })).json().dealerId).toBeNull();
  expect(await priceFor(person)).toBe(1185);
});

test('an approval is refused for an unknown dealer, a changed number or someone who never applied', async () => {
  const person = await applicant();
  expect((await decide(person, { ...APPROVAL, dealerId: randomUUID() })).json().fields).toHaveProperty(
    'dealerId',
  );
  expect((await decide(person, { ...APPROVAL, businessNumber: '15999000002' })).statusCode).toBe(409);
  expect((await decide(await api.account(), APPROVAL)).statusCode).toBe(404);
  expect((await profileOf(person)).dealerStatus).toBe('pending');
  expect(await tracesOf(person)).toEqual({ mails: [], notices: [], log: [] });
});
