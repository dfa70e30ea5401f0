import { describe, expect, test } from 'vitest';
import { changeSince } from '@domain/assessments/change';
import { explain } from '@domain/assessments/explain';
import { historyOf, latestOfEach, reviewDateOf } from '@domain/assessments/history';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { offeredAnswers, offersFor } from '@domain/assessments/offers';
import { bandScale, trendOf } from '@domain/assessments/scale';
import { summarise } from '@domain/assessments/summary';
import { trendShape } from '@domain/charts/trend';
import { BRADEN_LOWEST, fimAt, settled, THREE_ITEM_TEMPLATE, WATERLOW_LOWEST } from '../support/answers';

const braden = (assessedOn, changes = {}) =>
  settled('braden', { ...BRADEN_LOWEST, ...changes }, { assessedOn });
const waterlow = (changes) => settled('waterlow', { ...WATERLOW_LOWEST, ...changes });

test('summaries give the score and band in words, and a draft gives neither', () => {
  expect(summarise(braden())).toMatchObject({
    headline: 'Braden 6',
    unit: 'of 23',
    band: 'Very high risk',
    badge: 'Very high',
  });
  expect(summarise(settled('bmi', { height_cm: 160, weight_kg: 64 }))).toMatchObject({
    score: '25.0',
    band: 'Overweight',
  });
  expect(summarise(settled('fim', fimAt(4, 6))).band).toBe('Motor 52 · Cognitive 30');
  expect(summarise(settled('braden', { activity: 'bedfast' }, { status: 'draft' }))).toMatchObject({
    headline: 'Braden',
    band: 'Draft',
    progress: { answered: 1, of: 6 },
  });
});

describe('change since last time', () => {
  test('a lower Braden is more risk, and a lower Waterlow is less', () => {
    expect(
      changeSince(braden(), braden('2026-11-23', { nutrition: 'adequate' }), '2027-01-07'),
    ).toMatchObject({ headline: 'Risk has risen', detail: '2 lower than 23 Nov' });
    expect(changeSince(waterlow({}), waterlow({ mobility: 'restricted' }))).toMatchObject({
      headline: 'Risk has fallen',
      tone: 'good',
    });
  });

  test('two points of Waterlow is not presented as real change', () => {
    expect(changeSince(waterlow({ mobility: 'apathetic' }), waterlow({}))).toMatchObject({
      headline: 'Little change',
      tone: 'neutral',
    });
  });

  test('the threshold quoted for FIM says that it is for stroke', () => {
    expect(changeSince(settled('fim', fimAt(5)), settled('fim', fimAt(4)))).toMatchObject({
      headline: 'More independent',
      note: expect.stringContaining('stroke'),
    });
  });
});

describe('history', () => {
  test('an assessment that is dated back takes its place by that date', () => {
    const [today, august, november] = [braden('2027-01-07'), braden('2026-08-03'), braden('2026-11-23')];
    const all = [today, august, november, settled('braden', {}, { status: 'draft' })];
    expect(historyOf(november, all)).toEqual([august, november]);
    expect(latestOfEach(all)).toEqual([today]);
  });

  test('totals from before a template’s scoring changed are not compared', () => {
    const made = (assessedOn, template, answers) =>
      settled('custom', answers, { assessedOn, templateId: 'chair', template });
    const before = made('2026-12-01', THREE_ITEM_TEMPLATE, { lean: 1, slide: 1, pain: 1 });
    const renamed = made('2026-12-02', { ...THREE_ITEM_TEMPLATE, title: 'Renamed' }, before.answers);
    const shortened = made(
      '2026-12-03',
      { ...THREE_ITEM_TEMPLATE, items: THREE_ITEM_TEMPLATE.items.slice(1) },
      { slide: 1, pain: 1 },
    );
    expect(historyOf(renamed, [before])).toEqual([before, renamed]);
    expect(historyOf(shortened, [before, renamed])).toEqual([shortened]);
  });

  test('the band suggests a review date, which the clinician can move or remove', () => {
    const result = braden('2027-01-07');
    expect(reviewDateOf(result, {})).toBe('2027-01-14');
    expect(reviewDateOf(result, { reviewDates: { [result.id]: '2027-02-01' } })).toBe('2027-02-01');
    expect(reviewDateOf(result, { reviewDates: { [result.id]: null } })).toBeNull();
    expect(reviewDateOf(waterlow({}), {})).toBeNull();
  });
});

