import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { callerWith } from '../../dev/caller';
import { PASSWORD, startApi } from '../support/api';

const api = await startApi();
const { post } = api.anonymous;
const MINUTE = 60_000;
const newAddress = () => `${randomUUID()}@plumbline.test`;
const bearer = (token) => callerWith(api.app, { authorization: `Bearer ${token}` });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function codeFrom(route, body) {
  expect((await post(route, body)).statusCode).toBe(202);
  await api.runQueuedJobs();
  const mail = api.mails.findLast(({ to }) => to === body.email.trim().toLowerCase());
  return mail?.text.match(/\d{6}/)?.[0];
}

describe('sign-up', () => {
  test('an account exists only once its mailed code is entered', async () => {
    const email = newAddress();
    const code = await codeFrom('/auth/signup', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect((await post('/auth/signin', { email, password: PASSWORD })).statusCode).toBe(401);

    const grant = (
      await post('/auth/verify', { email, code: `${code.slice(0, 3)} ${code.slice(3)}` })
    ).json();
    expect(grant.user).toMatchObject({ email, role: 'clinician', dealerStatus: 'none', profession: null });
    expect(grant.user).not.toHaveProperty('passwordHash');
    expect((await post('/auth/signin', { email, password: PASSWORD })).statusCode).toBe(200);
  });

  test('a stranger’s sign-up for the same address never sets the password', async () => {
    const email = newAddress();
    const ownCode = await codeFrom('/auth/signup', { email, password: PASSWORD });
    await codeFrom('/auth/signup', { email, password: 'the stranger’s choice' });
    await post('/auth/verify', { email, code: ownCode });
    expect(await codeFrom('/auth/signup', { email, password: 'the stranger’s choice' })).toBeUndefined();

    expect((await post('/auth/signin', { email, password: 'the stranger’s choice' })).statusCode).toBe(401);
    expect((await post('/auth/signin', { email, password: PASSWORD })).statusCode).toBe(200);
  });

  test('bad input is refused by field', async () => {
    const reply = await post('/auth/signup', { email: 'nobody', password: 'short' });
    expect(reply.statusCode).toBe(422);
    expect(Object.keys(reply.json().fields).sort()).toEqual(['email', 'password']);
  });
});

describe('codes', () => {
  test('are stored hashed and work once, even when raced', async () => {
    const { email } = (await api.account()).user;
    const code = await codeFrom('/auth/code', { email });
    expect(JSON.stringify(await api.sql('SELECT hash, email_hash FROM codes'))).not.toMatch(
      new RegExp(`${code}|@`),
    );
    const replies = await Promise.all([1, 2, 3].map(() => post('/auth/verify', { email, code })));
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 401, 401]);
  });

  test('expire after 15 minutes', async () => {
    const { email } = (await api.account()).user;
    const code = await codeFrom('/auth/code', { email });
    api.advanceClock(16 * MINUTE);
    expect((await post('/auth/verify', { email, code })).statusCode).toBe(401);
  });

  test('die after five wrong tries', async () => {
    const { email } = (await api.account()).user;
    const code = await codeFrom('/auth/code', { email });
    for (let tries = 0; tries < 5; tries++) await post('/auth/verify', { email, code: otherThan(code) });
    expect((await post('/auth/verify', { email, code })).statusCode).toBe(401);
  });

  test('a reset needs a reset code, changes the password and signs out other devices', async () => {
    const account = await api.account();
    const { email } = account.user;
    const password = 'a brand new phrase';
    expect(
      (await post('/auth/reset', { email, password, code: await codeFrom('/auth/code', { email }) }))
        .statusCode,
    ).toBe(401);
    expect(
      (await post('/auth/reset', { email, password, code: await codeFrom('/auth/forgot', { email }) }))
        .statusCode,
    ).toBe(200);

    expect((await account.get('/me')).statusCode).toBe(401);
    expect((await post('/auth/signin', { email, password: PASSWORD })).statusCode).toBe(401);
    expect((await post('/auth/signin', { email, password })).statusCode).toBe(200);
  });
});

