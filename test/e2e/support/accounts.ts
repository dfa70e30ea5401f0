import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { LOGINS, PASSWORD } from '../../../dev/logins';
import { remote } from '../../support/remote';

export const newAddress = () => `${randomUUID().slice(0, 13)}@plumbline.test`;

const api = (token?) => remote(process.env.E2E_API_URL, token);

/** Newest first. */
export async function mailsTo(email) {
  const mails = await (await fetch(`${process.env.E2E_API_URL}/mailbox.json`)).json();
  return mails.filter(({ to }) => to === email);
}

/** The code in the address's `nth` mail. */
export async function mailedCode(email, nth = 1) {
  await expect
    .poll(async () => (await mailsTo(email)).length, { intervals: [50] })
    .toBeGreaterThanOrEqual(nth);
  return (await mailsTo(email)).at(-nth).text.match(/\d{6}/)[0];
}

/** An account with calls to the API that give the reply's JSON and throw on a refusal. */
const withCalls = ({ accessToken, user }) => ({
  user,
  email: user.email,
  password: PASSWORD,
  accessToken,
  ...api(accessToken),
});

/** One of the test logins in dev/. Tests run side by side, so they only read these accounts' own records. */
export const sampleAccount = async (name) =>
  withCalls(await api().post('/auth/signin', { email: LOGINS[name].email, password: PASSWORD }));

/** A new, empty account. With `null` it has not been through profile setup. */
export async function newAccount(profile = {}) {
  const email = newAddress();
  await api().post('/auth/signup', { email, password: PASSWORD });
  const account = withCalls(await api().post('/auth/verify', { email, code: await mailedCode(email) }));
  if (profile)
    account.user = await account.put('/me', {
      name: 'Robin Tester',
      profession: 'ot',
      region: 'AU-NSW',
      ...profile,
    });
  return account;
}

/** Opens the app at `path` as a browser that signed in earlier would. */
export async function openAs(page, { email, password }, path = '/') {
  const reply = await page.request.post(`${process.env.E2E_API_URL}/api/auth/signin`, {
    headers: { 'x-plumbline-session': 'cookie' },
    data: { email, password },
  });
  const session = JSON.stringify({ format: 1, user: (await reply.json()).user });
  // Once only, so that a later sign-out holds across a reload.
  await page.addInitScript(
    ([done, cached]) => {
      if (window !== top || !location.host || localStorage.getItem(done)) return;
      localStorage.setItem(done, 'yes');
      localStorage.setItem('plumbline:session', cached);
    },
    [`opened ${randomUUID()}`, session],
  );
  await page.goto(path);
}
