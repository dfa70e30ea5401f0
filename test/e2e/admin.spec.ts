import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { newAccount, openAs, sampleAccount } from './support/accounts';
import { downloadBytes, giveFile, giveFiles } from './support/files';
import { atPhoneAndDesktop, button, card, choose, expect, field, SIZES, test } from './support/test';

test.use({ viewport: SIZES.desktop });

const unique = () => randomUUID().slice(0, 8);
const lineOf = (page, line) => page.getByRole('group', { name: `Line ${line}`, exact: true });
const getUploadProgress = (page) => page.getByRole('progressbar', { name: 'Upload progress' });
const createPicture = () =>
  sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

test('a product is added, found by a clinician, and deactivated', async ({ page, anotherDevice }) => {
  const name = `Zephyr stool ${unique()}`;
  const picture = await createPicture();
  await openAs(page, await sampleAccount('admin'), '/admin/products');
  await button(page, 'Add product').click();
  await field(page, 'Name').fill(name);
  await giveFile(page, 'Upload a picture', 'front.png', '<svg/>');
  await expect(page.getByText('That file is not in JPEG, PNG or WebP format.')).toBeVisible();
  await giveFile(page, 'Upload a picture', 'front.png', picture);
  await giveFile(page, 'Upload a document', 'Care guide.pdf', '%PDF-1.7\n%%EOF');
  await expect(page.getByText(/^(front.webp|Care guide.pdf)$/)).toHaveCount(2);
  await field(page, 'Price in Australia').fill('$1,250.50');
  await button(page, 'Add another size').click();
  await field(page, 'Other width').fill('41,5');
  for (const [label, value] of [
    ['Frame', 'Bamboo'],
    ['Feet', 'Cork'],
  ]) {
    await button(page, 'Add a specification').click();
    await field(page, 'Specification').last().fill(label);
    await field(page, 'Value').last().fill(value);
  }
  await button(page, 'Move Row 2 up').click();
  await button(page, 'Save product').click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await page.getByRole('radio', { name: 'Seating' }).click();
  await button(page, 'Save product').dblclick();

  await page.getByRole('searchbox').fill(name);
  await expect(page).toHaveURL(/q=Zephyr/);
  await page.reload();
  await expect(page.getByRole('row', { name })).toContainText('$1,250.50');
  await expect(page.getByText('1 to 1 of 1')).toBeVisible();

  const clinician = await anotherDevice({ viewport: SIZES.phone });
  await openAs(clinician, await sampleAccount('clinician'), '/catalogue');
  await clinician.getByRole('searchbox').fill(name);
  await clinician.getByText(name).click();
  await expect(clinician.getByRole('main')).toContainText(/41\.5.*Cork.*Bamboo.*Care guide/);
  await expect(clinician.locator('img[src$="front.webp"]').first()).toHaveJSProperty('naturalWidth', 80);
  await expect(clinician.getByRole('main')).not.toContainText('1,250');

  await button(page, `Actions for ${name}`).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('row', { name })).toContainText('Inactive');
  await clinician.reload();
  await expect(clinician.getByText(/no longer/i).first()).toBeVisible();
});

test('a dealer is placed by its postcode and found by a clinician', async ({ page, anotherDevice }) => {
  const name = `Zeehan Mobility ${unique()}`;
  const account = await sampleAccount('clinician');
  await page.setViewportSize(SIZES.phone);
  await openAs(page, await sampleAccount('admin'), '/admin/dealers/new');
  await field(page, 'Name').fill(name);
  await choose(page, 'State or region', 'Tasmania');
  await field(page, 'Postcode').fill('7469');
  await expect(field(page, 'Latitude')).toHaveValue(/^-41\.\d+$/);
  await field(page, 'Latitude').fill('-41.9');
  await page.getByRole('checkbox', { name: 'Repairs' }).click();
  await button(page, 'Save dealer').click();
  await expect(page).toHaveURL(/admin\/dealers$/);
  expect((await account.get('/dealers')).items).toContainEqual(
    expect.objectContaining({ name, lat: -41.9, services: ['repairs'] }),
  );

  const clinician = await anotherDevice({
    viewport: SIZES.phone,
    permissions: ['geolocation'],
    geolocation: { latitude: -41.9, longitude: 145.3 },
  });
  await openAs(clinician, account, '/dealers?postcode=7469');
  await expect(clinician.getByText(name)).toBeVisible();
});

test('a price list is previewed, corrected, imported, and exported again', async ({
  page,
  anotherDevice,
}) => {
  const sku = `00${unique()}`;
  const file = `\ufeffsku;name;category;maxUserKg;priceAud\r\n${sku};Zinnia perch ${sku};seating;300 lb;1.250,00\r\n`;
  await openAs(page, await sampleAccount('admin'), '/admin/products');
  await button(page, 'Import').click();
  await giveFile(page, 'Choose a file', 'list.csv', file);
  await expect(lineOf(page, 2)).toContainText('“300 lb”: Write a number in kg');
  await giveFile(page, 'Choose the corrected file', 'list.csv', file.replace('300 lb', '136'));
  await expect(lineOf(page, 2)).toContainText('$1,250.00');
  await button(page, 'Import 1 row').click();
  await expect(page.getByText('Imported: 1 added, 0 changed')).toBeVisible();

  expect(String(await downloadBytes(page, button(page, 'Export CSV')))).toContain(
    `${sku},Zinnia perch ${sku},Seating,1250,,Yes,136`,
  );

  const clinician = await anotherDevice({ viewport: SIZES.phone });
  await openAs(clinician, await sampleAccount('clinician'), '/catalogue');
  await clinician.getByRole('searchbox').fill(sku);
  await expect(clinician.getByText(`Zinnia perch ${sku}`)).toBeVisible();
});

