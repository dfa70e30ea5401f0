import { openAs, sampleAccount } from '../support/accounts';
import { button, expect } from '../support/test';
import { tour } from '../support/tour';

tour('home and clients', async ({ page, look, size }) => {
  await openAs(page, await sampleAccount('clinician'));
  await expect(button(page, 'See all')).toBeVisible();
  await look('home');
  if (['phone', 'small'].includes(size)) {
    await button(page, 'More').click();
    await look('more');
    await page.getByRole('link', { name: 'Home' }).click();
  }
  await button(page, 'See all').click();
  await look('needs-attention');
  await button(page, 'Back').click();

  await page.getByRole('link', { name: 'Clients' }).click();
  await look('clients');
  await page.getByRole('searchbox').fill('ellery');
  await page.getByRole('button', { name: 'Margaret Ellery' }).click();
  if (size === 'desktop') await button(page, 'Clear search').click();
  await look('client');
  for (const tab of ['Assessments', 'Reports', 'Profile', 'Measurements']) {
    await page.getByRole('tab', { name: tab }).click();
    await look(`client-${tab.toLowerCase()}`);
  }
  await button(page, 'Add measurement').click();
  await look('measurement');
  await button(page, 'Back').click();

  await button(page, 'More actions').click();
  await look('client-menu');
  await button(page, 'Delete client').click();
  await look('client-delete');
  await button(page, 'Cancel').click();
  await button(page, 'More actions').click();
  await button(page, 'Edit details').click();
  await look('client-editor');
});

tour('an empty account', async ({ page, look }) => {
  await openAs(page, await sampleAccount('empty'), '/no-such-page');
  await look('not-found');
  await button(page, 'Go to Home').click();
  await look('home-empty');
  await page.getByRole('link', { name: 'Clients' }).click();
  await look('clients-empty');
  await button(page, 'Add client').first().click();
  await expect(page).toHaveURL(/clients\/new/);
  await look('client-new');
});
