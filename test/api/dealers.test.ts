import { expect, test } from 'vitest';
import { dealerEditorSchema } from '@domain/dealers/dealer';
import { kmBetween } from '@domain/dealers/geography';
import { REGIONS } from '@domain/regions';
import { placeOfPostcode } from '@server/features/dealers/dealers.postcodes';
import { ranges } from '../../assets/geo/postcodes.json';
import { startApi, VERIFIED_DEALER } from '../support/api';
import { addDealer } from '../support/dealers';

const api = await startApi();
const australian = await api.account();
const newZealander = await api.account({ region: 'NZ-AUK' });
for (const region of ['AU-NT', 'AU-WA', 'NZ-WGN']) await addDealer(api.services, { name: region, region });

const search = async (caller, query) => (await caller.get(`/dealers?${query}`)).json();
const names = ({ items }) => items.map(({ name }) => name);

test('a postcode keeps its leading zero', async () => {
  const answer = await search(australian, 'postcode=0800');
  expect(answer.place).toEqual({
    postcode: '0800',
    country: 'AU',
    region: 'AU-NT',
    locality: 'Darwin',
    lat: expect.closeTo(-12.46, 1),
    lng: expect.closeTo(130.84, 1),
  });
  expect(names(answer)).toEqual(['AU-NT']);
});

test('a postcode of both countries follows the profile, offers the other, and can be asked for there', async () => {
  const inAustralia = await search(australian, 'postcode=6011');
  expect(names(inAustralia)).toEqual(['AU-WA']);
  expect(inAustralia.namesake).toMatchObject({ country: 'NZ', locality: 'Wellington' });
  expect(names(await search(newZealander, 'postcode=6011'))).toEqual(['NZ-WGN']);
  expect(names(await search(australian, 'postcode=6011&country=NZ'))).toEqual(['NZ-WGN']);
});

test.each([
  ['2600', 'AU', 'AU-ACT'],
  ['2620', 'AU', 'AU-NSW'],
  ['2913', 'AU', 'AU-ACT'],
  ['7020', 'NZ', 'NZ-TAS'],
  ['7020', 'AU', 'AU-TAS'],
  ['8016', 'NZ', 'NZ-CIT'],
])('%s in %s is in %s', (postcode, country, region) => {
  expect(placeOfPostcode(postcode, country).region).toBe(region);
});

test.each([
  ['4200', 'Waipukurau', -40.0, 176.56],
  ['4702', 'Feilding', -40.23, 175.57],
  ['7300', 'Kaikōura', -42.4, 173.68],
  ['7520', 'Akaroa', -43.8, 172.97],
  ['7901', 'Twizel', -44.26, 170.1],
  ['8941', 'Diamond Harbour', -43.63, 172.73],
  ['9720', 'Winton', -46.14, 168.32],
])('New Zealand postcode %s is within 10 km of %s', (postcode, _town, lat, lng) => {
  expect(kmBetween(placeOfPostcode(postcode, 'NZ'), { lat, lng })).toBeLessThan(10);
});

test('the postcode table reaches every region, overlaps nowhere, and gives positions that a dealer may have', () => {
  expect(new Set(ranges.map((range) => range[2]))).toEqual(new Set(Object.keys(REGIONS)));
  for (const country of ['AU', 'NZ']) {
    const sorted = ranges.filter((range) => range[2].startsWith(country)).sort((a, b) => a[0] - b[0]);
    expect(sorted.filter(([from], at) => at > 0 && from <= sorted[at - 1][1])).toEqual([]);
  }
  const refused = ranges.filter(
    ([, , region, name, lat, lng]) => !dealerEditorSchema.safeParse({ name, region, lat, lng }).success,
  );
  expect(refused).toEqual([]);
});

test('an unknown postcode says so, and a malformed one is refused', async () => {
  expect(await search(australian, 'postcode=0000')).toEqual({
    code: 'unknown_postcode',
    message: 'We do not know the postcode 0000 in Australia.',
  });
  for (const postcode of ['800', '20000', 'abcd', '']) {
    expect((await search(australian, `postcode=${postcode}`)).fields).toHaveProperty('postcode');
  }
});

test('a deactivated dealer leaves the directory, and the directory needs a sign-in', async () => {
  const { id } = await addDealer(api.services, { name: 'Gone', region: 'AU-NT', active: false });
  expect(names(await search(australian, ''))).not.toContain('Gone');
  expect(names(await search(australian, 'postcode=0800'))).not.toContain('Gone');
  expect((await australian.get(`/dealers/${id}`)).statusCode).toBe(404);
  expect((await api.anonymous.get('/dealers')).statusCode).toBe(401);
});

test.each([
  ['a verified business with verified staff', true, VERIFIED_DEALER, true],
  ['an unverified business', false, VERIFIED_DEALER, false],
  ['a business whose staff are pending', true, { dealerStatus: 'pending' }, false],
  [
    'a business whose staff are leaving',
    true,
    { ...VERIFIED_DEALER, deletionRequestedAt: new Date() },
    false,
  ],
])('whether %s takes requests', async (_case, verified, staff, takesRequests) => {
  const { id } = await addDealer(api.services, { verified });
  await api.account({ ...staff, dealerId: id });
  expect((await australian.get(`/dealers/${id}`)).json()).toMatchObject({ takesRequests });
});

test('a large directory comes in pages that miss nobody', async () => {
  await api.sql(
    `INSERT INTO dealers (name, region, lat, lng) SELECT 'Bulk', 'AU-SA', -35, 138 FROM generate_series(1, 600)`,
  );
  const first = await search(australian, '');
  const second = await search(australian, `after=${first.next}`);
  expect(second.next).toBeNull();
  expect([...names(first), ...names(second)].filter((name) => name === 'Bulk')).toHaveLength(600);
});
