import { roundTo } from '../../numbers';
import { bandAt, NOT_CLASSIFIED } from '../bands';
import type { Answers, Band, Instrument } from '../instrument';

export const ADULT_AGE = 18;

/** To one decimal, half up. It works in whole numbers because floating point puts 64 kg at 160 cm under 25. */
export function bodyMassIndex(heightCm: number, weightKg: number): number {
  const heightSquared = Math.round(heightCm * 10) ** 2;
  const scaledWeight = Math.round(weightKg * 1000) * 10_000;
  const roundsUp = 2 * (scaledWeight % heightSquared) >= heightSquared;
  return (Math.floor(scaledWeight / heightSquared) + Number(roundsUp)) / 10;
}

const indexOf = (answers: Answers): number =>
  bodyMassIndex(Number(answers.height_cm), Number(answers.weight_kg));

/** The limits on height and weight still admit a BMI that no one has. */
export const bmiDoubt = (score: number): string | undefined =>
  score < 10 || score > 80 ? 'This BMI is very unusual. Check the height and weight.' : undefined;

const BANDS: Band[] = [
  { key: 'underweight', label: 'Underweight', tone: 'high', max: 18.4 },
  { key: 'healthy', label: 'Healthy', tone: 'good', min: 18.5, max: 24.9 },
  { key: 'overweight', label: 'Overweight', tone: 'caution', min: 25, max: 29.9 },
  { key: 'obese', label: 'Obese', tone: 'severe', min: 30 },
];

const ILLNESS_RISK: [from: number, risk: string][] = [
  [40, 'Very severe'],
  [35, 'Severe'],
  [30, 'Moderate'],
  [25, 'Increased'],
  [18.5, 'Average'],
];

/** The weights whose exact BMI is 18.5 to 24.9, rounded inwards to 0.1 kg. */
function formatHealthyWeights(heightCm: number): string {
  const heightSquared = (heightCm / 100) ** 2;
  const minKg = Math.ceil(roundTo(185 * heightSquared, 4)) / 10;
  const maxKg = Math.floor(roundTo(249 * heightSquared, 4)) / 10;
  return `${minKg.toFixed(1)} to ${maxKg.toFixed(1)} kg`;
}

export const bmi: Instrument = {
  type: 'bmi',
  version: 'bmi_who_2000',
  name: 'BMI',
  title: 'Body mass index',
  purpose: 'Weight for height, with its health risk category',
  items: [
    { key: 'height_cm', label: 'Height', kind: 'number', min: 50, max: 250, unit: 'cm' },
    { key: 'weight_kg', label: 'Weight', kind: 'number', min: 2, max: 350, unit: 'kg' },
  ],
  bands: BANDS,
  unit: 'kg/m²',
  scale: { min: 13, max: 38, step: 0.1 },
  childCaution: 'Adult bands do not apply under 18. Use a BMI-for-age chart.',
  caveat: 'Bands are for adults 18 and over',
  source: 'World Health Organization adult categories, as used in the Australian Dietary Guidelines.',
  limits: [
    'Not valid in pregnancy. A higher range may suit people over 70.',
    'The same risk may arise at a lower BMI for Asian and Aboriginal people, and at a higher BMI for Māori, other Polynesian and Torres Strait Islander people.',
    'It reads low after spinal cord injury or amputation. Use measured weight for equipment load limits.',
  ],
  score({ answers, age = ADULT_AGE }) {
    const score = indexOf(answers);
    return { score, band: age < ADULT_AGE ? NOT_CLASSIFIED : bandAt(BANDS, score) };
  },
  findings(answers) {
    const risk = ILLNESS_RISK.find(([from]) => indexOf(answers) >= from)?.[1];
    const text = risk ?? 'Low, though other clinical problems may be more likely';
    return [
      { label: 'Risk of weight-related illness', text },
      { label: 'Healthy band at this height', text: formatHealthyWeights(Number(answers.height_cm)) },
    ];
  },
  consider: (answers) => [bmiDoubt(indexOf(answers)) ?? []].flat(),
};
