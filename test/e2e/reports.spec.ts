import { pdfPages, pdfText } from '../support/pdf';
import {
  AWKWARD_LINE,
  BRADEN,
  CLIENT,
  completed,
  putClient,
  putNew,
  WATERLOW,
} from '../support/report-cases';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { downloadFrom } from './support/files';
import { button, expect, field, SIZES, test } from './support/test';

const OTHER = { displayName: 'Bruno Elsewhere', dob: '1951-06-09', consent: true };

const justification = (page) => field(page, 'Clinical justification');
const preview = (page) => page.frameLocator('[title="Report preview"]').locator('body');

async function caseload() {
  const account = await newAccount();
  const mere = await putClient(account, [completed('waterlow', WATERLOW)]);
  await putClient(account, [completed('braden', BRADEN)], OTHER);
  return { account, mere };
}

test('Acceptance check 6: a Waterlow becomes a report, whose PDF downloads and which appears under Reports', async ({
  page,
  anotherDevice,
}) => {
  const { account, mere } = await caseload();
  await page.setViewportSize(SIZES.phone);
  await openAs(page, account, `/assessments/${mere.assessmentIds[0]}`);
  await button(page, 'Generate report').click();
  await expect(page.getByRole('checkbox', { name: /Waterlow 20/ })).toBeChecked();
  await justification(page).fill(AWKWARD_LINE);

  await test.step('a PDF that fails shows its error and keeps the draft', async () => {
    const json = { code: 'pdf_failed', message: 'The PDF could not be made.' };
    await page.route('**/issue', (route) => route.fulfill({ status: 503, json }), { times: 1 });
    await button(page, 'Export PDF').click();
    await expect(page.getByRole('alert')).toContainText(`Your draft is kept${json.message}`);
    expect((await account.get('/reports')).items).toMatchObject([
      { status: 'draft', justification: AWKWARD_LINE },
    ]);
  });

  const pdf = await downloadFrom(page, button(page, 'Export PDF'));
  expect(pdf.name).toMatch(/^Mere Ōtaki - Clinical report - .*\.pdf$/);
  const pages = await pdfPages(pdf.bytes);
  for (const [index, text] of pages.entries()) {
    expect(text).toContain('Mere Ōtaki · born 1 Mar 1948 · Confidential');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  }
  expect(pages[0]).toContain('Waterlow 23 Nov 2026 20 points Very high risk');
  expect(pages.join(' ')).toContain(AWKWARD_LINE);
  expect(pages.join(' ')).not.toMatch(/DRAFT|Bruno|Export PDF/);

  await expect(page.getByRole('heading', { name: 'Issued report' })).toBeVisible();
  await expect(justification(page)).toHaveCount(0);
  await page.goto('/reports');
  await page.getByRole('tab', { name: 'Issued' }).click();
  await expect(page.getByRole('button', { name: /^Mere Ōtaki Clinical report/ })).toBeVisible();

  await test.step('a second device has it as issued, whatever has changed since', async () => {
    await putNew(account, 'clients', { ...CLIENT, goals: 'A later goal.' }, mere.clientId);
    await account.delete(`/assessments/${mere.assessmentIds[0]}`);
    const desk = await anotherDevice({ viewport: SIZES.desktop, timezoneId: 'Australia/Perth' });
    await openAs(desk, account, '/reports');
    await field(desk, 'Search reports').fill('bruno');
    await expect(desk.getByText('No reports here')).toBeVisible();
    await field(desk, 'Search reports').fill('otaki');
    const again = await downloadFrom(desk, desk.getByRole('button', { name: /^Share again/ }));
    expect(again.bytes.equals(pdf.bytes)).toBe(true);

    await desk.getByRole('button', { name: /^Mere Ōtaki/ }).click();
    await expect(preview(desk)).toContainText('Very high risk');
    await expect(preview(desk)).not.toContainText('A later goal.');
    await button(desk, 'Duplicate').click();
    await expect(justification(desk)).toHaveValue(AWKWARD_LINE);
    await expect(preview(desk)).toContainText('A later goal.');
    await button(desk, 'More actions').click();
    await button(desk, 'Delete report').click();
    await button(desk, 'Delete').click();
    await expect(desk.getByRole('heading', { name: 'Issued report' })).toBeVisible();
    await expect
      .poll(async () => (await account.get('/reports')).items)
      .toMatchObject([{ status: 'issued', conflict: false }]);
  });
});

