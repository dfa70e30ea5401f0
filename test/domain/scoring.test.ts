import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { evaluate } from '@domain/assessments/evaluate';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { bodyMassIndex } from '@domain/assessments/instruments/bmi';
import { BRADEN_LOWEST, FIM_COGNITIVE, FIM_MOTOR, fimAt, settled, WATERLOW_LOWEST } from '../support/answers';

const optionKeysOf = (tool) =>
  Object.fromEntries(
    INSTRUMENTS[tool].items.map(({ key, options }) => [key, options.map((option) => option.key)]),
  );
const keysIn = (table) =>
  Object.fromEntries(Object.entries(table).map(([item, options]) => [item, Object.keys(options)]));
const rowsIn = (table) =>
  Object.entries(table).flatMap(([item, options]) =>
    Object.entries(options).map((option) => [item, ...option]),
  );

describe('BMI', () => {
  test.each([
    [170, 70, 24.2, 'healthy'],
    [170, 53.3, 18.4, 'underweight'],
    [170, 53.4, 18.5, 'healthy'],
    [170, 72.1, 24.9, 'healthy'],
    [170, 72.2, 25, 'overweight'],
    [170, 72.5, 25.1, 'overweight'],
    [170, 86.5, 29.9, 'overweight'],
    [170, 86.6, 30, 'obese'],
    [200, 73.8, 18.5, 'healthy'],
    [200, 99.8, 25, 'overweight'],
    [200, 119.8, 30, 'obese'],
    [160, 64, 25, 'overweight'],
    [160, 76.8, 30, 'obese'],
    [160, 51.2, 20, 'healthy'],
    [160, 60.8, 23.8, 'healthy'],
    [50, 350, 1400, 'obese'],
    [250, 2, 0.3, 'underweight'],
  ])('%d cm and %d kg is %d, %s', (height_cm, weight_kg, score, band) => {
    expect(settled('bmi', { height_cm, weight_kg })).toMatchObject({ score, band });
  });

  test('is always the nearest tenth to the exact value, halves going up', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 500, max: 2500 }),
        fc.integer({ min: 20, max: 3500 }),
        (mm, tenthsOfKg) => {
          const tenths = BigInt(Math.round(bodyMassIndex(mm / 10, tenthsOfKg / 10) * 10));
          const twiceExact = BigInt(tenthsOfKg) * 2_000_000n;
          const area = BigInt(mm) ** 2n;
          expect((2n * tenths - 1n) * area <= twiceExact && twiceExact < (2n * tenths + 1n) * area).toBe(
            true,
          );
        },
      ),
      { numRuns: 3000 },
    );
  });

  test.each([
    ['height_cm', 49.9],
    ['height_cm', 250.1],
    ['height_cm', 1.7],
    ['weight_kg', 1.9],
    ['weight_kg', 350.1],
    ['weight_kg', '7,2,5'],
    ['weight_kg', ''],
  ])('%s of %j cannot be completed, but stays in a draft with no score', (key, value) => {
    const answers = { height_cm: 170, weight_kg: 70, [key]: value };
    expect(settled('bmi', answers).fields).toEqual({
      [`answers.${key}`]: expect.stringMatching(/^Enter a number from/),
    });
    expect(settled('bmi', answers, { status: 'draft' })).toMatchObject({ answers, score: null });
  });

  test.each([
    ['2009-01-08', 'not_classified'],
    ['2009-01-07', 'healthy'],
  ])('adult bands begin on the 18th birthday: born %s is %s', (dob, band) => {
    expect(
      settled('bmi', { height_cm: 170, weight_kg: 70 }, { dob, assessedOn: '2027-01-07' }),
    ).toMatchObject({ score: 24.2, band });
  });
});

