import { settleAssessment } from '@domain/assessments/settle';

// Finished forms to vary, written out from the published instruments and not derived from ours.

export const BRADEN_LOWEST = {
  sensory_perception: 'completely_limited',
  moisture: 'constantly_moist',
  activity: 'bedfast',
  mobility: 'completely_immobile',
  nutrition: 'very_poor',
  friction_shear: 'problem',
};

/** Scores 2, for sex and age. */
export const WATERLOW_LOWEST = {
  sex: 'male',
  age: 'age_14_49',
  build: 'average',
  continence: 'continent_or_catheter',
  mobility: 'fully_mobile',
  skin: 'healthy',
  weight_loss: 'none',
  poor_appetite: 'no',
  tissue_malnutrition: 'none',
  neurological: 'none',
  surgery_trauma: 'none',
  medication: 'none',
};

export const FIM_MOTOR =
  'eating grooming bathing dressing_upper dressing_lower toileting bladder bowel transfer_bed_chair transfer_toilet transfer_bath_shower walk_wheelchair stairs'.split(
    ' ',
  );
export const FIM_COGNITIVE = 'comprehension expression social_interaction problem_solving memory'.split(' ');

export const fimAt = (motor, cognitive = motor) =>
  Object.fromEntries([
    ...FIM_MOTOR.map((key) => [key, motor]),
    ...FIM_COGNITIVE.map((key) => [key, cognitive]),
  ]);

export const CLEAR_SCREENING = {
  screen_mobility: 'walks_independently',
  screen_skin: 'normal',
  screen_judgement: 'no_problem',
};

export const SKIN_SITES = [
  'sacrum',
  ...['buttock', 'ischial', 'hip', 'heel', 'ankle', 'elbow'].flatMap((part) => [
    `${part}_left`,
    `${part}_right`,
  ]),
];

export const CLEAR_STEP_TWO = {
  independent_movement: 'frequent_major',
  sensory: 'no_problem',
  moisture: 'none_or_occasional',
  diabetes: 'no',
  perfusion: 'no_problem',
  nutrition: 'no_problem',
  medical_device: 'no_problem',
  injury_history: 'none',
  ...Object.fromEntries(SKIN_SITES.map((site) => [`skin_${site}`, 'normal'])),
};

const rated = (key, label) => ({
  key,
  label,
  kind: 'choice',
  options: ['None', 'Slight', 'Marked', 'Severe'].map((words, points) => ({ label: words, points })),
});

export const THREE_ITEM_TEMPLATE = {
  area: 'seating',
  title: 'Chair check',
  items: [rated('lean', 'Leaning'), rated('slide', 'Sliding'), rated('pain', 'Pain')],
  bands: [
    { min: 0, max: 3, label: 'low' },
    { min: 4, max: 7, label: 'moderate' },
    { min: 8, max: 9, label: 'high' },
  ],
};

const NOW = new Date('2027-01-07T02:00:00Z');

/** The stored form of a completed assessment, or `{ fields }` if it is refused. */
export function settled(type, answers, { dob, ...more } = {}) {
  const result = settleAssessment(
    { type, answers, status: 'complete', ...more },
    { client: dob && { dob }, now: NOW },
  );
  return result.body ? { id: crypto.randomUUID(), updatedAt: NOW.toISOString(), ...result.body } : result;
}
