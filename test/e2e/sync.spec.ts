import { newAccount, openAs } from './support/accounts';
import { addClient } from './support/assessing';
import { createVerifiedDealer } from './support/dealers';
import { editGoalsOffline, saveConflictingGoals, waitUntilSynced } from './support/sync';
import { button, expect, field, SIZES, test } from './support/test';

const pollClients = (account) => expect.poll(async () => (await account.get('/clients')).items);

async function signIn(page, { email, password }) {
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await waitUntilSynced(page);
}

async function requestSignOut(page) {
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
}

test('Acceptance check 10: a client edited offline reaches a second device after reconnecting', async ({
  page,
  context,
  anotherDevice,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  const secondPage = await anotherDevice();
  await openAs(secondPage, account, `/clients/${client.id}?tab=profile`);
  await waitUntilSynced(secondPage);

  await page.setViewportSize(SIZES.phone);
  await editGoalsOffline(page, account, client, 'Walk to the letterbox.');
  await context.setOffline(false);
  await pollClients(account).toMatchObject([{ goals: 'Walk to the letterbox.' }]);

  await secondPage.reload();
  await expect(secondPage.getByText('Walk to the letterbox.')).toBeVisible();
});

test('an overwritten version can be viewed and restored', async ({ page }) => {
  const account = await newAccount();
  const client = await addClient(account);
  await saveConflictingGoals(account, client, ['Written on the tablet.', 'Written on the phone.']);
  await openAs(page, account, `/clients/${client.id}`);

  await button(page, 'View the other version').click();
  await expect(page.getByText('Written on the tablet.')).toBeVisible();
  await button(page, 'Restore this version').click();
  await pollClients(account).toMatchObject([{ goals: 'Written on the tablet.', conflict: false }]);
});

test('an offline edit of a client deleted elsewhere can be saved as a new client', async ({
  page,
  context,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await editGoalsOffline(page, account, client, 'Return to bowls.');
  await account.delete(`/clients/${client.id}`);
  await context.setOffline(false);

  await page.getByRole('main').getByRole('button', { name: '1 change needs attention' }).click();
  await button(page, 'Save as new: Hemi Sample').click();
  await button(page.getByRole('dialog'), 'Save as new').click();
  await pollClients(account).toMatchObject([
    { id: expect.not.stringMatching(client.id), goals: 'Return to bowls.' },
  ]);
});

test('an unsent edit is kept at sign-out and sent at the next sign-in', async ({ page, context }) => {
  const account = await newAccount();
  const client = await addClient(account);
  await editGoalsOffline(page, account, client, 'Sit out for lunch.');
  await page.route('**/api/clients/*', (route) => route.abort());
  await context.setOffline(false);

  await requestSignOut(page);
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
  await button(page, 'Keep and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, account);
  await pollClients(account).toMatchObject([{ goals: 'Sit out for lunch.' }]);
});

test('the next account sees no clients or prices of the previous account', async ({ page }) => {
  const [dealer, clinician] = await Promise.all([createVerifiedDealer(), newAccount()]);
  await addClient(dealer);
  await openAs(page, dealer, '/catalogue');
  await expect(page.getByText('AUD ex GST').first()).toBeVisible();
  await waitUntilSynced(page);
  await requestSignOut(page);
  // Only a cached response could now show a product.
  await page.route('**/api/products*', (route) => route.abort());
  await signIn(page, clinician);

  await page.getByRole('link', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await page.getByRole('link', { name: 'Catalogue' }).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('$');
});
