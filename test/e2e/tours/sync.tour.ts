import { newAccount, openAs } from '../support/accounts';
import { addClient } from '../support/assessing';
import { addFingerprintReader } from '../support/device';
import { editGoalsOffline, saveConflictingGoals } from '../support/sync';
import { button, expect } from '../support/test';
import { tour } from '../support/tour';

tour('sync states', async ({ page, context, look }) => {
  const account = await newAccount();
  const client = await addClient(account);
  await saveConflictingGoals(account, client, [
    'Get to the marae on Sundays.',
    'Sit at the table for meals.',
  ]);
  await openAs(page, account, `/versions/clients/${client.id}`);
  await expect(button(page, 'Restore this version')).toBeVisible();
  await look('versions');

  await editGoalsOffline(page, account, client, 'Walk to the letterbox.');
  await look('client-offline');
  await page.getByRole('button', { name: "You're offline" }).click();
  await look('sync-waiting');

  await account.delete(`/clients/${client.id}`);
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Needs attention', exact: true })).toBeVisible();
  await look('sync-attention');
});

tour('biometric lock', async ({ page, look }) => {
  const reader = await addFingerprintReader(page);
  await openAs(page, await newAccount());
  await look('lock-offer');
  await button(page, 'Turn on biometric unlock').click();
  await expect(page.getByRole('link', { name: 'Home' })).toBeVisible();
  await reader.recognises(false);
  await page.reload();
  await expect(page.getByText('2 tries left')).toBeVisible();
  await look('lock');
});
