import { newAccount, openAs } from './support/accounts';
import { complete, finalScore, startAssessment } from './support/assessing';
import { waitUntilSynced } from './support/sync';
import { button, expect, field, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

async function openInstalledApp(page, account) {
  await openAs(page, account);
  await waitUntilSynced(page);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

async function completeAndReturn(page) {
  await complete(page);
  await expect(finalScore(page)).toBeVisible();
  await button(page, 'Back').click();
}

test('a home visit recorded offline reaches a second device exactly once', async ({
  page,
  context,
  anotherDevice,
}) => {
  const account = await newAccount();
  await openInstalledApp(page, account);
  await context.setOffline(true);

  await test.step('open a deep link and add a client', async () => {
    await page.goto('/clients/new');
    await field(page, 'Name').fill('Aroha Remote');
    await field(page, 'Date of birth').fill('1/3/1948');
    await page.getByRole('checkbox', { name: 'given consent' }).click();
    await button(page, 'Save').click();
  });

  await test.step('take a measurement', async () => {
    await button(page, 'More actions').click();
    await button(page.getByRole('dialog'), 'Add measurement').click();
    await page.getByRole('textbox', { name: 'Hip width' }).fill('43');
    await button(page, 'Save').click();
  });

  await test.step('complete three assessments', async () => {
    await startAssessment(page, 'Braden');
    await page.keyboard.type('222222');
    await completeAndReturn(page);
    await startAssessment(page, 'FIM');
    await page.keyboard.type('4'.repeat(18));
    await completeAndReturn(page);
    await startAssessment(page, 'BMI');
    await field(page, 'Height').fill('170');
    await field(page, 'Weight').fill('70');
    await completeAndReturn(page);
  });

  await test.step('draft a report and reload', async () => {
    await button(page, 'More actions').click();
    await button(page, 'Write a report').click();
    await field(page, 'Clinical justification').fill('Needs a pressure cushion.');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await page.reload();
    await expect(field(page, 'Clinical justification')).toHaveValue('Needs a pressure cushion.');
  });

  expect((await account.get('/changes')).items).toEqual([]);
  await context.setOffline(false);
  await waitUntilSynced(page);

  const secondPage = await anotherDevice();
  await openAs(secondPage, account, '/clients');
  await secondPage.getByRole('button', { name: /^Aroha Remote BMI/ }).click();
  for (const name of [
    /^Braden 12 Today/,
    /^FIM 72 Today/,
    /^BMI 24.2 Today/,
    /^Hip width 43 cm Today/,
    /^Report Today/,
  ])
    await expect(secondPage.getByRole('button', { name })).toHaveCount(1);
  const { items: records } = await account.get('/changes');
  // The second measurement is the one that the BMI records.
  expect(records.map(({ collection }) => collection).sort()).toEqual([
    'assessments',
    'assessments',
    'assessments',
    'clients',
    'measurements',
    'measurements',
    'reports',
  ]);
});

test('the catalogue shows cached products with their images after an offline reload', async ({
  page,
  context,
}) => {
  const image = page.getByRole('button', { name: 'Albatross' }).locator('img');
  const pollImageWidth = () => expect.poll(() => image.evaluate((element) => element.naturalWidth));
  await openInstalledApp(page, await newAccount());
  await page.getByRole('link', { name: 'Catalogue' }).click();
  await pollImageWidth().toBeGreaterThan(0);

  await context.setOffline(true);
  await page.reload();
  await pollImageWidth().toBeGreaterThan(0);
});
