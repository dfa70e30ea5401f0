import { mailedCode, newAddress } from '../support/accounts';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

tour('the way in', async ({ page, look }) => {
  await page.goto('/');
  await look('welcome');
  await button(page, 'Sign in').click();
  await look('sign-in');
  await button(page, 'Create account').click();
  await look('sign-up');

  const email = newAddress();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('a long test phrase');
  await button(page, 'Create account').click();
  await field(page, 'Six-digit code').fill(await mailedCode(email));
  await look('sign-up-code');
  await button(page, 'Confirm').click();
  await page.getByRole('switch', { name: 'I am a dealer' }).click();
  await look('profile-setup');
  await page.getByRole('button', { name: 'State or region' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await look('profile-setup-region');
});