describe('FIM', () => {
  test.each([...FIM_MOTOR, ...FIM_COGNITIVE])(
    'each level of %s adds itself to the total and its own subscale',
    (key) => {
      for (const level of [1, 2, 3, 4, 5, 6, 7]) {
        const { outcome, subtotals } = evaluate(INSTRUMENTS.fim, { ...fimAt(1), [key]: level });
        expect(outcome.score).toBe(17 + level);
        expect(subtotals.map(({ score }) => score)).toEqual(
          FIM_MOTOR.includes(key) ? [12 + level, 5] : [13, 4 + level],
        );
      }
    },
  );

  test('tops out at 126, with no band and no points for a mode', () => {
    expect(
      settled('fim', { ...fimAt(7), walk_wheelchair_mode: 'both', expression_mode: 'non_vocal' }),
    ).toMatchObject({ score: 126, band: 'not_banded' });
  });

  test('a mode does not stand in for the 18th item', () => {
    const { memory: _memory, ...seventeen } = fimAt(4);
    expect(Object.keys(settled('fim', { ...seventeen, comprehension_mode: 'visual' }).fields)).toEqual([
      'answers.memory',
    ]);
  });

  test.each([0, 8, 9, 3.5, '4'])('refuses a level of %j', (eating) => {
    expect(Object.keys(settled('fim', { ...fimAt(4), eating }).fields)).toEqual(['answers.eating']);
  });
});

describe('Braden', () => {
  const POINTS = {
    sensory_perception: { completely_limited: 1, very_limited: 2, slightly_limited: 3, no_impairment: 4 },
    moisture: { constantly_moist: 1, very_moist: 2, occasionally_moist: 3, rarely_moist: 4 },
    activity: { bedfast: 1, chairfast: 2, walks_occasionally: 3, walks_frequently: 4 },
    mobility: { completely_immobile: 1, very_limited: 2, slightly_limited: 3, no_limitation: 4 },
    nutrition: { very_poor: 1, probably_inadequate: 2, adequate: 3, excellent: 4 },
    friction_shear: { problem: 1, potential_problem: 2, no_apparent_problem: 3 },
  };
  const answering = (digits) =>
    Object.fromEntries(
      Object.entries(POINTS)
        .slice(0, digits.length)
        .map(([item, options], place) => [item, Object.keys(options)[digits[place] - 1]]),
    );

  test('has exactly the published items and options', () =>
    expect(optionKeysOf('braden')).toEqual(keysIn(POINTS)));

  test.each(rowsIn(POINTS))('%s: %s scores %d', (item, option, points) => {
    expect(settled('braden', { ...BRADEN_LOWEST, [item]: option }).score).toBe(5 + points);
  });

  test.each([
    ['111111', 6, 'very_high'],
    ['222111', 9, 'very_high'],
    ['222211', 10, 'high'],
    ['222222', 12, 'high'],
    ['322222', 13, 'moderate'],
    ['332222', 14, 'moderate'],
    ['333222', 15, 'mild'],
    ['333333', 18, 'mild'],
    ['433333', 19, 'no_risk'],
    ['444443', 23, 'no_risk'],
  ])('%s totals %d, %s', (digits, score, band) => {
    expect(settled('braden', answering(digits))).toMatchObject({ score, band });
  });

  test('an unfinished form gives the range of bands still possible, not the band of its running total', () => {
    const { total, possible, outcome, missing } = evaluate(INSTRUMENTS.braden, answering('2222'));
    expect([total, outcome, possible.map(({ key }) => key)]).toEqual([8, null, ['high', 'mild']]);
    expect(missing.map(({ key }) => key)).toEqual(['nutrition', 'friction_shear']);
  });
});

