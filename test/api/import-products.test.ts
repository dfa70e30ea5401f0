import { randomUUID } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { accepted } from '../../dev/caller';
import { refusalsOf, startImports, workbookOf } from '../support/imports';
import { priceList } from '../support/uploads';

const { api, admin, preview, apply, download, stored, clear } = await startImports('products');

const CLEAN = 'sku,name,category,seatWidthCm,priceAud\n00123,Kōwhai chair,pressure_care,45.5,1250.50\n';

/** A workbook with its first sheet's XML edited, for cells that the writer cannot make. */
async function editedWorkbook(rows, edit) {
  const parts = unzipSync(await workbookOf(rows));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) });
}

it('previews a list saved by Excel, and imports it only once every line is right', async () => {
  const file = [
    '\ufeffsku,name,category,maxUserKg,priceAud',
    '00123,"Chair, 18"" seat",mobility,136,"$1,250.00"',
    '00124,Foam cushion,seating,,POA',
    '00125,Wide chair,mobility,300 lb,900',
  ].join('\r\n');
  const report = await preview(file);
  expect(report).toMatchObject({ added: 2, refused: 1 });
  expect(report.rows[0].name).toBe('00123 · Chair, 18" seat');
  expect(report.rows[0].changes).toContainEqual({ column: 'Price (AUD)', from: '', to: '$1,250.00' });
  expect(refusalsOf(report)).toEqual([
    '4 Maximum user weight (kg) “300 lb”: Write a number in kg, such as 136. Other units are not converted.',
  ]);
  expect((await apply(file)).code).toBe('rows_refused');
  expect(await stored()).toEqual([]);

  const corrected = file.replace('300 lb', '135 kg');
  const twice = await Promise.all([apply(corrected), apply(corrected)]);
  expect(twice.map(({ added, unchanged }) => [added, unchanged]).sort()).toEqual([
    [0, 3],
    [3, 0],
  ]);
  expect(await stored()).toMatchObject([
    { sku: '00123', maxUserKg: 136, priceAud: 1250, active: true },
    { sku: '00124', maxUserKg: null, priceAud: null },
    { sku: '00125', maxUserKg: 135 },
  ]);
});

it.each(
  Object.entries({
    'semicolons and decimal commas':
      'sep=;\nsku;name;category;seatWidthCm;priceAud\n00123;Kōwhai chair;pressure_care;45,5;1.250,50',
    'tabs and old Mac line ends': CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r'),
    'a title and empty rows': `Price list, 2027\n,,,,\n${CLEAN.replace('\n', '\n\n  \n')}${',,,,\n'.repeat(50_000)}`,
    'headings in words, in another order':
      'PRICE AUD , Notes, Seat width (cm), Category, Product, Sku\n AU$ 1 250.50, New, 45.5cm, Pressure Care, "Ko\u0304whai\u00a0chair", 00123',
    'a workbook with a cover sheet': await workbookOf([
      { sheet: 'Cover', data: [['Our range']] },
      {
        sheet: 'List',
        data: [
          ['2027'],
          [],
          ['SKU', 'Name', 'Category', 'Seat width', 'AUD'],
          ['00123', 'Kōwhai chair', 'Pressure care', 45.5, 1250.5000000000002],
        ],
      },
    ]),
  }),
)('reads %s like the clean file', async (_form, file) => {
  const { rows } = await preview(CLEAN);
  expect(await preview(file)).toMatchObject({ added: 1, refused: 0, rows: [{ changes: rows[0].changes }] });
});

it('changes only the columns that a file has, and clears a cell left empty', async () => {
  await apply(`${CLEAN}B-2,Other,seating,40,10`);
  const report = await apply('sku,priceNzd,seatWidthCm,Price,Seat depth (")\n00123,1400,,7,18');
  expect(report.ignoredColumns).toEqual(['Price', 'Seat depth (")']);
  expect(report.rows[0].changes).toEqual([
    { column: 'Price (NZD)', from: '', to: '$1,400.00' },
    { column: 'Seat width (cm)', from: '45.5', to: '' },
  ]);
  expect(await stored()).toMatchObject([
    { name: 'Kōwhai chair', priceAud: 1250.5, priceNzd: 1400, seatWidthCm: null },
    { seatWidthCm: 40 },
  ]);
});

it('names the line, the value and the fix for whatever it cannot be sure of', async () => {
  await apply(CLEAN);
  const lines = [
    'A,One,seating,"1,250"',
    'B,Two,seating,NZ$90',
    'C,Three,seating,$1,250.00',
    '123,Four,seating,5',
    '9.3E+12,Five,seating,5',
    'D,Six,beds,5',
    'E,Seven,seating,5',
    'e,Eight,seating,6',
    ',Nine,seating,5',
    'F,,seating,0',
    'Total,,,31',
  ];
  expect(refusalsOf(await preview(`sku,name,category,priceAud\n\n${lines.join('\n')}`))).toEqual([
    '3 Price (AUD) “1,250”: It could mean 1250 or 1.25. Write it as one of those.',
    '4 Price (AUD) “NZ$90”: Write an amount in AUD, such as 1250.00, or POA.',
    expect.stringMatching(/^5 This line has 5 values under 4 headings/),
    expect.stringMatching(/^6 SKU “123”: This looks like 00123 without its zeros/),
    expect.stringMatching(/^7 SKU “9.3E\+12”: A spreadsheet has shortened it/),
    '8 Category “beds”: Choose from: Mobility; Seating; Transfer; Pressure care.',
    '10 It is already on line 9. Keep one of the two.',
    expect.stringMatching(/^11 SKU: Fill this in/),
    expect.stringMatching(
      /^12 Name: Enter the product’s name. Price \(AUD\) “0”: Enter an amount above zero/,
    ),
    '13 This is a line of totals. Delete it.',
  ]);
});

