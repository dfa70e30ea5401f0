import { expect, test } from 'vitest';
import { evaluate } from '@domain/assessments/evaluate';
import { explain } from '@domain/assessments/explain';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { CLEAR_SCREENING, CLEAR_STEP_TWO, settled, SKIN_SITES } from '../support/answers';

const FULL = { ...CLEAR_SCREENING, screen_mobility: 'mostly_bed_or_chair', ...CLEAR_STEP_TWO };
const full = (changes) => settled('purpose_t', { ...FULL, ...changes });

test('clear screening ends after three items as not at risk, with no score', () => {
  expect(evaluate(INSTRUMENTS.purpose_t, CLEAR_SCREENING)).toMatchObject({
    progress: { answered: 3, of: 3 },
    total: null,
  });
  expect(settled('purpose_t', CLEAR_SCREENING)).toMatchObject({ score: null, band: 'not_at_risk' });
});

test.each([
  ['screen_mobility', 'needs_help_to_walk'],
  ['screen_mobility', 'mostly_bed_or_chair'],
  ['screen_mobility', 'same_position'],
  ['screen_skin', 'current_injury'],
  ['screen_skin', 'previous_injury'],
  ['screen_skin', 'vulnerable'],
  ['screen_skin', 'device'],
  ['screen_judgement', 'other_risk'],
])('%s of %s requires all nine sections of step 2', (item, answer) => {
  expect(Object.keys(settled('purpose_t', { ...CLEAR_SCREENING, [item]: answer }).fields)).toHaveLength(9);
});

test('screening items after the first concern may be left blank, but not those before it', () => {
  expect(settled('purpose_t', { screen_mobility: 'same_position', ...CLEAR_STEP_TWO }).band).toBe(
    'primary_prevention',
  );
  expect(Object.keys(settled('purpose_t', { screen_skin: 'device', ...CLEAR_STEP_TWO }).fields)).toEqual([
    'answers.screen_mobility',
  ]);
});

test.each([
  [{}, 'primary_prevention'],
  [
    {
      independent_movement: 'none',
      sensory: 'impaired',
      perfusion: 'central,peripheral',
      skin_sacrum: 'vulnerable',
    },
    'primary_prevention',
  ],
  [{ injury_history: 'previous_no_scar' }, 'primary_prevention'],
  [{ injury_history: 'previous_with_scar' }, 'secondary_prevention'],
  ...[...SKIN_SITES, 'other'].map((site) => [{ [`skin_${site}`]: 'injury' }, 'secondary_prevention']),
])('step 2 with %j is %s', (changes, band) => {
  expect(full(changes)).toMatchObject({ score: null, band });
});

test.each([
  ['an injury in screening that no site records', { screen_skin: 'current_injury' }, 'skin_sites'],
  [
    'clear screening over findings in step 2',
    { ...CLEAR_SCREENING, skin_heel_left: 'injury' },
    'screen_judgement',
  ],
  ['a stage for normal skin', { skin_sacrum_category: 'category_2' }, 'skin_sacrum_category'],
  ['both a low and a high BMI', { nutrition: 'low_bmi,high_bmi' }, 'nutrition'],
])('refuses %s', (_what, changes, key) => {
  expect(Object.keys(full(changes).fields)).toEqual([`answers.${key}`]);
});

test('a site that was not checked is never taken as normal', () => {
  const { skin_elbow_right: _unchecked, ...answers } = FULL;
  expect(Object.keys(settled('purpose_t', answers).fields)).toEqual(['answers.skin_sites']);
});

test('the result lists injury sites and the factors found', () => {
  const result = full({
    skin_heel_left: 'injury',
    skin_heel_left_category: 'category_2',
    skin_heel_left_pain: 'yes',
    skin_other: 'vulnerable',
    skin_other_name: 'Left ear',
    diabetes: 'yes',
  });
  expect(explain(result).findings).toEqual([
    { label: 'Left heel', text: 'Pressure injury, stage 2, painful' },
    { label: 'Left ear', text: 'Vulnerable skin' },
    { label: 'Mobility', text: 'Mostly in bed or a chair' },
    { label: 'Diabetes', text: 'Has diabetes' },
  ]);
});
