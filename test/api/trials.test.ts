import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { products } from '@server/features/catalogue/catalogue.tables';
import { accepted } from '../../dev/caller';
import { startApi, VERIFIED_DEALER } from '../support/api';
import { clientBody } from '../support/bodies';
import { addDealer } from '../support/dealers';

const api = await startApi();
const MESSAGE = 'Sacral redness <2 h after sitting & a narrow hallway';
const [product] = await api.services.db
  .insert(products)
  .values({ category: 'mobility', name: 'Folding chair', priceAud: 1234.56 })
  .returning();

async function parties() {
  const dealer = await addDealer(api.services);
  const staff = await api.account({ ...VERIFIED_DEALER, dealerId: dealer.id });
  const clinician = await api.account();
  const clientId = randomUUID();
  await accepted(
    clinician.put(`/clients/${clientId}`, { ...clientBody(), updatedAt: new Date().toISOString() }),
  );
  const url = `/trial-requests/${randomUUID()}`;
  const body = {
    dealerId: dealer.id,
    productId: product.id,
    clientId,
    message: MESSAGE,
    measures: { weightKg: 82.5 },
  };
  return {
    dealer,
    staff,
    clinician,
    clientId,
    url,
    body,
    send: (fields = {}) => clinician.put(url, { ...body, ...fields }),
  };
}

async function sent() {
  const all = await parties();
  return { ...all, trial: await accepted(all.send()) };
}

const listOf = async (caller, query = '') => (await accepted(caller.get(`/trial-requests?${query}`))).items;

async function toldTo({ user }) {
  await api.runQueuedJobs();
  return {
    notices: await api.sql(
      'SELECT title, body, link FROM notifications WHERE user_id = $1 ORDER BY sent_at',
      [user.id],
    ),
    mails: api.mails.filter(({ to }) => to === user.email),
  };
}

describe('sending', () => {
  test('the 61st request in an hour gets 429', async () => {
    const { clinician, body } = await parties();
    const sendNewRequest = () => clinician.put(`/trial-requests/${randomUUID()}`, body);
    for (let count = 0; count < 60; count++) await accepted(sendNewRequest());
    expect((await sendNewRequest()).statusCode).toBe(429);
  });

  test('a dealer and a message are enough, and the caller cannot set the status', async () => {
    const { clinician, dealer, staff, url } = await parties();
    const asked = { dealerId: dealer.id, message: MESSAGE, clientRef: 'C-17' };
    const reply = await clinician.put(url, { ...asked, status: 'closed', userId: staff.user.id });
    expect(reply.json()).toMatchObject({ ...asked, status: 'sent', userId: clinician.user.id });
    expect(await listOf(staff)).toMatchObject([asked]);
  });

  test('three taps and a late retry make one request, and one notice and mail for each member of staff', async () => {
    const { send, dealer, staff, clinician, url } = await parties();
    const colleague = await api.account({ ...VERIFIED_DEALER, dealerId: dealer.id });
    const replies = await Promise.all([send(), send(), send()]);
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    await accepted(staff.patch(url, { status: 'acknowledged' }));
    expect((await send()).json().status).toBe('acknowledged');
    expect(await listOf(clinician)).toHaveLength(1);
    for (const member of [staff, colleague]) {
      expect(await toldTo(member)).toMatchObject({
        notices: [{ title: 'New trial request' }],
        mails: [{ subject: 'New trial request' }],
      });
    }
  });

  test('a changed request is not passed off as the one that already arrived', async () => {
    const { send, staff } = await sent();
    expect((await send({ message: 'Something else' })).json().code).toBe('already_sent');
    expect(await listOf(staff)).toMatchObject([{ message: MESSAGE }]);
  });

  test.each([
    ['message', { message: ' ' }],
    ['message', { message: 'x'.repeat(2001) }],
    ['clientRef', { clientRef: 'Hemi Sample' }],
    ['clientId', { clientId: null }],
    ['clientId', { clientId: randomUUID() }],
    ['productId', { productId: randomUUID() }],
    ['dealerId', { dealerId: randomUUID() }],
    ['callbackPhone', { callbackPhone: 'ring me' }],
    ['preferredFrom', { preferredFrom: '2020-01-01' }],
    ['preferredTo', { preferredFrom: '2099-02-01', preferredTo: '2099-01-01' }],
  ])('a bad %s is refused by name (case %#)', async (field, fields) => {
    const { send, clinician } = await parties();
    expect(Object.keys((await send(fields)).json().fields)).toEqual([field]);
    expect(await listOf(clinician)).toEqual([]);
  });

  test('a dealer without verified staff gives its phone number instead', async () => {
    const { id } = await addDealer(api.services, { phone: '02 5550 0199' });
    const reply = await (await parties()).send({ dealerId: id });
    expect(reply.json().fields.dealerId).toContain('02 5550 0199');
  });

  test('another clinician’s client cannot be cited', async () => {
    const [mine, theirs] = [await parties(), await parties()];
    expect((await mine.send({ clientId: theirs.clientId })).json().fields).toHaveProperty('clientId');
  });
});