test.each(['signup', 'signin', 'code', 'forgot', 'verify', 'reset'])(
  '/auth/%s answers alike for a known and an unknown address',
  async (route) => {
    const ask = async (email) => {
      const { statusCode, body } = await post(`/auth/${route}`, {
        email,
        password: 'not the password',
        code: '123456',
      });
      return { statusCode, body };
    };
    expect(await ask((await api.account()).user.email)).toEqual(await ask(newAddress()));
  },
);

test('the eleventh failed sign-in waits, while a colleague at the same address gets in', async () => {
  const [{ user }, colleague] = [await api.account(), await api.account()];
  const guesses = await Promise.all(
    Array.from({ length: 11 }, () => post('/auth/signin', { email: user.email, password: 'a guess' })),
  );
  expect(guesses.filter((reply) => reply.statusCode === 429)).toHaveLength(1);
  expect((await post('/auth/signin', { email: colleague.user.email, password: PASSWORD })).statusCode).toBe(
    200,
  );

  api.advanceClock(16 * MINUTE);
  expect((await post('/auth/signin', { email: user.email, password: PASSWORD })).statusCode).toBe(200);
});

describe('refresh', () => {
  test('a lost reply can be retried a day later and gets the same successor', async () => {
    const { refreshToken, get } = await api.account();
    const lost = (await post('/auth/refresh', { refreshToken })).json();
    api.advanceClock(24 * 60 * MINUTE);
    expect((await get('/me')).statusCode).toBe(401);

    const retried = (await post('/auth/refresh', { refreshToken })).json();
    expect(retried.refreshToken).toBe(lost.refreshToken);
    expect(retried.refreshToken).not.toBe(refreshToken);
    expect((await bearer(retried.accessToken).get('/me')).statusCode).toBe(200);
  });

  test('a retired token ends the session', async () => {
    const { refreshToken } = await api.account();
    const next = (await post('/auth/refresh', { refreshToken })).json();
    await bearer(next.accessToken).get('/me');
    api.advanceClock(61_000);

    expect((await post('/auth/refresh', { refreshToken })).statusCode).toBe(401);
    expect((await post('/auth/refresh', { refreshToken: next.refreshToken })).statusCode).toBe(401);
    expect((await bearer(next.accessToken).get('/me')).statusCode).toBe(401);
  });

  test('a browser gets an HttpOnly cookie, honoured only with the app’s header', async () => {
    const { email } = (await api.account()).user;
    const web = { 'x-plumbline-session': 'cookie' };
    const reply = await callerWith(api.app, web).post('/auth/signin', { email, password: PASSWORD });
    expect(reply.json()).not.toHaveProperty('refreshToken');
    expect(reply.cookies[0]).toMatchObject({ httpOnly: true, secure: true, sameSite: 'Strict' });

    const cookie = `${reply.cookies[0].name}=${reply.cookies[0].value}`;
    expect((await callerWith(api.app, { cookie }).post('/auth/refresh')).statusCode).toBe(401);
    expect((await callerWith(api.app, { cookie, ...web }).post('/auth/refresh')).statusCode).toBe(200);
  });

  test('signing out ends both tokens at once', async () => {
    const { refreshToken, get } = await api.account();
    await post('/auth/signout', { refreshToken });
    expect((await get('/me')).statusCode).toBe(401);
    expect((await post('/auth/refresh', { refreshToken })).statusCode).toBe(401);
  });
});

test('a request meant for one account is refused with another’s token', async () => {
  const [first, second] = [await api.account(), await api.account()];
  const headers = { authorization: `Bearer ${second.accessToken}`, 'x-plumbline-account': first.user.id };
  expect((await callerWith(api.app, headers).get('/me')).statusCode).toBe(401);
});

test('answers simultaneous requests each as its own caller', async () => {
  const [first, revoked, second] = [await api.account(), await api.account(), await api.account()];
  await api.sql('DELETE FROM sessions WHERE user_id = $1', [revoked.user.id]);
  const callers = [second, revoked, first, second];
  const responses = await Promise.all(callers.map((caller) => caller.get('/me')));
  expect(responses.map((response) => response.json().id ?? response.statusCode)).toEqual([
    second.user.id,
    401,
    first.user.id,
    second.user.id,
  ]);
});
