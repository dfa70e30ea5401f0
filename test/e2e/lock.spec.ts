import { newAccount, openAs } from './support/accounts';
import { addFingerprintReader, leaveFor } from './support/device';
import { button, expect, field, test } from './support/test';

const lockScreen = (page) => page.getByRole('heading', { name: 'Plumbline is locked' });

async function openWithLock(page, path) {
  const reader = await addFingerprintReader(page);
  await page.clock.install();
  const account = await newAccount();
  await openAs(page, account, path);
  await button(page, 'Turn on biometric unlock').click();
  await expect(page.getByRole('link', { name: 'Home' })).toBeVisible();
  return { reader, account };
}

test('Acceptance check 11: six minutes in the background asks for biometric unlock', async ({ page }) => {
  const { reader } = await openWithLock(page, '/clients/new');
  await field(page, 'Name').fill('Half Typed');
  await page.getByRole('button', { name: 'Funder:' }).click();
  await reader.recognises(false);

  await leaveFor(page, '04:30');
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveFor(page, '06:00');
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByText('2 tries left')).toBeVisible();
  await expect(field(page, 'Name')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();

  await reader.recognises(true);
  await button(page, 'Unlock').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Half Typed');
});

test('a launch is locked, and three failures lead to full sign-in even across reloads', async ({ page }) => {
  const { reader, account } = await openWithLock(page, '/settings');
  await reader.recognises(false);
  await page.reload();
  await expect(page.getByText('2 tries left')).toBeVisible();
  await page.reload();
  await expect(page.getByText('One more try')).toBeVisible();
  await button(page, 'Unlock').click();

  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  const setting = page.getByRole('switch', { name: 'Biometric unlock' });
  await setting.click();
  await expect(setting).not.toBeChecked();
  await page.reload();
  await expect(setting).toBeVisible();
});

test('Settings says so where the device has no biometrics', async ({ page }) => {
  await openAs(page, await newAccount(), '/settings');
  await expect(page.getByRole('switch', { name: 'has no fingerprint or face unlock' })).toBeDisabled();
});
