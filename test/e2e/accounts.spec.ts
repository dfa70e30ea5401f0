import { mailedCode, newAccount, newAddress, openAs } from './support/accounts';
import { button, choose, expect, field, test } from './support/test';

const home = (page) => page.getByRole('link', { name: 'Home' });

test('a new user signs up, applies as a dealer and stays signed in after a reload', async ({ page }) => {
  const email = newAddress();
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('a long test phrase');
  await button(page, 'Create account').click();
  await field(page, 'Six-digit code').fill(await mailedCode(email));
  await button(page, 'Confirm').click();

  await field(page, 'Full name').fill('Robin Tester');
  await choose(page, 'Profession', 'Physiotherapist');
  await choose(page, 'State or region', 'Victoria');
  await page.getByRole('switch', { name: 'I am a dealer' }).click();
  await field(page, 'Business number (ABN)').fill('34 999 000 009');
  await button(page, 'Continue').click();
  await expect(page.getByText('That is not a valid ABN.')).toBeVisible();
  await field(page, 'Business number (ABN)').fill('34 999 000 001');
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await button(page, 'Continue').click();
  expect(await (await saved).json()).toMatchObject({ role: 'clinician', dealerStatus: 'pending' });

  await expect(home(page)).toBeVisible();
  await page.reload();
  await expect(home(page)).toBeVisible();
});

test('a wrong password is explained, and a mailed code resets it', async ({ page }) => {
  const { email } = await newAccount();
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That email and password do not match.')).toBeVisible();

  await button(page, 'Forgot password?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await mailedCode(email, 2));
  await field(page, 'New password').fill('a brand new phrase');
  await button(page, 'Set password').click();
  await expect(home(page)).toBeVisible();
});

test('signing in by code carries on to the address that was opened', async ({ page }) => {
  const { email } = await newAccount();
  await page.goto('/clients');
  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a code').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await mailedCode(email, 2));
  await button(page, 'Confirm').click();
  await expect(home(page)).toBeVisible();
  await expect(page).toHaveURL('/clients');
});

test('a state is found by its abbreviation', async ({ page }) => {
  await openAs(page, await newAccount(null));
  await page.getByRole('button', { name: 'State or region' }).click();
  await page.getByRole('searchbox').fill('NSW');
  await expect(page.getByRole('radio')).toHaveText([/New South Wales/]);
});