test('Waterlow flags broken skin in any band, and nutrition only over 2', () => {
  expect(explain(waterlow({ skin: 'broken' })).consider).toEqual([expect.stringContaining('Broken skin')]);
  expect(explain(waterlow({ weight_loss: 'kg_5_to_10' })).consider).toEqual([]);
  expect(explain(waterlow({ weight_loss: 'kg_5_to_10', poor_appetite: 'yes' })).consider).toEqual([
    expect.stringContaining('nutrition referral'),
  ]);
});

describe('answers offered from the record', () => {
  const weighed = (weightKg, takenAt = '2026-12-01T12:00:00') => ({ takenAt, heightCm: 160, weightKg });
  const offered = (client, ...measurements) =>
    offeredAnswers(
      offersFor('waterlow', { client: { dob: '1990-01-01', ...client }, measurements, day: '2027-01-07' }),
    );

  test.each([
    [13, undefined],
    [14, 'age_14_49'],
    [49, 'age_14_49'],
    [50, 'age_50_64'],
    [64, 'age_50_64'],
    [65, 'age_65_74'],
    [74, 'age_65_74'],
    [75, 'age_75_80'],
    [80, 'age_75_80'],
    [81, 'age_81_plus'],
  ])('age %d is %s', (age, option) => {
    expect(offered({ dob: `${2027 - age}-01-07` }).age).toBe(option);
  });

  test.each([
    [51, 'below_average'],
    [51.2, 'average'],
    [63.8, 'average'],
    [64, 'above_average'],
    [76.6, 'above_average'],
    [76.8, 'obese'],
  ])('%d kg at 160 cm is a build of %s', (kg, build) => {
    expect(offered({}, weighed(kg)).build).toBe(build);
  });

  test('sex is never assumed, and a later weight is not used for an earlier date', () => {
    expect(offered({ sex: 'other' }, weighed(60, '2027-01-09T12:00:00'))).toEqual({ age: 'age_14_49' });
    expect(offered({ sex: 'female' }).sex).toBe('female');
  });
});

describe('drawing', () => {
  test.each([
    ['braden', 6, 'very_high'],
    ['braden', 12, 'high'],
    ['braden', 13, 'moderate'],
    ['braden', 23, 'no_risk'],
    ['waterlow', 79, 'very_high'],
    ['bmi', 24.9, 'healthy'],
    ['bmi', 25, 'overweight'],
    ['bmi', 9, 'underweight'],
    ['purpose_t', null, 'primary_prevention'],
  ])('the pointer for %s %s stands over %s', (tool, score, band) => {
    const { segments, marker } = bandScale(INSTRUMENTS[tool], { score, band });
    const place = INSTRUMENTS[tool].bands.findIndex(({ key }) => key === band);
    const start = segments.slice(0, place).reduce((total, { share }) => total + share, 0);
    expect(marker).toBeGreaterThan(start);
    expect(marker).toBeLessThan(start + segments[place].share);
  });

  test('a trend spaces dots by date, sets each on its band and drops labels that would collide', () => {
    const history = [
      braden('2026-10-01'),
      braden('2027-01-06', { nutrition: 'excellent' }),
      braden('2027-01-07', { nutrition: 'excellent', activity: 'chairfast' }),
    ];
    const { dots, zones } = trendShape(trendOf(history), 320, 190);
    expect(dots.map(({ named }) => named)).toEqual([true, false, true]);
    expect(dots.map((dot) => zones.find(({ y, height }) => dot.y > y && dot.y < y + height).tone)).toEqual([
      'severe',
      'severe',
      'high',
    ]);
  });
});