describe('who sees what', () => {
  test('the dealer gets a code and the ticked measures, and only the requester gets the link to the client', async () => {
    const { clinician, staff, clientId, url, trial } = await sent();
    const seen = await staff.get(url);
    expect(seen.json().measures).toEqual({ weightKg: 82.5 });
    expect(seen.json().clientRef).toMatch(/^[\dA-F]{4}-[\dA-F]{4}$/);
    const replies = [
      seen,
      await staff.get('/trial-requests'),
      await staff.patch(url, { status: 'acknowledged' }),
    ];
    for (const { body } of replies)
      expect(body).not.toMatch(new RegExp(`${clientId}|Hemi|1948-03|price|1234\\.56`));
    expect(await listOf(staff, `clientId=${clientId}`)).toEqual([]);
    expect(await listOf(clinician, `clientId=${clientId}`)).toMatchObject([{ id: trial.id, clientId }]);
  });

  test('another dealer, a clinician, a pending colleague and an admin get nothing of it', async () => {
    const { dealer, url, clinician } = await sent();
    const outsiders = [
      (await parties()).staff,
      await api.account(),
      await api.account({ dealerStatus: 'pending', dealerId: dealer.id }),
      await api.account({ role: 'admin', dealerStatus: 'verified', dealerId: dealer.id }),
    ];
    for (const outsider of outsiders) {
      expect([...(await listOf(outsider)), ...(await listOf(outsider, 'box=inbox'))]).toEqual([]);
      expect((await outsider.get(url)).statusCode).toBe(404);
      expect((await outsider.put(url, { dealerId: dealer.id, message: 'Mine now' })).statusCode).toBe(404);
      expect((await outsider.post(`${url}/withdrawal`)).statusCode).toBe(404);
      expect((await outsider.patch(url, { status: 'acknowledged' })).statusCode).toBe(
        outsider === outsiders[0] ? 404 : 403,
      );
    }
    expect((await clinician.get(url)).json()).toMatchObject({ status: 'sent', message: MESSAGE });
  });

  test('a revoked dealer loses the inbox at once and is told of nothing more', async () => {
    const { dealer, staff, clinician, url, body } = await sent();
    await api.account({ ...VERIFIED_DEALER, dealerId: dealer.id });
    await api.sql(`UPDATE users SET dealer_status = 'rejected' WHERE id = $1`, [staff.user.id]);
    await accepted(clinician.put(`/trial-requests/${randomUUID()}`, body));
    expect(await listOf(staff)).toEqual([]);
    expect((await staff.get(url)).statusCode).toBe(404);
    expect((await staff.patch(url, { status: 'acknowledged' })).statusCode).toBe(403);
    expect((await toldTo(staff)).mails).toHaveLength(1);
  });

  test('staff of a business that is no longer verified lose the inbox', async () => {
    const { dealer, staff } = await sent();
    await api.sql('UPDATE dealers SET verified = false WHERE id = $1', [dealer.id]);
    expect(await listOf(staff)).toEqual([]);
  });

  test('mails, notices and logs hold nothing that was written or measured', async () => {
    const { staff, clinician, url, trial } = await sent();
    await accepted(staff.patch(url, { status: 'acknowledged', reply: 'Bringing the bariatric frame' }));
    const told = [await toldTo(staff), await toldTo(clinician)];
    for (const { mails } of told)
      expect(mails[0].text).toContain(`https://plumbline.test/trials/${trial.id}`);
    expect(JSON.stringify([told, api.logs])).not.toMatch(
      /Sacral|bariatric|Hemi|82\.5|Folding chair|Test Clinician/,
    );
  });

  test('deleting the client takes their details out of the request, and a retry cannot put them back', async () => {
    const { clinician, staff, clientId, url, send } = await sent();
    await accepted(staff.patch(url, { status: 'acknowledged', reply: 'Fine for 82.5 kg' }));
    await accepted(clinician.delete(`/clients/${clientId}`));
    await send();
    const { measures, ...rest } = (await staff.get(url)).json();
    expect(measures).toEqual({});
    expect(rest).toMatchObject({
      clientRef: null,
      message: '',
      reply: '',
      detailsRemoved: true,
      productName: 'Folding chair',
    });
    expect(await listOf(clinician, `clientId=${clientId}`)).toEqual([]);
  });
});