it.each([
  ['12,900', '89.95'],
  ['12.900', '89,95'],
  ['$12,900', '90'],
])('reads %s as thousands beside %s', async (price, neighbour) => {
  await apply(`sku;name;category;AUD\nA;Bed;seating;${price}\nB;Stool;seating;${neighbour}`);
  expect((await stored())[0].priceAud).toBe(12_900);
});

it('refuses a failed formula in a workbook instead of clearing the price', async () => {
  await apply(CLEAN);
  const file = await editedWorkbook(
    [
      ['sku', 'priceAud'],
      ['00123', 7],
    ],
    (xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'),
  );
  expect(refusalsOf(await preview(file))).toEqual([
    '2 Price (AUD) “#N/A”: That is a spreadsheet error. Correct the formula.',
  ]);
});

it('adds no duplicate for an exported line whose SKU was cleared', async () => {
  await apply(CLEAN);
  const file = String(await download('export', 'csv')).replace('00123', '');
  expect(refusalsOf(await preview(file))).toEqual([expect.stringMatching(/^2 SKU: Fill this in/)]);
});

it('imports nothing when the products have changed since the preview', async () => {
  await apply(CLEAN);
  const rise = 'sku,priceAud\n00123,1300';
  const { fingerprint } = await preview(rise);
  await apply('sku,priceAud\n00123,1500');
  expect((await apply(rise, fingerprint)).code).toBe('preview_outdated');
  expect(await stored()).toMatchObject([{ priceAud: 1500 }]);
  expect(await apply(rise, (await preview(rise)).fingerprint)).toMatchObject({ changed: 1 });
});

it('keeps no row of an import that fails part of the way through', async () => {
  const file = stringify(priceList(1100));
  await api.sql(`ALTER TABLE products ADD CONSTRAINT last_row_fails CHECK (sku <> 'BULK-1099')`);
  expect((await apply(file)).code).toBe('server_error');
  await api.sql('ALTER TABLE products DROP CONSTRAINT last_row_fails');
  expect(await stored()).toEqual([]);
  expect(await apply(file)).toMatchObject({ added: 1100 });
  expect(await api.sql('SELECT * FROM import_progress')).toEqual([]);
});

describe.each(['csv', 'xlsx'])('%s exports', (format) => {
  const awkward = {
    sku: '007',
    name: '=HYPERLINK("x")',
    category: 'seating',
    summary: '- Soft, "very"; light\n- Tūī _x0041_ <b> & more',
    specs: { '@Cover': 'Ratio 1:2; washable', Frame: '+5 mm' },
    seatWidthCm: 45.125,
    seatSizes: [
      { widthCm: 41, depthCm: 43.5 },
      { widthCm: 51, depthCm: null },
    ],
    needsTags: ['pressure_seat', 'bariatric', 'pressure_bed'],
    priceAud: 1250,
    active: false,
  };

  it('read back unchanged, and fill an empty catalogue with the same products', async () => {
    for (const product of [awkward, { name: 'No SKU', category: 'transfer' }])
      await accepted(admin.put(`/admin/products/${randomUUID()}`, product));
    const before = await stored();
    const file = await download('export', format);
    expect(await apply(file)).toMatchObject({
      unchanged: 2,
      rows: [],
      ignoredColumns: [],
      ignoredSheets: [],
    });
    await clear();
    await apply(file);
    expect(await stored()).toEqual(before);
  });

  it('keep a formula as text', async () => {
    await accepted(admin.put(`/admin/products/${randomUUID()}`, awkward));
    const file = await download('export', format);
    if (format === 'csv') expect(String(file)).toContain(`007,"'=HYPERLINK(""x"")"`);
    else expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).toMatch(/<c r="B2"[^>]* t="s"/);
  });

  it('come with a template that has headings and no row to import by mistake', async () => {
    expect((await preview(await download('template', format))).message).toBe(
      'That file has headings but no rows under them.',
    );
  });
});

it.each([
  ['Windows text', Buffer.from('sku,name\n1,Café', 'latin1'), /Save As, then “CSV UTF-8”/],
  ['UTF-16 text', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /Save As, then “CSV UTF-8”/],
  ['an empty file', '', /is empty/],
  ['a file with no SKU column', 'name,category\nChair,seating', /No column is headed SKU/],
  ['a column given twice', 'sku,AUD,priceAud\n1,2,3', /Line 1 has two columns for Price \(AUD\)/],
  ['an open quotation', 'sku,name\n1,Chair\n2,"Stool\n3,Bed', /^Line 3 .* quotation mark/],
  ['too many rows', `sku\n${'a\n'.repeat(20_001)}`, /more than 20,000 rows/],
  ['too many columns', `sku,name\n1${','.repeat(200)}2`, /more than 200 columns/],
  ['a line of a million cells', `sku,name\n1${','.repeat(1e6)}2`, /^Line 2 is too long/],
  ['a broken workbook', (await workbookOf([['sku']])).subarray(0, 300), /cannot be read/],
  [
    'a value in the farthest cell',
    await editedWorkbook([['sku'], [1]], (xml) =>
      xml.replace('r="2"', 'r="1048576"').replace('"A2"', '"XFD1048576"'),
    ),
    /reaches past 20,000 rows/,
  ],
])('says what is wrong with %s', async (_what, file, message) => {
  expect((await preview(file)).message).toMatch(message);
});

it('refuses a workbook that unpacks past the limit, or to more than it states', async () => {
  const stating = (size) => {
    const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100_000) }));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  };
  expect((await preview(stating(2 ** 30))).message).toMatch(/unpacks to more than 100 MB/);
  expect((await preview(stating(10))).message).toMatch(/cannot be read/);
});
