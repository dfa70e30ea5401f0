import { expect, it } from 'vitest';
import { refusalsOf, startImports } from '../support/imports';

const { preview, apply, download, stored, clear } = await startImports('dealers');

const BRANCHES = `Dealer,State,Postcode,Phone,Services
Able Mobility,NT,800,+61 8 5550 0101,"Repairs, hire"
Able Mobility,Wellington,6011,04 555 0102,
Bass Seating,TAS,7000,,Equipment trials; Showroom`;

const at = async (postcode) => (await stored()).find((dealer) => dealer.postcode === postcode);
const near = (lat, lng) => ({ lat: expect.closeTo(lat, 0), lng: expect.closeTo(lng, 0) });

it('places each dealer by its postcode in its own country, and tells branches apart', async () => {
  expect(await apply(BRANCHES)).toMatchObject({ added: 3 });
  expect(await at('0800')).toMatchObject({
    region: 'AU-NT',
    services: ['repairs', 'hire'],
    ...near(-12.5, 130.8),
  });
  expect(await at('6011')).toMatchObject({ region: 'NZ-WGN', ...near(-41.3, 174.8) });
  expect(await at('7000')).toMatchObject({ region: 'AU-TAS', services: ['trials', 'showroom'] });
  expect(await apply(BRANCHES)).toMatchObject({ unchanged: 3, rows: [] });
});

it('keeps a position that was adjusted', async () => {
  await apply(BRANCHES);
  await apply('name;lat;lng\nbass seating;-42,881;147,325');
  await apply(BRANCHES);
  expect(await at('7000')).toMatchObject({ name: 'Bass Seating', lat: -42.881, lng: 147.325 });
});

it('says why it cannot place or identify a dealer', async () => {
  await apply(BRANCHES);
  const file =
    'name,region,postcode,phone\nAble Mobility,,,\nNew One,NSW,,\nNew Two,NSW,3000,\nNew Three,NSW,2000,255500101';
  expect(refusalsOf(await preview(file))).toEqual([
    expect.stringMatching(/^2 Several dealers have this name/),
    expect.stringMatching(/^3 Give a postcode, or a latitude and longitude/),
    expect.stringMatching(/^4 Postcode “3000”: We do not know it in New South Wales/),
    expect.stringMatching(/^5 Phone “255500101”: Its leading 0 or \+ is missing/),
  ]);
});

it.each(['csv', 'xlsx'])('reads a %s export back unchanged, and into an empty directory', async (format) => {
  await apply(BRANCHES);
  const before = await stored();
  const file = await download('export', format);
  expect(await apply(file)).toMatchObject({ unchanged: 3, rows: [] });
  await clear();
  await apply(file);
  expect(await stored()).toEqual(before);
});

it('renames and moves a dealer through an edited export', async () => {
  await apply(BRANCHES);
  const { id, lat, lng } = await at('7000');
  const edited = String(await download('export', 'csv'))
    .replace('Bass Seating', 'Tamar Seating')
    .replace(',7000,', ',7250,');
  expect(refusalsOf(await preview(edited))).toEqual([
    expect.stringMatching(/^4 Postcode “7250”: It is new, but the position is the old one/),
  ]);

  const cleared = edited.replace(`${lat},${lng}`, ',');
  expect(await apply(cleared)).toMatchObject({ added: 0, changed: 1 });
  expect(await at('7250')).toMatchObject({ id, name: 'Tamar Seating', ...near(-41.4, 147.1) });
  expect(await apply(cleared)).toMatchObject({ unchanged: 3 });
});
