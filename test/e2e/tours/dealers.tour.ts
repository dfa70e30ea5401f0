import { openAs, sampleAccount } from '../support/accounts';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

tour('dealers', async ({ page, context, look }) => {
  await openAs(page, await sampleAccount('clinician'), '/dealers');
  await expect(page.getByRole('button', { name: 'dealers, zoom in' }).first()).toBeVisible();
  await look('dealers-no-location');

  await context.setGeolocation({ latitude: -33.884, longitude: 151.157 });
  await context.grantPermissions(['geolocation']);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Nearest to you' })).toBeVisible();
  await look('dealers');

  await field(page, 'Postcode').fill('2485');
  await page.getByRole('button', { name: 'Pandanus Mobility Burleigh Heads' }).click();
  await look('dealers-postcode');
  await button(page, 'View dealer').click();
  await look('dealer');
});
