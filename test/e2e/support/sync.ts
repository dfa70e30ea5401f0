import { randomUUID } from 'node:crypto';
import { clientBody } from '../../support/bodies';
import { openAs } from './accounts';
import { button, expect, field } from './test';

export const waitUntilSynced = (page) => expect(button(page, 'All changes synced')).toBeVisible();

/** Opens the client editor, disconnects the browser and saves `goals`. */
export async function editGoalsOffline(page, account, client, goals) {
  await openAs(page, account, `/clients/${client.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Edit details').click();
  await field(page, 'Goals').fill(goals);
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText("You're offline · 1 change waiting")).toBeVisible();
}

/** Saves two edits based on the same version, as two offline devices would. The second one wins. */
export async function saveConflictingGoals(account, client, [overwritten, current]) {
  for (const goals of [overwritten, current]) {
    const envelope = { writeId: randomUUID(), baseWriteId: client.writeId, updatedAt: new Date() };
    await account.put(`/clients/${client.id}`, { ...clientBody({ goals }), ...envelope });
  }
}
