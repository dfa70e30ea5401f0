import { measurementBody } from '../support/bodies';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { addClient, store } from './support/assessing';
import { button, expect, field, SIZES, test } from './support/test';

test('a trial request goes from a client’s fit to the dealer, and the reply reaches the timeline', async ({
  page,
  anotherDevice,
}) => {
  const clinician = await newAccount();
  const client = await addClient(clinician, { needsTags: ['self_propel'] });
  await store(
    clinician,
    'measurements',
    measurementBody(client.id, { weightKg: 82, seatWidthCm: 44, seatDepthCm: 47 }),
  );
  await page.setViewportSize(SIZES.phone);

  await test.step('the clinician finds a wheelchair that fits', async () => {
    await openAs(page, clinician, `/clients/${client.id}`);
    await button(page, 'Find equipment').click();
    const card = page.getByRole('button', { name: 'Wren folding' });
    await expect(card).toContainText('Rated to 125 kg: 43 kg to spare');
    await card.click();
  });

  await test.step('the clinician requests a trial and shares only the weight', async () => {
    await button(page, 'Request trial').click();
    await page.getByRole('button', { name: 'Dealer:' }).click();
    await field(page, 'Postcode').fill('2015');
    await page.getByRole('button', { name: 'Harbourlight Mobility' }).click();
    await page.getByRole('checkbox', { name: 'Share weight' }).click();
    await field(page, 'Message').fill('A two-week trial at home, please.');
    await button(page, 'Review request').click();
    await button(page, 'Send request').dblclick();
    await expect(page.getByText('The dealer has not answered yet.')).toBeVisible();
  });

  await test.step('the dealer reads the request and replies', async () => {
    const { items: requests } = await clinician.get('/trial-requests');
    expect(requests).toHaveLength(1);
    const dealerPage = await anotherDevice({ viewport: SIZES.phone });
    await openAs(dealerPage, await sampleAccount('dealer'), `/trials/${requests[0].id}`);
    await expect(dealerPage.getByRole('main')).toContainText('82 kg');
    await expect(dealerPage.getByRole('main')).not.toContainText(/Hemi|44 cm/);
    await button(dealerPage, 'Acknowledge').click();
    await field(dealerPage, 'Reply').fill('We can deliver on Tuesday.');
    await button(dealerPage, 'Send reply').click();
    await expect(dealerPage.getByText('Reply sent')).toBeVisible();
  });

  await page.goto(`/clients/${client.id}`);
  await page.getByRole('button', { name: /Wren folding.*Acknowledged/ }).click();
  await expect(page.getByText('We can deliver on Tuesday.')).toBeVisible();
});
