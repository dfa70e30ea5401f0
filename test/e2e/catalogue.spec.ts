import { randomUUID } from 'node:crypto';
import { measurementBody } from '../support/bodies';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { addClient, store } from './support/assessing';
import { createDealerApplicant, createVerifiedDealer, findSampleWheelchair } from './support/dealers';
import { downloadFrom } from './support/files';
import { holdNextResponse } from './support/network';
import { atPhoneAndDesktop, button, choose, expect, field, test } from './support/test';

const PRICE_WITHHELD = 'Pricing for registered dealers';

async function openSampleWheelchair(page, account) {
  const { id } = await findSampleWheelchair(account);
  await openAs(page, account, `/catalogue/${id}`);
}

atPhoneAndDesktop(() => {
  test('Acceptance check 7: a clinician sees no price, and a verified AU dealer sees the AUD price', async ({
    page,
    anotherDevice,
  }) => {
    await openSampleWheelchair(page, await newAccount());
    await expect(page.getByText(PRICE_WITHHELD)).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText('$');

    const dealerPage = await anotherDevice();
    await openSampleWheelchair(dealerPage, await sampleAccount('dealer'));
    await expect(dealerPage.getByRole('main')).toContainText('$1,185.00 AUD ex GST');
  });
});

test('a verified NZ dealer sees the NZD price', async ({ page }) => {
  await openSampleWheelchair(page, await sampleAccount('nzDealer'));
  await expect(page.getByRole('main')).toContainText('$1,342.50 NZD ex GST');
});

test('a dealer sorts the catalogue by price', async ({ page }) => {
  await openAs(page, await sampleAccount('dealer'), '/catalogue');
  await choose(page, 'Sort by', 'Lowest price');
  await expect(button(page, 'Sort by: Lowest price')).toBeVisible();

  const labels = await page.getByText(/^\$[\d,.]+\s*$/).allTextContents();
  const prices = labels.map((label) => Number(label.replace(/[$,]/g, '')));
  expect(prices.length).toBeGreaterThan(4);
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
});

test('a dealer downloads the price list as CSV', async ({ page }) => {
  await openAs(page, await sampleAccount('dealer'), '/catalogue');
  const { bytes } = await downloadFrom(page, button(page, 'Download price list'));
  expect(String(bytes)).toContain('MOB-101,Wren folding self-propel wheelchair,Mobility,1185.00');
});

test('an applicant sees prices after verification without signing in again', async ({
  page,
  anotherDevice,
}) => {
  const name = `Applicant ${randomUUID().slice(0, 8)}`;
  await openSampleWheelchair(page, await createDealerApplicant({ name }));
  await expect(page.getByText('Your application is waiting')).toBeVisible();

  const adminPage = await anotherDevice();
  await openAs(adminPage, await sampleAccount('admin'), '/admin/verification');
  await button(adminPage, `Verify ${name}`).click();
  await button(adminPage, 'Verify dealer').click();
  await expect(adminPage.getByText(`${name} is verified`)).toBeVisible();

  await page.getByRole('link', { name: 'Catalogue' }).click();
  await expect(page.getByText('AUD ex GST').first()).toBeVisible();
});

test('revocation removes prices from an open app, even with an older profile request in flight', async ({
  page,
}) => {
  const dealer = await createVerifiedDealer();
  await openSampleWheelchair(page, dealer);
  await expect(page.getByRole('main')).toContainText('$1,185.00');
  const staleProfile = await holdNextResponse(page, '**/api/me');
  await page.reload();
  await staleProfile.received;
  await expect(page.getByRole('main')).toContainText('$1,185.00');

  const admin = await sampleAccount('admin');
  await admin.put(`/admin/dealer-requests/${dealer.user.id}`, {
    status: 'rejected',
    reason: 'Contract ended',
  });
  await page.getByRole('link', { name: 'Catalogue' }).click();

  await expect(page.getByText(PRICE_WITHHELD).first()).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('$');
});

test('search and filters survive a reload', async ({ page }) => {
  await openAs(page, await newAccount(), '/catalogue');
  await page.getByRole('searchbox').fill('wheelchair');
  await button(page, 'Filters').click();
  await field(page, 'User weight').fill('200');
  await button(page, 'Show equipment').click();
  await expect(page).toHaveURL(/weight=200/);

  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('wheelchair');
  await expect(page.getByRole('button', { name: 'Wombat' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wren' })).toHaveCount(0);
});

test('Find equipment rules out a product rated below the client’s weight', async ({ page }) => {
  const account = await newAccount();
  const client = await addClient(account, { needsTags: ['self_propel'] });
  await store(account, 'measurements', measurementBody(client.id, { weightKg: 130 }));
  await openAs(page, account, `/catalogue?clientId=${client.id}&q=wren`);

  await expect(page.getByText('Nothing here suits this client')).toBeVisible();
  await page.getByRole('button', { name: 'Ruled out' }).click();
  await expect(page.getByText('Rated to 125 kg: 5 kg over the limit')).toBeVisible();
});