test('an announcement reaches its audience once, even when the first reply is lost', async ({
  page,
  anotherDevice,
}) => {
  const title = `Island clinic ${unique()}`;
  const islander = await newAccount({ region: 'NZ-CIT', profession: 'rehab' });
  await openAs(page, await sampleAccount('admin'), '/admin/announcements/new');
  await field(page, 'Title').fill(title);
  await field(page, 'Message').fill('Bring <b>measurements</b> & a cushion.');
  await page.getByRole('radio', { name: 'New Zealand' }).click();
  await page.getByRole('checkbox', { name: 'Chatham Islands' }).click();
  await page.getByRole('checkbox', { name: 'Rehabilitation specialist' }).click();
  await expect(page.getByText(title)).toBeVisible();

  await page.route(/announcements\/[\w-]{36}$/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  for (const outcome of ['cannot reach the server', 'Sent to']) {
    await page.getByRole('button', { name: /^Send to \d+/ }).click();
    await button(page.getByRole('dialog'), 'Send').click();
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expect(page.getByRole('row', { name: title })).toContainText('Chatham Islands');

  const clinician = await anotherDevice({ viewport: SIZES.phone });
  await openAs(clinician, islander, '/notifications');
  await expect(clinician.getByText('Bring <b>measurements</b> & a cushion.')).toHaveCount(1);
  await clinician.goto('/admin/announcements');
  await expect(clinician.getByText('There is nothing at this address')).toBeVisible();
});

test('an account that asked to be deleted is erased sooner, and the log says who did it', async ({
  page,
}) => {
  const { email, password, post } = await newAccount();
  await post('/me/deletion', { password });
  await openAs(page, await sampleAccount('admin'), '/admin');
  await page.getByRole('button', { name: /\d+ deletion request/ }).click();
  await page.getByRole('searchbox').fill(email);
  await button(page, `Erase now: ${email}`).click();
  await button(page, 'Erase account').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();

  const signIn = await page.request.post(`${process.env.E2E_API_URL}/api/auth/signin`, {
    data: { email, password },
  });
  expect(signIn.status()).toBe(401);
  await page.getByRole('link', { name: 'Change log' }).click();
  await expect(page.getByRole('row', { name: 'Erased an account' }).first()).toContainText('Alex Donnelly');
});

test('saving a product during an upload shows an error', async ({ page }) => {
  await openAs(page, await sampleAccount('admin'), '/admin/products/new');
  await field(page, 'Name').fill(`Zephyr stool ${unique()}`);
  await page.getByRole('radio', { name: 'Seating' }).click();
  await page.route('**/api/admin/files*', () => undefined);
  await giveFile(page, 'Upload a document', 'Care guide.pdf', '%PDF-1.7\n%%EOF');
  await expect(getUploadProgress(page)).toBeVisible();
  await button(page, 'Save product').click();
  await expect(page.getByText('A file is still uploading.')).toBeVisible();
});

atPhoneAndDesktop(() => {
  test('finished uploads do not move the controls below them', async ({ page }) => {
    const buffer = await createPicture();
    const heldRoutes = [];
    await openAs(page, await sampleAccount('admin'), '/admin/products/new');
    await page.route('**/api/admin/files*', (route) => heldRoutes.push(route));
    await giveFiles(page, 'Upload a picture', [
      { name: 'front.png', buffer },
      { name: 'side view with the footplates and both armrests removed.png', buffer },
    ]);
    await expect(getUploadProgress(page).first()).toBeVisible();
    await expect(page.getByRole('main')).toContainText(/Uploading, \d+%.*Waiting/);
    const documentButton = card(page, 'Upload a document');
    const initialBox = await documentButton.boundingBox();

    for (const count of [1, 2]) {
      await expect.poll(() => heldRoutes.length).toBe(count);
      await heldRoutes.at(-1).continue();
      await expect(page.getByText(/\.webp$/)).toHaveCount(count);
      expect(await documentButton.boundingBox()).toEqual(initialBox);
    }
  });
});

test('a rejected file is named, and the files after it still upload', async ({ page }) => {
  await openAs(page, await sampleAccount('admin'), '/admin/products/new');
  await giveFiles(page, 'Upload a picture', [
    { name: 'front.png', buffer: Buffer.from('<svg/>') },
    { name: 'side.png', buffer: await createPicture() },
  ]);
  await expect(page.getByText('front.png: That file is not in JPEG, PNG or WebP format.')).toBeVisible();
  await expect(page.getByText('side.webp')).toBeVisible();
  await expect(getUploadProgress(page)).toHaveCount(0);
});