describe('answering', () => {
  test('a request goes from sent to acknowledged to closed, and the clinician hears of each step once', async () => {
    const { staff, clinician, url } = await sent();
    const booking = { status: 'acknowledged', reply: 'Tuesday at 10', trialDate: '2099-03-03' };
    const closing = { status: 'closed', outcome: 'suitable' };
    expect((await staff.patch(url, { status: 'closed' })).json().fields).toHaveProperty('outcome');
    for (const step of [booking, booking, closing, closing]) await accepted(staff.patch(url, step));

    expect((await clinician.get(url)).json()).toMatchObject({ ...booking, ...closing });
    expect((await toldTo(clinician)).notices.map(({ title }) => title)).toEqual([
      'Your trial request was acknowledged',
      'Your trial request was closed',
    ]);
    expect((await staff.patch(url, booking)).statusCode).toBe(409);
    expect((await clinician.post(`${url}/withdrawal`)).statusCode).toBe(409);
    expect(await listOf(clinician, 'show=open')).toEqual([]);
    expect(await listOf(clinician, 'show=closed')).toHaveLength(1);
  });

  test('only the requester can withdraw, and the dealer is told', async () => {
    const { staff, clinician, url } = await sent();
    expect((await staff.post(`${url}/withdrawal`)).statusCode).toBe(404);
    expect((await clinician.post(`${url}/withdrawal`)).json()).toMatchObject({
      status: 'closed',
      outcome: 'withdrawn',
    });
    expect((await toldTo(staff)).notices.at(-1).title).toBe('A trial request was withdrawn');
  });

  test('a long inbox pages without a gap, even when requests share an instant', async () => {
    const { staff, trial } = await sent();
    await api.sql(
      `INSERT INTO trial_requests SELECT (jsonb_populate_record(t, jsonb_build_object('id', gen_random_uuid()))).*
       FROM trial_requests t, generate_series(1, 59) WHERE id = $1`,
      [trial.id],
    );
    const first = (await staff.get('/trial-requests')).json();
    const ids = [...first.items, ...(await listOf(staff, `after=${first.next}`))].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([60, 60]);
    expect((await staff.get('/trial-requests?after=yesterday')).statusCode).toBe(422);
  });
});
