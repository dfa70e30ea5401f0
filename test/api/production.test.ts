import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { startMailbox } from '../../dev/mailbox';
import { freePort } from '../support/free-port';
import { ownedDatabase } from '../support/owned-database';
import { startProduction } from '../support/production';
import { remote } from '../support/remote';

const password = 'a long test phrase';
const POLL_OPTIONS = { timeout: 45_000 };

const database = await ownedDatabase();
const smtpPort = Number(await freePort());
const settings = { DATABASE_URL: database.url, SMTP_URL: `smtp://127.0.0.1:${smtpPort}` };
let mailbox = await startMailbox({ port: smtpPort });
// Started together, so both try to migrate the empty database.
const [one, two] = await Promise.all([startProduction(settings), startProduction(settings)]);

afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  mailbox.close();
  await database.drop();
});

const mailsTo = (email) => mailbox.mails.filter(({ to }) => to === email);

async function confirm(email) {
  await expect.poll(() => mailsTo(email), POLL_OPTIONS).not.toEqual([]);
  const code = mailsTo(email)[0].text.match(/\d{6}/)[0];
  return remote(two.url).post('/auth/verify', { email, code });
}

async function signUp() {
  const email = `${randomUUID()}@plumbline.test`;
  await remote(one.url).post('/auth/signup', { email, password });
  return confirm(email);
}

describe('start-up', () => {
  test.each([
    ['AUTH_SECRET', ''],
    ['AUTH_SECRET', 'a'.repeat(64)],
    ['PUBLIC_URL', 'http://plumbline.test'],
    ['SMTP_URL', ''],
  ])('is refused in one line when %s is "%s"', async (name, value) => {
    await expect(startProduction({ ...settings, [name]: value })).rejects.toThrow(
      new RegExp(`^${name} must .+\n$`),
    );
  });

  test('names DATABASE_URL in one line when PostgreSQL cannot be reached', async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/plumbline`;
    await expect(startProduction({ DATABASE_URL })).rejects.toThrow(
      /^Cannot reach PostgreSQL at DATABASE_URL.+\n$/,
    );
  });
});

describe('two processes on one database', () => {
  test('send one mail, and share sessions and their end', async () => {
    const { user, refreshToken } = await signUp();
    const next = await remote(one.url).post('/auth/refresh', { refreshToken });
    expect(await remote(two.url, next.accessToken).get('/me')).toEqual(user);

    await remote(one.url).post('/auth/signout', { refreshToken: next.refreshToken });
    await expect(remote(two.url, next.accessToken).get('/me')).rejects.toThrow('401');
    expect(mailsTo(user.email)).toHaveLength(1);
  });

  test('share the count of failed sign-ins', async () => {
    const guess = (server) =>
      remote(server.url).post('/auth/signin', { email: 'nobody@plumbline.test', password });
    for (let tries = 0; tries < 10; tries++)
      await expect(guess(tries % 2 ? one : two)).rejects.toThrow('401');
    await expect(guess(one)).rejects.toThrow('429');
  });

  test('deliver a first admin’s announcement once, though it is sent to both', async () => {
    const [admin, reader] = [await signUp(), await signUp()];
    const env = { ...process.env, DATABASE_URL: database.url };
    await promisify(execFile)('npm', ['run', 'admin:grant', '--', admin.user.email], { env });

    const path = `/admin/announcements/${randomUUID()}`;
    const announcement = {
      title: 'New cushions',
      body: 'Three sizes have been added.',
      audience: { group: 'everyone' },
    };
    await Promise.all([one, two].map(({ url }) => remote(url, admin.accessToken).put(path, announcement)));
    const { items } = await remote(two.url, reader.accessToken).get('/notifications');
    expect(items.map(({ title }) => title)).toEqual(['New cushions']);
  });
});

test('a mail outage holds up no request and loses no mail', async () => {
  const email = `${randomUUID()}@plumbline.test`;
  mailbox.close();
  await remote(one.url).post('/auth/signup', { email, password });
  await expect.poll(() => one.output() + two.output(), POLL_OPTIONS).toContain('job runner problem');
  expect(await remote(one.url).get('/health')).toEqual({ status: 'ok' });

  mailbox = await startMailbox({ port: smtpPort });
  expect((await confirm(email)).user.email).toBe(email);
  expect(one.output() + two.output()).not.toContain(email);
});

test('replies carry security headers and are never cached', async () => {
  const { headers } = await fetch(`${one.url}/api/health`);
  expect(headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toContain('no-store');
});

test('the log names routes, and nothing that was sent to them', async () => {
  const { accessToken } = await signUp();
  const { put, get } = remote(one.url, accessToken);
  const client = {
    displayName: 'Wilhelmina Quartz',
    dob: '1948-03-01',
    consent: true,
    updatedAt: new Date(),
  };
  await put(`/clients/${randomUUID()}`, client);
  await expect(put(`/clients/${randomUUID()}`, { ...client, consent: false })).rejects.toThrow('422');
  await expect(put(`/clients/${randomUUID()}`, { ...client, goals: 'x'.repeat(300_000) })).rejects.toThrow(
    '413',
  );
  await get('/clients?q=Quartz');

  await expect.poll(one.output).toContain('"route":"/api/clients"');
  expect(one.output()).not.toMatch(/Quartz|1948-03-01/);
  expect(one.output()).not.toContain(accessToken);
});

test('SIGTERM lets a request that has begun finish', async () => {
  const third = await startProduction(settings);
  const body = new TransformStream();
  const writer = body.writable.getWriter();
  const headers = { 'content-type': 'application/json' };
  const reply = fetch(`${third.url}/api/auth/code`, {
    method: 'POST',
    headers,
    body: body.readable,
    duplex: 'half',
  });
  await writer.write(Buffer.from('{"email":'));
  await remote(third.url).get('/health');

  const stopped = third.stop();
  await expect.poll(third.output, POLL_OPTIONS).toContain('shutting down');
  await writer.write(Buffer.from('"late@plumbline.test"}'));
  await writer.close();
  expect((await reply).status).toBe(202);
  expect(await stopped).toBe(0);
});
