import { expect, test } from 'vitest';
import { dealerEditorSchema } from '@domain/dealers/dealer';
import { formatKm, kmBetween } from '@domain/dealers/geography';
import { arrangeDealers, closeAtHand } from '@domain/dealers/locator';
import { mentionsName } from '@domain/trials/sharing';

const at = (name, region, lat, lng, regionsServed = []) => ({ name, region, lat, lng, regionsServed });
const sydney = at('Sydney', 'AU-NSW', -33.87, 151.21);
const christchurch = at('Christchurch', 'NZ-CAN', -43.53, 172.64);
const DEALERS = [
  christchurch,
  sydney,
  at('Lismore', 'AU-NSW', -28.81, 153.28),
  at('Gold Coast', 'AU-QLD', -28.1, 153.43, ['AU-NSW']),
  at('Wodonga', 'AU-VIC', -36.12, 146.88, ['AU-NSW']),
];

const arranged = (known) =>
  arrangeDealers(DEALERS, { home: 'AU-NSW', ...known })
    .filter(({ dealers }) => dealers.length > 0)
    .map(({ kind, dealers }) => `${kind}: ${dealers.map(({ name }) => name).join(', ')}`);

test('a position sorts every dealer by distance', () => {
  expect(arranged({ position: { lat: -35.28, lng: 149.13 } })).toEqual([
    'nearest: Wodonga, Sydney, Lismore, Gold Coast, Christchurch',
  ]);
});

test('a border town gets the nearer dealer over the border as well as its own region’s', () => {
  expect(arranged({ place: at('Tweed Heads', 'AU-NSW', -28.18, 153.54) })).toEqual([
    'overBorder: Gold Coast',
    'region: Lismore, Sydney',
    'serving: Wodonga',
  ]);
  expect(arranged({ place: sydney })).toEqual(['region: Sydney, Lismore', 'serving: Wodonga, Gold Coast']);
});

test('a region without dealers gets the nearest, also across the 180th meridian', () => {
  const chathams = at('Waitangi', 'NZ-CIT', -43.95, -176.56);
  expect(arranged({ place: chathams })).toEqual([expect.stringMatching(/^instead: Christchurch, /)]);
  expect(kmBetween(chathams, christchurch)).toBeCloseTo(870, -1);
});

test('with neither position nor postcode, the user’s region and then their country come first', () => {
  expect(arranged({})).toEqual(['region: Lismore, Sydney', 'elsewhere: Gold Coast, Wodonga, Christchurch']);
  expect(arranged({ home: 'NZ-AUK' })[0]).toMatch(/^elsewhere: Christchurch/);
});

test('the map is framed without a dealer that is far beyond the rest', () => {
  expect(closeAtHand([{ km: 4 }, { km: 20 }, { km: 1300 }])).toEqual([{ km: 4 }, { km: 20 }]);
});

test('distances read no finer than they are known', () => {
  expect([0.3, 4.46, 9.96, 1234.4].map(formatKm)).toEqual(['Under 1 km', '4.5 km', '10 km', '1,234 km']);
});

test('a dealer’s position must be in the region, so a dropped minus sign or swapped pair is caught', () => {
  const accepts = (lat, lng) => dealerEditorSchema.safeParse({ ...sydney, lat, lng }).success;
  expect([accepts(-33.87, 151.21), accepts(-43.95, -176.56)]).toEqual([true, true]);
  expect([accepts(33.87, 151.21), accepts(151.21, -33.87), accepts(-33.87, -151.21)]).toEqual([
    false,
    false,
    false,
  ]);
});

test.each([
  ['For Hemi at home', true],
  ['Mr Paraone’s hallway is narrow', true],
  ['Left hemiplegia', false],
])('whether "%s" names Hēmi Parāone', (message, names) => {
  expect(mentionsName(message, 'Hēmi Parāone')).toBe(names);
});
