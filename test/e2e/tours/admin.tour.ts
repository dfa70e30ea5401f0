import { openAs, sampleAccount } from '../support/accounts';
import { giveFile } from '../support/files';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

const PRICE_LIST = `SKU,Name,Category,Price (AUD),Max user weight,Supplier notes
MOB-101,Wren folding wheelchair,Mobility,"$1,345.00",130,
00124,Foam cushion,Seating,POA,,
00125,Wide chair,Mobility,900,300 lb,
00126,Ceiling hoist,Hoists,"4,250",200,`;

tour('the admin console', async ({ page, look }) => {
  async function visit(section, heading = section) {
    await page
      .getByRole('navigation', { name: 'Admin sections' })
      .getByRole('link', { name: section })
      .click();
    await expect(page.getByRole('heading', { level: 1, name: heading })).toBeVisible();
  }

  await openAs(page, await sampleAccount('admin'), '/admin');
  await look('admin');
  await visit('Products');
  await look('admin-products');
  await page.getByRole('button', { name: /^Kestrel/ }).click();
  await expect(field(page, 'Name')).toBeVisible();
  await look('admin-product');
  await button(page, 'Back').click();

  await visit('Dealers');
  await look('admin-dealers');
  await page.goto(`/admin/dealers/${(await sampleAccount('dealer')).user.dealerId}`);
  await field(page, 'Latitude').scrollIntoViewIfNeeded();
  await look('admin-dealer');
  await button(page, 'Back').click();

  await visit('Deletions', 'Deletion requests');
  await look('admin-deletions');
  await visit('Change log');
  await look('admin-log');
  await visit('Announcements');
  await look('admin-announcements');
  await button(page, 'New announcement').click();
  await expect(page.getByRole('button', { name: 'Send to' })).toBeVisible();
  await look('admin-announce');

  await page.goto('/admin/import/products');
  await look('admin-import');
  await giveFile(page, 'Choose a file', 'Price list 2027.csv', PRICE_LIST);
  await expect(page.getByRole('tab', { name: 'Refused' })).toBeVisible();
  await look('admin-import-preview');
});
