import { openAs, sampleAccount } from '../support/accounts';
import { button } from '../support/test';
import { tour } from '../support/tour';

tour('home', async ({ page, look, size }) => {
  await openAs(page, await sampleAccount('clinician'));
  await look('home');
  if (size === 'phone') {
    await button(page, 'More').click();
    await look('more');
  }
  await page.goto('/no-such-page');
  await look('not-found');
});
