import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { notify } from '@server/features/notifications/notifications.send';
import { users } from '@server/features/me/me.tables';
import { accepted } from '../../dev/caller';
import { startApi } from '../support/api';

const push = { send: vi.fn(async () => {}) };
const api = await startApi({ push });

const send = ({ user }, fields = {}) =>
  notify(api.services.db, eq(users.id, user.id), {
    key: randomUUID(),
    topic: 'update',
    title: 'News',
    body: 'Something is new.',
    sentAt: api.services.now(),
    ...fields,
  });
const inbox = (who, query = '') => accepted(who.get(`/notifications${query}`));
const unread = (who) => accepted(who.get('/notifications/unread'));

it('lists the newest first and counts down as they are read', async () => {
  const me = await api.account();
  await send(me, { title: 'Older', sentAt: new Date('2026-01-01') });
  await send(me, { title: 'Newer', link: '/cpd' });
  const { count, newest } = await unread(me);
  expect([count, newest.title, newest.link]).toEqual([2, 'Newer', '/cpd']);

  const read = await accepted(me.post(`/notifications/${newest.id}/read`));
  api.advanceClock(1000);
  expect((await accepted(me.post(`/notifications/${newest.id}/read`))).readAt).toBe(read.readAt);
  expect((await inbox(me)).items).toMatchObject([
    { title: 'Newer', readAt: expect.any(String) },
    { title: 'Older', readAt: null },
  ]);
  expect((await inbox(me, '?unread=true')).items).toMatchObject([{ title: 'Older' }]);
});

it('marks all read without swallowing one that has only just arrived', async () => {
  const me = await api.account();
  const upTo = new Date('2026-01-01');
  await send(me, { sentAt: upTo });
  await send(me, { title: 'Unseen' });
  expect(await accepted(me.post('/notifications/read', { upTo }))).toMatchObject({
    count: 1,
    newest: { title: 'Unseen' },
  });
  expect(await accepted(me.post('/notifications/read'))).toEqual({ count: 0, newest: null });
});

it('keeps each inbox to its owner', async () => {
  const [me, other] = [await api.account(), await api.account({ role: 'admin' })];
  await send(me);
  expect((await other.post(`/notifications/${(await unread(me)).newest.id}/read`)).statusCode).toBe(404);
  await accepted(other.post('/notifications/read'));
  expect((await inbox(other)).items).toEqual([]);
  expect((await unread(me)).count).toBe(1);
});

it('pages through notices sent at one instant without losing or repeating any', async () => {
  const me = await api.account();
  const sentAt = api.services.now();
  await Promise.all(Array.from({ length: 60 }, () => send(me, { sentAt })));
  const first = await inbox(me);
  const second = await inbox(me, `?after=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([50, 10, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
});

it('sends an event once, and nothing of a topic that is switched off', async () => {
  const me = await api.account();
  await accepted(me.patch('/me', { notifyTopics: ['trial'] }));
  for (const topic of ['webinar', 'update', 'trial', 'trial']) await send(me, { topic, key: topic });
  expect((await inbox(me)).items).toMatchObject([{ topic: 'trial' }]);
});

it('pushes once to the devices that are still signed in to the account', async () => {
  const phone = await api.account();
  const [tablet, handedOn] = [await api.signIn(phone.user), await api.signIn(phone.user)];
  for (const [token, device] of Object.entries({ phone, tablet, handedOn }))
    await accepted(device.put('/me/push-token', { token }));
  await accepted(tablet.post('/auth/signout', { refreshToken: tablet.refreshToken }));
  await accepted((await api.account()).put('/me/push-token', { token: 'handedOn' }));

  await send(phone, { key: 'launch' });
  await api.runQueuedJobs();
  await send(await api.account(), { key: 'launch' });
  await api.runQueuedJobs();
  expect(push.send.mock.calls).toEqual([
    [['phone'], { topic: 'update', title: 'News', body: 'Something is new.', link: null }],
  ]);
});
