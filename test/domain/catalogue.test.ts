import { describe, expect, test } from 'vitest';
import { filterProducts, indexProducts, sortListings } from '@domain/catalogue/browse';
import { currencyOf, formatDollars, priceIn } from '@domain/catalogue/money';
import { productEditSchema } from '@domain/catalogue/product';
import { compareSpecifications } from '@domain/catalogue/specifications';
import { aProduct } from '../support/products';

const PRODUCTS = [
  aProduct({ name: 'Tōtara chair', sku: 'SEA-206', category: 'seating', maxUserKg: 180, priceAud: 900 }),
  aProduct({ name: 'Wren', seatWidthCm: 41, seatSizes: [{ widthCm: 51 }], priceAud: 80.5, priceNzd: 99 }),
  aProduct({
    name: 'Boot',
    maxUserKg: null,
    seatWidthCm: null,
    needsTags: ['heel_offloading'],
    priceNzd: 10,
  }),
];

describe('filters', () => {
  const index = indexProducts(PRODUCTS);
  test.each([
    [{}, ['Boot', 'Tōtara chair', 'Wren']],
    [{ query: 'chair totara' }, ['Tōtara chair']],
    [{ query: 'sea206' }, ['Tōtara chair']],
    [{ query: 'SEA-206' }, ['Tōtara chair']],
    [{ query: 'heel' }, ['Boot']],
    [{ query: '900' }, []],
    [{ category: 'seating' }, ['Tōtara chair']],
    [{ userKg: 120 }, ['Tōtara chair', 'Wren']],
    [{ userKg: 120.1 }, ['Tōtara chair']],
    [{ seatWidthCm: 50 }, ['Wren']],
    [{ seatWidthCm: 49.9 }, []],
    [{ needsTags: ['heel_offloading', 'bariatric'] }, ['Boot']],
    [{ needsTags: ['self_propel'], category: 'mobility', userKg: 100 }, ['Wren']],
  ])('%j finds %j', (filters, names) => {
    expect(filterProducts(index, filters).map(({ name }) => name)).toEqual(names);
  });

  test('a short word is not found inside another, but "chair" still finds a wheelchair', () => {
    const both = indexProducts([
      aProduct({ name: 'Folding wheelchair' }),
      aProduct({ name: 'Air heel boot' }),
    ]);
    const found = (query) => filterProducts(both, { query }).map(({ name }) => name);
    expect(['air', 'heel', 'chair', 'wheelchairs'].map(found)).toEqual([
      ['Air heel boot'],
      ['Air heel boot'],
      ['Folding wheelchair'],
      ['Folding wheelchair'],
    ]);
  });
});

test.each([
  ['price_low', 'AUD', ['Wren', 'Tōtara chair', 'Boot']],
  ['price_high', 'AUD', ['Tōtara chair', 'Wren', 'Boot']],
  ['price_low', 'NZD', ['Boot', 'Wren', 'Tōtara chair']],
  ['capacity', 'AUD', ['Tōtara chair', 'Wren', 'Boot']],
])('sorting by %s in %s puts a missing figure last', (sort, currency, names) => {
  const listings = PRODUCTS.map((product) => ({ product }));
  expect(sortListings(listings, sort, currency).map(({ product }) => product.name)).toEqual(names);
});

describe('money', () => {
  test('the currency follows the country, and the other one never stands in', () => {
    expect(['AU-TAS', 'NZ-TAS'].map(currencyOf)).toEqual(['AUD', 'NZD']);
    expect(priceIn({ priceAud: 900, priceNzd: null }, 'NZD')).toBeNull();
  });

  test('cents are always shown', () => {
    expect([1250, 19.9, 999_999.99].map(formatDollars)).toEqual(['$1,250.00', '$19.90', '$999,999.99']);
  });

  test.each([0, -1, 10.005, 1_000_000, '12'])('%j is not a price', (priceAud) => {
    expect(productEditSchema.safeParse({ ...aProduct(), priceAud }).error.issues[0].path).toEqual([
      'priceAud',
    ]);
  });
});

test('the editor refuses a minimum weight above the maximum, and a picture on another host', () => {
  const refused = (fields) =>
    productEditSchema.safeParse({ ...aProduct(), ...fields }).error.issues[0].path[0];
  expect(refused({ minUserKg: 121 })).toBe('minUserKg');
  expect(refused({ imageUrls: ['https://pictures.test/chair.png'] })).toBe('imageUrls');
});

test('a comparison lists shared rows first and marks those that differ', () => {
  const rows = compareSpecifications([
    aProduct({ specs: { Tilt: '45°', Frame: 'Steel' } }),
    aProduct({ maxUserKg: 136, specs: { Frame: 'Steel' } }),
  ]);
  expect(rows[0]).toEqual({ label: 'Maximum user weight', values: ['120 kg', '136 kg'], differs: true });
  expect(rows.slice(-2)).toEqual([
    { label: 'Frame', values: ['Steel', 'Steel'], differs: false },
    { label: 'Tilt', values: ['45°', undefined], differs: true },
  ]);
});
