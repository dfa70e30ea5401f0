import { randomUUID } from 'node:crypto';
import { clientBody } from '../../support/bodies';
import { button, expect } from './test';

export const store = (account, collection, body) =>
  account.put(`/${collection}/${randomUUID()}`, { ...body, updatedAt: new Date().toISOString() });

export const addClient = (account, fields?) => store(account, 'clients', clientBody(fields));

export const section = (page, item) => page.getByRole('group', { name: `Item: ${item}`, exact: true });

export const option = (page, item, name) =>
  section(page, item).locator(`[aria-checked]:is([aria-label="${name}"], [aria-label^="${name},"])`);

export const runningScore = (page) => page.getByRole('status', { name: 'Running score' });

export const finalScore = (page) => page.getByRole('group', { name: 'Score', exact: true });

/** Takes `{ item: option }`, with a list for several ticks. */
export async function answer(page, answers) {
  for (const [item, names] of Object.entries(answers)) {
    for (const name of [names].flat()) await option(page, item, name).click();
  }
}

export const complete = (page) => button(page, 'Complete').click();

export const chooseInDialog = (page, name) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^(\\w\\w )?${name}`) })
    .click();

export async function startAssessment(page, ...choices) {
  await button(page, 'New assessment').first().click();
  for (const name of choices) await chooseInDialog(page, name);
  await expect(runningScore(page)).toBeVisible();
}
