import { newAccount, openAs } from './support/accounts';
import { atPhoneAndDesktop, button, expect, field, test } from './support/test';

const PARRAMATTA = { latitude: -33.81537, longitude: 151.00319 };

const getDealerRows = (page) => page.getByRole('main').locator('[aria-expanded]');

atPhoneAndDesktop(() => {
  test('Acceptance check 9: with location denied, a postcode lists that region’s dealers', async ({
    page,
    context,
  }) => {
    await context.grantPermissions([]);
    await openAs(page, await newAccount(), '/dealers');
    await expect(
      page.getByText('Location is turned off for Plumbline. Search by postcode instead.'),
    ).toBeVisible();

    await field(page, 'Postcode').fill('0800');
    await expect(page.getByRole('heading', { name: 'In Northern Territory' })).toBeVisible();
    await expect(getDealerRows(page).first()).toContainText(', NT');
  });
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: PARRAMATTA });

  test('dealers are listed nearest first with distances', async ({ page }) => {
    await openAs(page, await newAccount(), '/dealers');
    await expect(getDealerRows(page).nth(0)).toContainText(/Riverbend Living Aids.*km/);
    await expect(getDealerRows(page).nth(1)).toContainText(/Little Wattle Equipment.*10 km/);
  });

  test('no request contains the device’s position', async ({ page }) => {
    const requests = [];
    page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
    await openAs(page, await newAccount(), '/dealers');
    await expect(page.getByRole('heading', { name: 'Nearest to you' })).toBeVisible();
    expect(requests.filter((request) => /33\.8|151\.0/.test(request))).toEqual([]);
  });

  test('choosing a pin selects its row', async ({ page }) => {
    await openAs(page, await newAccount(), '/dealers');
    await page
      .getByLabel('Map', { exact: true })
      .getByRole('button', { name: 'Little Wattle Equipment' })
      .click();
    await expect(page.getByRole('button', { expanded: true })).toContainText('Little Wattle Equipment');
  });

  test('a row leads to the dealer’s details', async ({ page }) => {
    await openAs(page, await newAccount(), '/dealers');
    await getDealerRows(page).filter({ hasText: 'Riverbend Living Aids' }).click();
    await button(page, 'View dealer').click();
    await expect(page.getByText('Daniel Okafor')).toBeVisible();
  });
});

test('an unknown postcode is reported', async ({ page }) => {
  await openAs(page, await newAccount(), '/dealers?postcode=0001');
  await expect(page.getByText('We do not know the postcode 0001 in Australia.')).toBeVisible();
});

test('the locator shows the offline state without a connection', async ({ page, context }) => {
  await openAs(page, await newAccount(), '/dealers');
  await expect(page.getByRole('button', { name: 'dealers, zoom in' }).first()).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});
