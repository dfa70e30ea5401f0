import { openAs, sampleAccount } from '../support/accounts';
import { button, expect, field } from '../support/test';
import { tour } from '../support/tour';

tour('reports', async ({ page, look, size }) => {
  const clinician = await sampleAccount('clinician');
  const paper = page.frameLocator('[title="Report preview"]').getByRole('heading', { level: 1 });
  await openAs(page, clinician, '/reports');
  await expect(page.getByText('Aroha Te Rangi')).toBeVisible();
  await look('reports');

  await page.getByRole('button', { name: /^Aroha Te Rangi/ }).click();
  await expect(button(page, 'Remove Quoll mid-wheel power chair')).toBeAttached();
  await look('report-draft');
  await field(page, 'Clinical justification').evaluate((box) => box.scrollIntoView({ block: 'center' }));
  await look('report-justification');
  if (size !== 'desktop') {
    await button(page, 'Copy the whole justification').scrollIntoViewIfNeeded();
    await look('report-checklist');
    await button(page, 'Preview').click();
    await expect(paper).toBeVisible();
    await look('report-preview');
  }

  await page.goBack();
  await page.getByRole('button', { name: /^Margaret Ellery/ }).click();
  await expect(paper).toHaveText('Tilt wheelchair and pressure cushion');
  await look('report-issued');

  const [product] = (await clinician.get('/products')).items;
  await page.goto(`/reports/new?productId=${product.id}`);
  await expect(page.getByText(product.name)).toBeVisible();
  await look('report-new');
});
