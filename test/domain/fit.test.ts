import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchProducts, sortListings } from '@domain/catalogue/browse';
import { fitOf, sizeVerdicts } from '@domain/catalogue/fit';
import { aProduct } from '../support/products';

const PERSON = { weightKg: 92, seatWidthCm: 43, seatDepthCm: 48, needsTags: [] };
const NO_SEAT = { seatWidthCm: null, seatDepthCm: null };

const fit = (product = {}, person = {}) => fitOf(aProduct(product), { ...PERSON, ...person });
const words = (product = {}, person = {}) => fit(product, person).findings.map(({ text }) => text);

describe('thresholds', () => {
  test.each([
    [46.1, 'excluded'],
    [46, 'fits'],
    [41, 'fits'],
    [40.9, 'check'],
    [38, 'check'],
    [37.9, 'excluded'],
  ])('hips of %d cm in a 46 cm seat: %s', (seatWidthCm, verdict) => {
    expect(fit({}, { seatWidthCm }).verdict).toBe(verdict);
  });

  test.each([
    [40, 'excluded'],
    [44.9, 'excluded'],
    [45, 'check'],
    [45.9, 'check'],
    [46, 'fits'],
    [49, 'fits'],
    [49.1, 'check'],
  ])('a thigh of %d cm on a seat 43 cm deep: %s', (seatDepthCm, verdict) => {
    expect(fit({}, { seatDepthCm }).verdict).toBe(verdict);
  });

  test.each([
    [29.9, 'excluded'],
    [30, 'fits'],
    [108, 'fits'],
    [108.1, 'check'],
    [120, 'check'],
    [120.1, 'excluded'],
  ])('%d kg on a product for 30 to 120 kg: %s', (weightKg, verdict) => {
    expect(fit({ minUserKg: 30 }, { weightKg }).verdict).toBe(verdict);
  });

  test('floating-point noise does not move a figure over an edge', () => {
    expect(35.2 - 30.2).toBeGreaterThan(5);
    expect(fit({ seatWidthCm: 35.2 }, { seatWidthCm: 30.2 }).verdict).toBe('fits');
    expect(33.3 - 30.3).toBeLessThan(3);
    expect(fit({ seatDepthCm: 30.3 }, { seatDepthCm: 33.3 }).verdict).toBe('fits');
  });
});

test('each test is explained in words', () => {
  expect(words()).toEqual([
    'Rated to 120 kg: 28 kg to spare',
    '46 cm seat: 3 cm wider than the hips',
    '43 cm deep: 5 cm clear of the knee',
  ]);
  expect(words({ maxUserKg: 100, seatWidthCm: 41, seatDepthCm: null })).toEqual([
    'Rated to 100 kg: only 8 kg to spare',
    '41 cm seat: 2 cm narrower than the hips',
    'No seat depth listed, so not checked',
  ]);
});

describe('a missing figure never counts as a fit', () => {
  test.each(['maxUserKg', 'seatWidthCm', 'seatDepthCm'])('the product lacks %s', (figure) => {
    expect(fit({ [figure]: null }).verdict).toBe('unchecked');
  });

  test.each(['weightKg', 'seatWidthCm', 'seatDepthCm'])('the client lacks %s', (figure) => {
    expect(fit({}, { [figure]: null }).verdict).toBe('unchecked');
  });

  test('a wheelchair or a chair with no seat figures at all is not checked', () => {
    expect(fit(NO_SEAT).verdict).toBe('unchecked');
    expect(fit({ ...NO_SEAT, category: 'seating', needsTags: [] }).verdict).toBe('unchecked');
    expect(fit({ ...NO_SEAT, category: 'mobility', needsTags: [] }).verdict).toBe('unchecked');
  });

  test('a missing figure does not hide a failed test', () => {
    expect(fit({ maxUserKg: 80 }, NO_SEAT).verdict).toBe('excluded');
  });
});

test.each([
  ['transfer', 'hoist_transfer'],
  ['mobility', 'walking_support'],
  ['seating', 'postural_support'],
  ['pressure_care', 'pressure_bed'],
])('%s equipment for %s that has no seat is tested on weight alone', (category, need) => {
  expect(words({ ...NO_SEAT, category, needsTags: [need] })).toEqual(['Rated to 120 kg: 28 kg to spare']);
});

describe('several sizes', () => {
  test('the size that fits is chosen and named', () => {
    const seatSizes = [
      { widthCm: 51, depthCm: 43 },
      { widthCm: 48, depthCm: 43 },
      { widthCm: 44, depthCm: 44 },
    ];
    expect(fit({ seatWidthCm: 41, seatSizes })).toMatchObject({ verdict: 'fits', size: seatSizes[2] });
  });

  test('the width of one size is never paired with the depth of another', () => {
    expect(fit({ seatDepthCm: 50, seatSizes: [{ widthCm: 40, depthCm: 43 }] }).verdict).toBe('excluded');
  });

  test('no size of an overloaded product fits', () => {
    const product = aProduct({ maxUserKg: 90, seatSizes: [{ widthCm: 44, depthCm: 44 }] });
    expect(sizeVerdicts(product, PERSON).map(({ verdict }) => verdict)).toEqual(['excluded', 'excluded']);
  });
});

test('a product rated below the recorded weight is never offered, whatever the chips are changed to', () => {
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
  const chips = fc.record({
    weightKg: fc.option(tenths(2, 350)),
    seatWidthCm: fc.option(tenths(10, 100)),
    seatDepthCm: fc.option(tenths(10, 80)),
    needsTags: fc.subarray(['self_propel', 'bariatric']),
  });
  fc.assert(
    fc.property(tenths(1, 300), tenths(0.1, 50), chips, (maxUserKg, over, changed) => {
      const matches = matchProducts([aProduct({ maxUserKg })], { ...changed, recordedKg: maxUserKg + over });
      expect(matches).toMatchObject({
        suited: [],
        otherNeeds: [],
        excluded: [{ fit: { verdict: 'excluded' } }],
      });
    }),
  );
});

test('products are grouped by need, and ranked by needs met and then by verdict', () => {
  const products = [
    aProduct({ name: 'Tight', maxUserKg: 95 }),
    aProduct({ name: 'Plain' }),
    aProduct({ name: 'Both', needsTags: ['self_propel', 'transportable'] }),
    aProduct({ name: 'Powered', needsTags: ['powered_mobility'] }),
    aProduct({ name: 'Weak', maxUserKg: 80 }),
  ];
  const { suited, otherNeeds, excluded } = matchProducts(products, {
    ...PERSON,
    needsTags: ['self_propel', 'transportable'],
  });
  const names = (listings) => sortListings(listings, 'best', 'AUD').map(({ product }) => product.name);
  expect([suited, otherNeeds, excluded].map(names)).toEqual([
    ['Both', 'Plain', 'Tight'],
    ['Powered'],
    ['Weak'],
  ]);
});
