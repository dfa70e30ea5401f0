import { latestMeasures } from '../clients/measures';
import { ageOn, dayOf, formatDay, type Day } from '../dates';
import type { ClientBody } from '../records/client';
import type { MeasurementBody } from '../records/measurement';
import { SEXES } from '../terms';
import type { Answer, Answers, Tool } from './instrument';
import { bodyMassIndex } from './instruments/bmi';

/** An answer that the client's record already holds, and where it comes from. */
export type Offer = { key: string; answer: Answer; basis: string };

type Known = { client: Pick<ClientBody, 'dob' | 'sex'>; measurements: MeasurementBody[]; day: Day };
type Steps = [from: number, answer: string][];

const AGES: Steps = [
  [81, 'age_81_plus'],
  [75, 'age_75_80'],
  [65, 'age_65_74'],
  [50, 'age_50_64'],
  [14, 'age_14_49'],
];
// Waterlow's lower edge is 20 and not 18.5, so build never follows the BMI band.
const BUILDS: Steps = [
  [30, 'obese'],
  [25, 'above_average'],
  [20, 'average'],
  [0, 'below_average'],
];

function stepped(key: string, steps: Steps, value: number, basis: string): Offer[] {
  const step = steps.find(([from]) => value >= from);
  return step ? [{ key, answer: step[1], basis }] : [];
}

/** What the record held on the day of the assessment. */
export function offersFor(tool: Tool, { client, measurements, day }: Known): Offer[] {
  const { heightCm: height, weightKg: weight } = latestMeasures(
    measurements.filter(({ takenAt }) => dayOf(takenAt) <= day),
  );
  if (tool === 'bmi' && height)
    return [
      {
        key: 'height_cm',
        answer: height.value,
        basis: `${height.value} cm, measured ${formatDay(height.takenAt)}`,
      },
    ];
  if (tool !== 'waterlow') return [];

  const { sex, dob } = client;
  const age = ageOn(dob, day);
  const index = height && weight && bodyMassIndex(height.value, weight.value);
  return [
    ...(sex === 'female' || sex === 'male' ? [{ key: 'sex', answer: sex, basis: SEXES[sex] }] : []),
    ...stepped('age', AGES, age, `${age} years, born ${formatDay(dob)}`),
    ...(index
      ? stepped('build', BUILDS, index, `BMI ${index.toFixed(1)}, weighed ${formatDay(weight.takenAt)}`)
      : []),
  ];
}

export const offeredAnswers = (offers: Offer[]): Answers =>
  Object.fromEntries(offers.map(({ key, answer }) => [key, answer]));