describe('Waterlow', () => {
  const POINTS = {
    sex: { male: 1, female: 2 },
    age: { age_14_49: 1, age_50_64: 2, age_65_74: 3, age_75_80: 4, age_81_plus: 5 },
    build: { average: 0, above_average: 1, obese: 2, below_average: 3 },
    continence: { continent_or_catheter: 0, urinary: 1, faecal: 2, urinary_and_faecal: 3 },
    mobility: { fully_mobile: 0, restless: 1, apathetic: 2, restricted: 3, bedbound: 4, chairbound: 5 },
    skin: { healthy: 0, tissue_paper: 1, dry: 1, oedematous: 1, clammy: 1, discoloured: 2, broken: 3 },
    weight_loss: {
      none: 0,
      unsure_if_lost: 2,
      kg_up_to_5: 1,
      kg_5_to_10: 2,
      kg_10_to_15: 3,
      kg_over_15: 4,
      amount_unsure: 2,
    },
    poor_appetite: { no: 0, yes: 1 },
    tissue_malnutrition: {
      none: 0,
      terminal_cachexia: 8,
      multiple_organ_failure: 8,
      single_organ_failure: 5,
      peripheral_vascular_disease: 5,
      anaemia: 2,
      smoking: 1,
    },
    neurological: { none: 0, mild: 4, moderate: 5, severe: 6 },
    surgery_trauma: { none: 0, orthopaedic_spinal: 5, on_table_over_2h: 5, on_table_over_6h: 8 },
    medication: { none: 0, risk_medication: 4 },
  };
  const waterlow = (changes, more?) => settled('waterlow', { ...WATERLOW_LOWEST, ...changes }, more);

  test('has exactly the published items and options', () =>
    expect(optionKeysOf('waterlow')).toEqual(keysIn(POINTS)));

  test.each(rowsIn(POINTS))('%s: %s scores %d', (item, option, points) => {
    expect(waterlow({ [item]: option }).score).toBe(2 - POINTS[item][WATERLOW_LOWEST[item]] + points);
  });

  test.each([
    [9, 'not_at_risk', { continence: 'faecal' }],
    [10, 'at_risk', { continence: 'urinary_and_faecal' }],
    [14, 'at_risk', { continence: 'urinary', neurological: 'severe' }],
    [15, 'high', { continence: 'faecal', neurological: 'severe' }],
    [19, 'high', { surgery_trauma: 'on_table_over_6h', neurological: 'mild' }],
    [20, 'very_high', { surgery_trauma: 'on_table_over_6h', neurological: 'moderate' }],
  ])('%d is %s', (score, band, changes) => {
    expect(waterlow({ mobility: 'chairbound', ...changes })).toMatchObject({ score, band });
  });

  test('several ticks add up, to a highest total of 79', () => {
    const worst = {
      sex: 'female',
      age: 'age_81_plus',
      build: 'below_average',
      continence: 'urinary_and_faecal',
      mobility: 'chairbound',
      skin: 'tissue_paper,dry,oedematous,clammy,discoloured,broken',
      weight_loss: 'kg_over_15',
      poor_appetite: 'yes',
      tissue_malnutrition:
        'terminal_cachexia,multiple_organ_failure,peripheral_vascular_disease,anaemia,smoking',
      neurological: 'severe',
      surgery_trauma: 'orthopaedic_spinal,on_table_over_6h',
      medication: 'risk_medication',
    };
    expect(waterlow(worst).score).toBe(79);
  });

  test('ticks are stored in the order of the card', () => {
    expect(waterlow({ skin: 'broken,dry' })).toMatchObject({ score: 6, answers: { skin: 'dry,broken' } });
  });

  test.each([
    ['skin', 'healthy,dry'],
    ['skin', 'dry,dry'],
    ['skin', 'dry,scaly'],
    ['skin', ''],
    ['mobility', 'restless,bedbound'],
    ['tissue_malnutrition', 'none,smoking'],
    ['tissue_malnutrition', 'multiple_organ_failure,single_organ_failure'],
    ['surgery_trauma', 'on_table_over_2h,on_table_over_6h'],
    ['appetite_1985', 'poor'],
  ])('%s of "%s" is refused even in a draft', (item, answer) => {
    expect(Object.keys(waterlow({ [item]: answer }, { status: 'draft' }).fields)).toEqual([
      `answers.${item}`,
    ]);
  });
});

test.each([
  ['waterlow', WATERLOW_LOWEST, 2013],
  ['braden', BRADEN_LOWEST, 2022],
])('%s is not scored until the client reaches its youngest age', (type, answers, year) => {
  const born = (dob) => settled(type, answers, { dob, assessedOn: '2027-01-07' });
  expect(born(`${year}-01-08`).fields.clientId).toMatch(/is not scored for anyone under/);
  expect(born(`${year}-01-07`).status).toBe('complete');
});
