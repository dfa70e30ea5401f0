import { randomUUID } from 'node:crypto';
import { clientBody } from '../support/bodies';
import { pdfText } from '../support/pdf';
import { mailsTo, newAccount, openAs, sampleAccount } from './support/accounts';
import { addClient } from './support/assessing';
import { downloadBytes } from './support/files';
import { holdNextResponse } from './support/network';
import { editGoalsOffline, waitUntilSynced } from './support/sync';
import { button, card, choose, expect, field, SIZES, test } from './support/test';

test('CPD logged offline counts at once, earns a badge and reaches the summary', async ({
  page,
  context,
}) => {
  await page.setViewportSize(SIZES.phone);
  const me = await newAccount();
  await openAs(page, me, '/cpd');
  await expect(page.getByText('20 hours to go')).toBeVisible();
  await button(page, 'Add').click();
  await field(page, 'Title').fill('Seating workshop in Ōtaki');
  await context.setOffline(true);
  await field(page, 'Hours').fill('41');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number from 0.25 to 40 hours.')).toBeVisible();
  await field(page, 'Hours').fill('10,5');
  await page.getByRole('switch', { name: 'Interactive' }).click();
  await button(page, 'Save').dblclick();
  await expect(page.getByText('9.5 hours to go')).toBeVisible();
  await expect(page.getByRole('group', { name: '10 hours in a year' })).toContainText('Earned');
  await expect(page.getByRole('group', { name: '20 hours in a year' })).toContainText('10.5 of 20 h');

  await expect(page.getByText('1 reflection needed')).toBeVisible();
  await card(page, 'Seating workshop').click();
  await field(page, 'Reflection').fill('Pelvis first, then <everything> else.');
  await button(page, 'Save').click();
  await expect(card(page, 'Waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Target and year').click();
  await field(page, 'Yearly target').fill('10');
  await choose(page, 'Year starts on', '1 January');
  await button(page, 'Save').click();
  await expect(page.getByText('Target met')).toBeVisible();
  await expect(page.getByText(/1 Jan \d{4} to 31 Dec/)).toBeVisible();

  const summary = await pdfText(await downloadBytes(page, button(page, 'Summary PDF')));
  for (const words of [
    'Seating workshop in Ōtaki',
    'Target of 10 met',
    'Pelvis first, then <everything> else.',
  ])
    expect(summary).toContain(words);

  await card(page, 'Seating workshop').click();
  await button(page, 'Delete activity').click();
  await button(page.getByRole('dialog'), 'Delete activity').click();
  await expect(page.getByText('Nothing logged in this year')).toBeVisible();
  await expect.poll(async () => (await me.get('/cpd')).items).toEqual([]);
});

test('news of a dealer application reaches the open inbox though permission is denied', async ({ page }) => {
  await page.setViewportSize(SIZES.desktop);
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  const [me, admin] = await Promise.all([newAccount(), sampleAccount('admin')]);
  await openAs(page, me, '/settings/dealer');
  await page.getByLabel('ABN').fill('66 999 000 004');
  await button(page, 'Apply').click();
  await expect(page.getByText('Your application is with the supplier')).toBeVisible();

  await page.getByRole('link', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Webinars' }).click();
  await page.getByRole('switch', { name: 'Trial requests' }).click();
  await expect.poll(async () => (await me.get('/me')).notifyTopics).toEqual(['update']);

  const reason = 'That ABN belongs to another business.';
  await admin.put(`/admin/dealer-requests/${me.user.id}`, { status: 'rejected', reason });
  const news = page.getByRole('main').getByRole('button', { name: /dealer application/i });
  await expect(news.getByText('New', { exact: true })).toBeVisible({ timeout: 15_000 });
  await news.click();
  await expect(page.getByRole('heading', { name: 'Your application was not approved' })).toBeVisible();
  await expect(page.getByText(reason)).toBeVisible();
  await page.goBack();
  await expect(news).toBeVisible();
  await expect(news.getByText('New', { exact: true })).toHaveCount(0);
});

test('a user edits their profile, signs out a lost phone and changes their password', async ({
  page,
  anotherDevice,
}) => {
  const me = await newAccount();
  const phone = await anotherDevice({
    userAgent: 'Mozilla/5.0 (Android 14; Mobile; rv:130.0) Gecko/130.0 Firefox/130.0',
  });
  await Promise.all([openAs(phone, me, '/settings'), openAs(page, me, '/settings')]);
  await button(page, 'Edit profile').click();
  await choose(page, 'State or region', 'Otago');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText('Otago')).toBeVisible();

  await card(page, 'Signed-in devices').click();
  await button(page, 'Sign out Firefox on Android').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Firefox on Android')).toHaveCount(0);
  await phone.reload();
  await expect(button(phone, 'Sign in')).toBeVisible();

  await button(page, 'Back').click();
  await card(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('a brand new phrase');
  await button(page, 'Change password').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(me.password);
  await button(page, 'Change password').click();
  await expect(page).toHaveURL(/settings$/);
  await card(page, 'Signed-in devices').click();
  await expect(page.getByText('You are not signed in anywhere else.')).toBeVisible();
});

test('deleting the account offers the export, wipes the browser and can be cancelled', async ({ page }) => {
  const me = await newAccount();
  await me.put(`/clients/${randomUUID()}`, clientBody({ updatedAt: new Date() }));
  const storedForMe = () =>
    page.evaluate(async (id) => {
      const databases = (await indexedDB.databases()).map(({ name }) => name);
      return [...databases, ...Object.entries(localStorage).flat()].filter((text) => text.includes(id));
    }, me.user.id);

  await openAs(page, me, '/settings/delete');
  const exported = JSON.parse(await downloadBytes(page, button(page, 'Download all my data')));
  expect(exported).toMatchObject({ user: { email: me.email }, clients: [{ displayName: 'Hemi Sample' }] });
  expect((await storedForMe()).length).toBeGreaterThan(1);

  await field(page, 'Password').fill(me.password);
  await button(page, 'Delete my account').click();
  await button(page, 'Sign in').click();
  await expect.poll(storedForMe).toEqual([]);
  await expect.poll(async () => (await mailsTo(me.email))[0].subject).toContain('will be deleted');

  await field(page, 'Email').fill(me.email);
  await field(page, 'Password').fill(me.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('button')).toHaveText(['Cancel deletion', 'Sign out']);
  await button(page, 'Cancel deletion').click();
  await expect(page.getByText('Deletion cancelled')).toBeVisible();
  await page.goto('/clients');
  await expect(page.getByText('Hemi Sample').first()).toBeVisible();
});

test('a device that is signed out from elsewhere erases its cached records and keeps its unsent work', async ({
  page,
  context,
}) => {
  const me = await newAccount();
  const client = await addClient(me);
  const listDatabases = () =>
    page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  await editGoalsOffline(page, me, client, 'Walk to the letterbox.');
  expect(await listDatabases()).toContain(`plumbline-${me.user.id}`);

  await me.delete('/me/devices');
  await context.setOffline(false);
  await expect(field(page, 'Password')).toBeVisible();
  await expect.poll(listDatabases).not.toContain(`plumbline-${me.user.id}`);

  await field(page, 'Password').fill(me.password);
  await button(page, 'Sign in').click();
  await expect.poll(async () => (await me.get(`/clients/${client.id}`)).goals).toBe('Walk to the letterbox.');
});

test('a late rejection of the old session does not end a new one', async ({ page }) => {
  const me = await newAccount();
  await openAs(page, me);
  await waitUntilSynced(page);
  await page.goto('about:blank');
  await me.delete('/me/devices');

  // Each request made at launch tries one refresh. Routes run in reverse order of registration.
  const secondRefresh = await holdNextResponse(page, '**/api/auth/refresh');
  const firstRefresh = await holdNextResponse(page, '**/api/auth/refresh');
  await page.goto('/');
  await expect(page.getByRole('link', { name: 'Clients' })).toBeVisible();
  const deliverFirstRejection = await firstRefresh.received;
  await deliverFirstRejection();
  const deliverSecondRejection = await secondRefresh.received;

  await field(page, 'Password').fill(me.password);
  await button(page, 'Sign in').click();
  // Long enough for a sign-in that does not wait for the refresh to finish first.
  await page.waitForTimeout(1000);
  await deliverSecondRejection();

  const client = await addClient(me);
  await page.getByRole('link', { name: 'Clients' }).click();
  await page.reload();
  await expect(page.getByText(client.displayName).first()).toBeVisible();
});

test('the badge count has no total until the courses load', async ({ page }) => {
  const courses = await holdNextResponse(page, '**/api/courses*');
  await openAs(page, await newAccount(), '/cpd');
  await expect(page.getByText('0 earned', { exact: true })).toBeVisible();
  const deliverCourses = await courses.received;
  await deliverCourses();
  await expect(page.getByText(/^0 of \d+ earned$/)).toBeVisible();
});
