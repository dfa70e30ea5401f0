import { templateBody } from '../../support/bodies';
import { newAccount, openAs, sampleAccount } from '../support/accounts';
import { answer, complete, finalScore, section, store } from '../support/assessing';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

async function sample(account, name) {
  const [client] = (await account.get(`/clients?q=${name}`)).items;
  const { items } = await account.get(`/assessments?clientId=${client.id}`);
  const latest = (tool) =>
    items.filter(({ type }) => type === tool).sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];
  return { id: client.id, result: (tool) => `/assessments/${latest(tool).id}` };
}

/** Goes to an address as the browser's Forward button would, which is quicker than loading the app again. */
const visit = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

const scrollTo = (place) => place.evaluate((element) => element.scrollIntoView());

tour('assessment forms', async ({ page, look, size }) => {
  await openAs(page, await sampleAccount('clinician'), '/tools');
  await look('tools');

  await button(page, 'Quick BMI').click();
  await field(page, 'Height').fill('170');
  await field(page, 'Weight').fill('70');
  await look('assess-bmi');
  await complete(page);
  await expect(finalScore(page)).toBeVisible();
  await look('result-quick');

  await visit(page, '/assess/purpose_t');
  await answer(page, { Mobility: 'Mostly in bed or a chair' });
  await page.getByRole('button', { name: 'Sacrum: Not checked' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Pressure injury' }).click();
  await look('assess-skin-site');
  await button(page, 'Done').click();
  await scrollTo(section(page, 'Skin, site by site'));
  await look('assess-skin');

  await visit(page, '/templates/new');
  await field(page, 'Title').fill('Shower chair check');
  for (const [name, text] of Object.entries({
    Question: 'Sitting balance',
    'Option 1': 'Steady',
    'Option 2': 'Needs support',
  }))
    await field(page, name).fill(text);
  await look('template-builder');
  for (const name of ['Low concern', 'Review soon']) {
    await button(page, 'Add a band').click();
    await field(page, 'Name').last().fill(name);
  }
  await scrollTo(page.getByRole('heading', { name: 'Bands' }));
  await look('template-bands');
  if (size === 'desktop') return;
  await button(page, 'Preview').click();
  await look('template-preview');
});

tour('assessments of sample clients', async ({ page, look }) => {
  const account = await sampleAccount('clinician');
  const [margaret, dorothy, wei] = await Promise.all(
    ['ellery', 'whitlock', 'zhang'].map((name) => sample(account, name)),
  );
  await openAs(page, account, `/assess/braden?clientId=${margaret.id}`);
  await expect(section(page, 'Moisture')).toBeVisible();
  await look('assess-braden');

  const stops = [
    ['assess-waterlow', `/assess/waterlow?clientId=${margaret.id}`, 'Waterlow Score'],
    ['assess-fim', `/assess/fim?clientId=${wei.id}`, 'Memory'],
    ['result-draft', wei.result('fim'), 'FIM draft'],
    ['result-purpose-t', dorothy.result('purpose_t'), 'Skin'],
    ['result-fim', margaret.result('fim'), 'Profile'],
    ['result-braden', margaret.result('braden'), 'Braden over time'],
  ];
  for (const [name, path, heading] of stops) {
    await visit(page, path);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await look(name);
  }
  await button(page, 'Change the review date').click();
  await look('result-review-date');
});

tour('instrument wording', async ({ page, look }) => {
  await openAs(page, await sampleAccount('admin'), '/admin/wording?tool=braden');
  await expect(field(page, 'Licence statement')).toBeVisible();
  await look('admin-wording');
});

tour('a saved template', async ({ page, look }) => {
  const account = await newAccount();
  const template = await store(account, 'templates', templateBody());
  await openAs(page, account, `/templates/${template.id}`);
  await expect(field(page, 'Title')).toHaveValue('Seating check');
  await look('template-editor');
});
