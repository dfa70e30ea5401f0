import { ADMIN_PATHS, MEMBER_PATHS } from '../../app/navigation/screen-paths';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { addClient } from './support/assessing';
import { button, expect, field, SIZES, test } from './support/test';

const UNKNOWN_ID = '00000000-0000-4000-8000-00000000dead';
const DESTINATIONS = [
  'Clients',
  'Tools',
  'Reports',
  'Catalogue',
  'Find a dealer',
  'Trial requests',
  'Learning',
  'CPD log',
  'Notifications',
  'Settings',
];

const getPageTitle = (page) => page.getByRole('heading', { level: 1 }).first();

test('browser Back retraces every destination after a reload', async ({ page }) => {
  await openAs(page, await newAccount());
  for (const name of DESTINATIONS) {
    await page.getByRole('link', { name }).click();
    await expect(getPageTitle(page)).toHaveText(name);
  }
  await page.reload();
  for (const name of [...DESTINATIONS].reverse()) {
    await expect(getPageTitle(page)).toHaveText(name);
    await page.goBack();
  }
});

test('every URL with an unknown id shows the not-found state', async ({ page }) => {
  const paths = [...Object.values(MEMBER_PATHS).map(({ path }) => path), ...Object.values(ADMIN_PATHS)];
  await openAs(page, await sampleAccount('admin'));
  for (const path of paths.filter((candidate) => /:\w+Id/.test(candidate))) {
    await page.goto(`/${path.replace(/:\w+\??/g, UNKNOWN_ID)}`);
    await expect.soft(page.getByText('There is nothing at this address'), path).toBeVisible();
  }
});

test('a slow save does not navigate away from the screen opened after it', async ({ page }) => {
  const account = await newAccount();
  await openAs(page, account, '/settings/password');
  const heldRoute = new Promise((resolve) => page.route('**/api/me/password', resolve));
  await field(page, 'Current password').fill(account.password);
  await field(page, 'New password').fill('a brand new phrase');
  await button(page, 'Change password').click();
  await page.getByRole('link', { name: 'Tools' }).click();

  await (await heldRoute).continue();
  await expect(page.getByRole('alert')).toContainText('Password changed');
  await expect(getPageTitle(page)).toHaveText('Tools');
});

test('the second click of a double click does not act on the next screen', async ({ page }) => {
  await openAs(page, await newAccount(), '/tools');
  await button(page, 'Quick Braden').click();
  await page.getByRole('radio').first().hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(page.getByRole('status', { name: 'Running score' })).toContainText('0 of 6 answered');
});

test('a link to the last tab of a client scrolls that tab into view on a phone', async ({ page }) => {
  const account = await newAccount();
  const client = await addClient(account);
  await page.setViewportSize(SIZES.phone);
  await openAs(page, account, `/clients/${client.id}?tab=profile`);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeInViewport({ ratio: 1 });
});