test('a draft saves and previews as it is typed, takes a product, and carries nothing to another client', async ({
  page,
  context,
}) => {
  const { account } = await caseload();
  const [product] = (await account.get('/products')).items;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize(SIZES.desktop);
  await openAs(page, account, '/reports');
  await button(page, 'Write a report').click();
  await page.getByRole('button', { name: /^Mere Ōtaki/ }).click();
  await expect(preview(page)).toContainText('Draft, not issued');

  await page.getByRole('radio', { name: 'NZ funders' }).click();
  await button(page, 'Function: Empty').click();
  await expect(justification(page)).toBeFocused();
  await page.keyboard.type('Mere slides');
  await button(page, 'Bold').click();
  await expect(preview(page).locator('strong', { hasText: 'slides' })).toBeInViewport();
  await expect(preview(page)).not.toContainText('Options considered');
  await expect(page.getByText('1 of 8 written.')).toBeVisible();
  await button(page, 'Copy Function').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Waterlow, 23 Nov 2026: 20 points[^]*\n\nMere slides$/);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto(`/catalogue/${product.id}`);
  await button(page, 'Add to report').click();
  await page.getByRole('button', { name: /^Mere Ōtaki/ }).click();
  await expect(justification(page)).toHaveValue(/## Function\nMere \*\*slides\*\*\n/);
  await expect(preview(page)).toContainText(product.name);

  await button(page, 'Change client').click();
  await page.getByRole('button', { name: /^Bruno/ }).click();
  await expect(preview(page)).toContainText('Bruno Elsewhere');
  await expect(preview(page)).toContainText(product.name);
  for (const place of [page.locator('body'), preview(page)])
    await expect(place).not.toContainText(/Mere|Waterlow/);
  await expect(justification(page)).not.toHaveValue(/slides/);
  await expect.poll(async () => (await account.get('/reports')).items).toHaveLength(2);
});

test('offline, Export prints the report alone, and the client’s whole record exports later', async ({
  page,
  context,
}) => {
  const { account, mere } = await caseload();
  const { id } = await putNew(account, 'reports', {
    ...mere,
    justification: 'Written at the kitchen table.',
  });
  const printed = [];
  await context.exposeFunction('notePrinted', (text) => printed.push(text));
  await context.addInitScript(() => (window.print = () => top.notePrinted(document.body.textContent)));
  await page.setViewportSize(SIZES.desktop);
  await openAs(page, account, `/reports/${id}`);
  await expect(preview(page)).toContainText('Draft, not issued');

  await context.setOffline(true);
  await button(page, 'Export PDF').click();
  await expect(page.getByRole('heading', { name: 'Issued report' })).toBeVisible();
  expect(printed).toEqual([expect.stringMatching(/Mere Ōtaki[^]*Written at the kitchen table/)]);
  expect(printed[0]).not.toMatch(/Draft|Bruno|Find a dealer/);
  await context.setOffline(false);
  await expect.poll(async () => (await account.get(`/reports/${id}`)).status).toBe('issued');

  await button(page, 'More actions').click();
  await button(page, 'Open client').click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(button(page, 'Share again: Clinical report')).toBeVisible();
  await button(page, 'More actions').click();
  const whole = await downloadFrom(page, page.getByRole('button', { name: /PDF/ }));
  expect(await pdfText(whole.bytes)).toMatch(/Client record.*Chairbound.*Written at the kitchen table/);
  await button(page, 'More actions').click();
  const json = await downloadFrom(page, page.getByRole('button', { name: /JSON/ }));
  expect(JSON.parse(json.bytes)).toMatchObject({
    client: CLIENT,
    measurements: [{ weightKg: 82 }],
    assessments: [{ score: 20, answers: WATERLOW }],
    reports: [{ id, status: 'issued' }],
  });
});

test('a draft’s preview stays at the top while its product loads', async ({ page }) => {
  await openAs(page, await sampleAccount('clinician'), '/reports');
  await page.route('**/api/products*', async (route) => {
    await expect(preview(page)).toContainText('Draft, not issued');
    await route.continue();
  });
  await page.getByRole('button', { name: /^Aroha Te Rangi/ }).click();
  await expect(preview(page).locator('img')).toBeAttached();
  await expect(preview(page).getByRole('heading', { level: 1 })).toBeInViewport();
});
