import { newAccount, openAs, sampleAccount } from './support/accounts';
import {
  addClient,
  answer,
  chooseInDialog,
  complete,
  finalScore,
  runningScore,
  section,
} from './support/assessing';
import { button, expect, field, test } from './support/test';

test('a template is built and used, and its result stays the same after it is edited and deleted', async ({
  page,
}) => {
  const account = await newAccount();
  await addClient(account);
  await openAs(page, account, '/tools');
  const group = (name) => page.getByRole('group', { name, exact: true });
  async function fill(name, values) {
    for (const [label, text] of Object.entries(values)) await field(group(name), label).fill(text);
  }

  await button(page, 'New template').click();
  await field(page, 'Title').fill('Chair check');
  await fill('Item 1', {
    Question: 'Sliding',
    'Option 1': 'Never',
    'Option 2': 'Daily',
    'Points for option 2': '3',
  });
  await button(page, 'Add a number').click();
  await fill('Item 2', { Question: 'Pain', Highest: '10' });
  await group('Item 2').getByRole('switch').click();
  await button(page, 'Add text').click();
  await fill('Item 3', { Question: 'Goal' });
  await button(page, 'Move Item 2 up').click();
  await button(page, 'Add a band').click();
  await button(page, 'Add a band').click();
  await fill('Band 1', { Name: 'Low', To: '7' });
  await fill('Band 2', { Name: 'Moderate' });
  await button(page, 'Save template').click();
  await expect(group('Band 2')).toContainText('This overlaps the band before. Start at 8.');
  await fill('Band 1', { To: '6' });
  await expect(group('Band 2')).not.toContainText('overlaps');
  await answer(page, { Sliding: 'Daily' });
  await expect(runningScore(page)).toContainText(/^3so far/);
  await button(page, 'Save template').click();

  await button(page, 'Custom for client').click();
  await chooseInDialog(page, 'Chair check');
  await chooseInDialog(page, 'Hemi Sample');
  await expect(section(page, 'Pain')).toContainText('1 of 2');
  await field(page, 'Pain').fill('4');
  await answer(page, { Sliding: 'Daily' });
  await field(page, 'Goal').fill('Sit <2 h & eat');
  await complete(page);
  await expect(finalScore(page)).toContainText(/^7of 13.*Moderate/);
  const result = page.url();

  await button(page, 'Back').click();
  await button(page, 'Actions for Chair check').click();
  await chooseInDialog(page, 'Edit');
  await button(page, 'Remove Item 1').click();
  await button(page, 'Spread evenly').click();
  await fill('Band 2', { Name: 'High' });
  await button(page, 'Save template').click();
  await expect(page.getByText('Seating · 2 items')).toBeVisible();
  await button(page, 'Actions for Chair check').click();
  await chooseInDialog(page, 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete “Chair check”?' }), 'Delete').click();
  await expect(button(page, 'Actions for Chair check')).toBeHidden();

  await page.goto(result);
  await expect(finalScore(page)).toContainText(/^7of 13.*Moderate/);
  for (const kept of ['Pain', 'Daily', 'Sit <2 h & eat'])
    await expect(page.getByText(kept, { exact: true })).toBeVisible();
});

test('licensed wording that an admin loads reaches a clinician, and stays when the server cannot be reached', async ({
  page,
  anotherDevice,
}) => {
  const descriptor = `Licensed descriptor ${Date.now()}`;
  const admin = await anotherDevice();
  await openAs(admin, await sampleAccount('admin'), '/admin/wording');
  await field(admin, 'Descriptor for option 1').first().fill(descriptor);
  await button(admin, 'Save wording').click();
  await expect(admin.getByRole('alert')).toContainText('Wording saved');

  await openAs(page, await newAccount(), '/assess/purpose_t');
  await expect(section(page, 'Mobility')).toContainText(descriptor);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(section(page, 'Mobility')).toContainText(descriptor);
});
