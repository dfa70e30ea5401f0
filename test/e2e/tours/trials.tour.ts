import { openAs, sampleAccount } from '../support/accounts';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

tour('trial requests', async ({ page, look, size }) => {
  const clinician = await sampleAccount('clinician');
  const trials = (await clinician.get('/trial-requests')).items;
  const { productId, clientId, productName } = trials[0];

  await openAs(page, clinician, '/trials');
  await look('trials');
  if (size !== 'desktop') {
    await page.getByRole('button', { name: productName }).click();
    await look('trial');
  }

  await page.goto(`/request-trial?productId=${productId}&clientId=${clientId}`);
  await page.getByRole('button', { name: 'Dealer:' }).click();
  await field(page, 'Postcode').fill('2204');
  await expect(page.getByText('Distances from')).toBeVisible();
  await look('dealer-picker');
  await page.getByRole('button', { name: 'Harbourlight Mobility' }).click();
  await look('request-trial');
  await page.getByRole('checkbox', { name: 'Share weight' }).click();
  await field(page, 'Message').fill('A two-week trial at home, please. Mornings are best.');
  await field(page, 'Call-back number').fill('0491 570 156');
  if (size !== 'desktop') await button(page, 'Review request').click();
  await look('request-trial-preview');

  page.on('dialog', (leaving) => leaving.accept());
  await openAs(
    page,
    await sampleAccount('dealer'),
    `/trials/${trials.find(({ status }) => status === 'sent').id}`,
  );
  await look('trial-inbox');
  await button(page, 'Close request').click();
  await look('trial-answer');
});
