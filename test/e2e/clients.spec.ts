import { bradenBody, clientBody, measurementBody, reportBody } from '../support/bodies';
import { newAccount, openAs } from './support/accounts';
import { store } from './support/assessing';
import { atPhoneAndDesktop, button, choose, expect, field, test } from './support/test';

const EMPTY = 'No clients yet – add your first client';
const stored = (account, collection) => expect.poll(async () => (await account.get(`/${collection}`)).items);

atPhoneAndDesktop(() => {
  test('Acceptance check 1: a new account’s Clients shows the empty state and an Add button', async ({
    page,
  }) => {
    await openAs(page, await newAccount());
    await page.getByRole('link', { name: 'Clients' }).click();
    await expect(page.getByText(EMPTY)).toBeVisible();
    await expect(button(page, 'Add client')).toBeVisible();
  });

  test('Acceptance check 2: a client cannot be saved without consent', async ({ page }) => {
    const account = await newAccount();
    await openAs(page, account, '/clients');
    await button(page, 'Add client').click();
    await field(page, 'Name').fill('Hemi Sample');
    await field(page, 'Date of birth').fill('1/3/1948');
    await button(page, 'Save').click();
    await expect(page.getByText('Record the client’s consent before saving.')).toBeInViewport();
    await stored(account, 'clients').toEqual([]);

    await page.getByRole('checkbox', { name: 'given consent' }).click();
    await button(page, 'Save').dblclick();
    await expect(page).toHaveURL(/clients\/[0-9a-f-]{36}/);
    await stored(account, 'clients').toMatchObject([{ displayName: 'Hemi Sample', consent: true }]);
  });

  test('Acceptance check 12: deleting a client removes their assessments and reports', async ({ page }) => {
    const account = await newAccount();
    const { id } = await store(account, 'clients', clientBody());
    const assessments = await Promise.all([1, 2].map(() => store(account, 'assessments', bradenBody(id))));
    await store(account, 'measurements', measurementBody(id));
    const report = await store(account, 'reports', reportBody(id, { assessmentIds: [assessments[0].id] }));
    await openAs(page, account, `/clients/${id}`);

    for (const answer of ['Cancel', 'Delete client']) {
      await button(page, 'More actions').click();
      await button(page, 'Delete client').click();
      await expect(page.getByRole('dialog')).toContainText('2 assessments, 1 measurement and 1 report');
      await button(page, answer).click();
    }
    await expect(page.getByText(EMPTY)).toBeVisible();
    for (const collection of ['clients', 'assessments', 'measurements', 'reports'])
      await stored(account, collection).toEqual([]);
    await expect(account.get(`/reports/${report.id}/pdf`)).rejects.toThrow(/404|410/);
  });
});

test('every client field and measure survives Back, a save and a reload', async ({ page }) => {
  const account = await newAccount();
  await store(account, 'clients', clientBody({ displayName: 'otaki sample', dob: '1938-04-03' }));
  await openAs(page, account, '/clients');
  await button(page, 'Add client').click();
  await field(page, 'Name').fill('Ōtaki Sample');
  await page.getByRole('checkbox', { name: 'given consent' }).press('Space');
  for (const [typed, message] of [
    ['31/02/1938', 'Enter a real date'],
    ['1/1/2999', 'cannot be in the future'],
  ]) {
    await field(page, 'Date of birth').fill(typed);
    await button(page, 'Save').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await field(page, 'Date of birth').fill('03/04/1938');
  await expect(page.getByText('This may be a duplicate')).toBeVisible();
  await field(page, 'Identifier').fill('ZZZ0016');
  await field(page, 'Female').click();
  await field(page, 'Conditions').pressSequentially('Stroke, left weakness\nType 2 diabetes');
  await field(page, 'Disability information').fill('Needs help to stand.');
  await field(page, 'Goals').fill('Get to the marae.');
  await field(page, 'Self-propelling').click();
  await choose(page, 'Funder', 'ACC');
  await field(page, 'Funder’s reference').fill('A-123');

  await page.goBack();
  await button(page, 'Add client').click();
  await expect(page.getByText('Your unsaved typing is still here.')).toBeVisible();
  await button(page, 'Save').click();
  await stored(account, 'clients').toContainEqual(
    expect.objectContaining({
      displayName: 'Ōtaki Sample',
      dob: '1938-04-03',
      identifier: 'ZZZ0016',
      sex: 'female',
      conditions: ['Stroke, left weakness', 'Type 2 diabetes'],
      disabilityInfo: 'Needs help to stand.',
      goals: 'Get to the marae.',
      needsTags: ['self_propel'],
      funder: 'acc',
      funderRef: 'A-123',
    }),
  );

  await page.getByRole('tab', { name: 'Measurements' }).click();
  await button(page, 'Add measurement').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter at least one measure.')).toBeVisible();
  await field(page, 'Weight').fill('72,5');
  await page.getByRole('textbox', { name: 'Hip width' }).fill('43');
  await page.getByRole('textbox', { name: 'Buttock to back of knee' }).fill('48 cm');
  await field(page, 'Notes').fill('Chair scales');
  await button(page, 'Save').click();
  await stored(account, 'measurements').toMatchObject([
    { weightKg: 72.5, seatWidthCm: 43, seatDepthCm: 48, notes: 'Chair scales' },
  ]);

  await page.reload();
  await expect(page.getByText('born 3 Apr 1938')).toBeVisible();
  await expect(page.getByText('thigh length 48 cm · Chair scales')).toBeVisible();
});

test('the list searches, sorts, archives and restores, and shows one client at a time', async ({ page }) => {
  const account = await newAccount();
  const early = await store(
    account,
    'clients',
    clientBody({ displayName: "Ann O'Sample", identifier: '20417' }),
  );
  const late = await store(account, 'clients', clientBody({ displayName: 'Zoe Ōtaki' }));
  await store(account, 'assessments', bradenBody(early.id));
  await store(account, 'measurements', measurementBody(early.id));
  await store(account, 'assessments', bradenBody(late.id, { completedAt: '2026-07-01T00:00:00.000Z' }));
  await openAs(page, account, '/clients');

  const cards = page.getByRole('button', { name: /^(Ann|Zoe) / });
  await expect(cards).toHaveText([/Zoe Ōtaki.*Braden 12.*High/, /Ann O'Sample/]);
  await choose(page, 'Sort and show', 'Name');
  await expect(cards).toHaveText([/Ann/, /Zoe/]);
  for (const [query, name] of [
    ['otaki', /Zoe/],
    ['O’Sample', /Ann/],
    ['2041', /Ann/],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(cards).toHaveText([name]);
  }
  await cards.click();
  await expect(page.getByRole('button', { name: '72.5 kg' })).toBeVisible();
  await button(page, 'Clear search').click();
  await cards.last().click();
  await expect(page.getByRole('heading', { name: 'Zoe Ōtaki' })).toBeVisible();
  await expect(page.getByText('72.5')).toHaveCount(0);

  await button(page, 'More actions').click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await expect(cards).toHaveText([/Ann/]);
  await button(page, 'Restore').click();
  await expect(cards).toHaveCount(2);
});
