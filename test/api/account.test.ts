import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { afterRestore } from '@server/features/records/records.restore';
import { accepted } from '../../dev/caller';
import { PASSWORD, startApi } from '../support/api';

const api = await startApi();

const signIn = ({ user: { email } }, password = PASSWORD, userAgent = '') =>
  api.app.inject({
    method: 'POST',
    url: '/api/auth/signin',
    headers: { 'user-agent': userAgent },
    body: { email, password },
  });
const statusOfMe = async (who) => (await who.get('/me')).statusCode;

async function subjectsMailedTo({ user }) {
  await api.runQueuedJobs();
  return api.mails.filter(({ to }) => to === user.email).map(({ subject }) => subject);
}

describe('changing the password', () => {
  const newPassword = 'another long phrase';

  it('keeps this device, signs out the others and says so by mail', async () => {
    const me = await api.account();
    const elsewhere = await api.signIn(me.user);
    await accepted(me.put('/me/password', { password: PASSWORD, newPassword }));
    expect([await statusOfMe(me), await statusOfMe(elsewhere)]).toEqual([200, 401]);
    expect([(await signIn(me)).statusCode, (await signIn(me, newPassword)).statusCode]).toEqual([401, 200]);
    expect(await subjectsMailedTo(me)).toEqual(['Your Plumbline password was changed']);
  });

  it.each([
    ['password', { password: 'not my password', newPassword }],
    ['newPassword', { password: PASSWORD, newPassword: 'short' }],
    ['newPassword', { password: PASSWORD, newPassword: PASSWORD }],
  ])('refuses a bad %s and changes nothing', async (field, change) => {
    const me = await api.account();
    expect(Object.keys((await me.put('/me/password', change)).json().fields)).toEqual([field]);
    expect((await signIn(me)).statusCode).toBe(200);
  });
});

describe('signed-in devices', () => {
  const devicesOf = async (who) => (await accepted(who.get('/me/devices'))).items;

  it.each([
    [
      'Chrome on Windows',
      'computer',
      'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
    ],
    [
      'Safari on iOS',
      'tablet',
      'Mozilla/5.0 (iPad; CPU OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1',
    ],
    ['Plumbline on iPhone or iPad', 'phone', 'Plumbline/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
    ['Plumbline on Android', 'phone', 'okhttp/4.12.0'],
  ])('are named in words: %s', async (name, kind, userAgent) => {
    const me = await api.account();
    await signIn(me, PASSWORD, userAgent);
    expect(await devicesOf(me)).toMatchObject([
      { name: 'Unknown device', current: true },
      { name, kind, current: false },
    ]);
  });

  it('can be signed out singly or together, by their owner alone', async () => {
    const [me, stranger] = [await api.account(), await api.account()];
    const [lost, spare] = [await api.signIn(me.user), await api.signIn(me.user)];
    const [{ id }] = await devicesOf(lost);
    expect((await stranger.delete(`/me/devices/${id}`)).statusCode).toBe(404);

    await accepted(me.delete(`/me/devices/${id}`));
    expect(await Promise.all([me, lost, spare].map(statusOfMe))).toEqual([200, 401, 200]);
    await accepted(me.delete('/me/devices'));
    expect(await Promise.all([me, spare, stranger].map(statusOfMe))).toEqual([200, 401, 200]);
  });
});

describe('the refresh error of an ended session', () => {
  const refresh = async ({ refreshToken }) =>
    (await api.anonymous.post('/auth/refresh', { refreshToken })).json();

  it.each([
    ['a sign-out from another device', (me) => me.delete('/me/devices')],
    [
      'a password change',
      (me) => me.put('/me/password', { password: PASSWORD, newPassword: 'another long phrase' }),
    ],
    ['a deletion request', (me) => me.post('/me/deletion', { password: PASSWORD })],
  ])('has the reason "revoked" after %s', async (_name, revoke) => {
    const me = await api.account();
    const otherDevice = await api.signIn(me.user);
    await accepted(revoke(me));
    expect(await refresh(otherDevice)).toMatchObject({ code: 'sign_in_needed', reason: 'revoked' });
  });

  it('has the reason for a device that lost its last refresh response', async () => {
    const me = await api.account();
    const otherDevice = await api.signIn(me.user);
    await refresh(otherDevice);
    await accepted(me.delete('/me/devices'));
    expect((await refresh(otherDevice)).reason).toBe('revoked');
  });

  it('has no reason after a restore', async () => {
    const me = await api.account();
    await afterRestore({ query: api.sql });
    expect(await refresh(me)).toEqual({ code: 'sign_in_needed', message: expect.any(String) });
  });
});

describe('asking for deletion', () => {
  it('needs the password, and limits guesses', async () => {
    const me = await api.account();
    const guesses = await Promise.all(
      Array.from({ length: 11 }, () => me.post('/me/deletion', { password: 'a guess' })),
    );
    expect(guesses.map(({ statusCode }) => statusCode).sort()).toEqual([...Array(10).fill(403), 429]);
    expect((await accepted(me.get('/me'))).deletionRequestedAt).toBeNull();
  });

  it('signs out everywhere, and a later sign-in can only cancel it', async () => {
    const me = await api.account();
    const elsewhere = await api.signIn(me.user);
    await accepted(me.post('/me/deletion', { password: PASSWORD }));
    expect(await Promise.all([me, elsewhere].map(statusOfMe))).toEqual([401, 401]);
    expect(await subjectsMailedTo(me)).toEqual(['Your Plumbline account will be deleted']);

    const back = await api.signIn(me.user);
    for (const path of ['/clients', '/me/export', '/notifications'])
      expect((await back.get(path)).json().code).toBe('deletion_pending');
    expect((await accepted(back.delete('/me/deletion'))).deletionRequestedAt).toBeNull();
    expect((await back.get('/clients')).statusCode).toBe(200);
    expect(await subjectsMailedTo(me)).toContain('Your Plumbline account will be kept');
  });
});

it('makes an admin from the command line with only the database’s address', async () => {
  const me = await api.account();
  const env = { ...process.env, DATABASE_URL: api.services.settings.DATABASE_URL };
  const grant = (email) =>
    promisify(execFile)('npm', ['run', '--silent', 'admin:grant', '--', email], { env });
  const [granted, refused] = await Promise.all([
    grant(me.user.email.toUpperCase()),
    grant('nobody@plumbline.test').catch((failure) => failure),
  ]);
  expect(granted.stdout).toContain('is now an admin');
  expect((await accepted(me.get('/me'))).role).toBe('admin');
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('Sign up in the app first.') });
});
