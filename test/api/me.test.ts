import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi, VERIFIED_DEALER } from '../support/api';

const api = await startApi();
const profile = { name: 'Sam Sample', profession: 'physio', region: 'AU-WA' };
const raised = { role: 'admin', dealerStatus: 'verified', dealerId: randomUUID() };

test.each(['put', 'patch'])('%s /me cannot set role, dealer status or dealer link', async (method) => {
  const reply = await (await api.account())[method]('/me', { ...profile, ...raised });
  expect(reply.json()).toMatchObject({ role: 'clinician', dealerStatus: 'none', dealerId: null });
});

test.each([
  ['AU-WA', '34 999 000 001', '34999000001'],
  ['NZ-WGN', '9429999000012', '9429999000012'],
])('a valid business number in %s makes a pending application', async (region, typed, stored) => {
  const reply = await (await api.account()).put('/me', { ...profile, region, businessNumber: typed });
  expect(reply.json()).toMatchObject({ role: 'clinician', dealerStatus: 'pending', businessNumber: stored });
});

test.each([
  ['AU-WA', '34 999 000 009'],
  ['AU-WA', '9429999000012'],
  ['NZ-WGN', '9429999000013'],
])('in %s the business number %s is refused', async (region, businessNumber) => {
  const reply = await (await api.account()).put('/me', { ...profile, region, businessNumber });
  expect(reply.statusCode).toBe(422);
  expect(reply.json().fields).toHaveProperty('businessNumber');
});

test('a verified dealer can edit their profile but not carry verification to another business or country', async () => {
  const { put } = await api.account(VERIFIED_DEALER);
  expect((await put('/me', profile)).json()).toMatchObject({ name: 'Sam Sample', dealerStatus: 'verified' });
  expect((await put('/me', { ...profile, businessNumber: '15999000002' })).statusCode).toBe(422);
  expect((await put('/me', { ...profile, region: 'NZ-AUK' })).statusCode).toBe(422);
});
