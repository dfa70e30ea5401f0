import { openAs, sampleAccount } from '../support/accounts';
import { button, card, expect } from '../support/test';
import { tour } from '../support/tour';

tour('catalogue', async ({ page, look }) => {
  await openAs(page, await sampleAccount('clinician'), '/catalogue');
  await expect(card(page, 'Albatross')).toBeVisible();
  await look('catalogue');
  await button(page, 'Filters').click();
  await look('catalogue-filters');
  await button(page, 'Close').click();

  await button(page, 'Match to a client').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Margaret Ellery' }).click();
  await expect(page.getByText('Matched to Margaret Ellery')).toBeVisible();
  await look('find-equipment');
  await page.getByRole('button', { name: 'Change: Weight' }).click();
  await look('find-equipment-change');
  await button(page, 'Close').click();

  await page.getByRole('searchbox').fill('cushion');
  await button(page, 'Compare').click();
  for (const name of ['Cirrus', 'Lagoon', 'Tussock']) await card(page, name, 'checkbox').click();
  await look('catalogue-choosing');
  await button(page, 'Compare').click();
  await expect(page.getByRole('table')).toBeVisible();
  await look('compare');
  await card(page, /^Cirrus/).click();
  await expect(page.getByRole('heading', { name: 'Specifications' })).toBeVisible();
  await look('product');
});

tour('dealer verification', async ({ page, look }) => {
  await openAs(page, await sampleAccount('admin'), '/admin/verification');
  await expect(button(page, 'Verify Priya Raman')).toBeVisible();
  await look('admin-verification');
  await button(page, 'Verify Priya Raman').click();
  await look('admin-verify');
  await button(page, 'Close').click();
  await button(page, 'Reject Priya Raman').click();
  await look('admin-reject');
});
