import { newAccount, openAs, sampleAccount } from '../support/accounts';
import { button, expect, heading } from '../support/test';
import { tour } from '../support/tour';

tour('the CPD log, inbox and settings', async ({ page, look }) => {
  async function visit(control, title, picture) {
    await page.getByRole('button', { name: control }).first().click();
    await expect(heading(page, title)).toBeVisible();
    await look(picture);
    await button(page, 'Back').or(button(page, 'Close')).last().click();
  }

  const clinician = await sampleAccount('clinician');
  await openAs(page, clinician, '/cpd');
  await expect(heading(page, 'Activities')).toBeVisible();
  await look('cpd');
  await heading(page, 'Badges').evaluate((title) => title.scrollIntoView());
  await look('cpd-badges');
  await visit('Target and year', 'Target and year', 'cpd-target');

  const { items: entries } = await clinician.get('/cpd');
  for (const source of ['manual', 'course']) {
    await page.goto(`/cpd/activity/${entries.find((entry) => entry.source === source).id}`);
    await expect(heading(page, 'What you learned')).toBeVisible();
    await look(`cpd-entry-${source}`);
  }

  await page.goto('/notifications');
  await expect(page.getByText('More cushions are available to trial')).toBeAttached();
  await look('notifications');

  await page.goto('/settings');
  await look('settings');
  await visit('Edit profile', 'Your profile', 'settings-profile');
  await visit('Change password', 'Change password', 'settings-password');
  await visit('Signed-in devices', 'This device', 'settings-devices');
  await visit('Dealer access', 'Dealer access', 'settings-dealer');
  await visit('About Plumbline', 'About Plumbline', 'settings-about');
  await visit('Delete my account', 'Delete my account', 'settings-delete');
});

tour('an empty CPD log and inbox, and a pending deletion', async ({ page, look }) => {
  const account = await newAccount({ region: 'NZ-WGN', profession: 'physio' });
  await openAs(page, account, '/cpd');
  await look('cpd-empty');
  await page.goto('/notifications');
  await look('notifications-empty');

  await page.goto('about:blank');
  await account.post('/me/deletion', { password: account.password });
  await openAs(page, account);
  await expect(button(page, 'Cancel deletion')).toBeVisible();
  await look('deletion-pending');
});
