import { ticksOf, totalOf } from '../answers';
import { byTotal } from '../bands';
import type { Band, Instrument } from '../instrument';
import { REPOSITION_AT_RISK, REPOSITION_HIGH_RISK, REVIEW_DAYS, WITH_SKIN_CHECK } from './pressure';
import { WATERLOW_ITEMS } from './waterlow-items';

const BANDS: Band[] = [
  { key: 'not_at_risk', label: 'Not at risk', tone: 'good', max: 9 },
  {
    key: 'at_risk',
    label: 'At risk',
    tone: 'caution',
    min: 10,
    max: 14,
    reviewDays: REVIEW_DAYS.routine,
    consider: [
      'In bed, a specialist foam mattress.',
      'Seated, a 100 mm pressure-relieving foam cushion.',
      REPOSITION_AT_RISK,
    ],
  },
  {
    key: 'high',
    label: 'High',
    long: 'High risk',
    tone: 'high',
    min: 15,
    max: 19,
    reviewDays: REVIEW_DAYS.soon,
    consider: [
      'In bed, an alternating-pressure overlay, mattress or bed.',
      'Seated, a specialist gel or foam cushion.',
      REPOSITION_HIGH_RISK,
    ],
  },
  {
    key: 'very_high',
    label: 'Very high',
    long: 'Very high risk',
    tone: 'severe',
    min: 20,
    reviewDays: REVIEW_DAYS.soon,
    consider: [
      'In bed, an alternating-air, low-air-loss or fluidised system.',
      'Seated, a cushion that adjusts to the person.',
      REPOSITION_HIGH_RISK,
    ],
  },
];

const NUTRITION = WATERLOW_ITEMS.filter(({ group }) => group === 'Nutrition');

export const waterlow: Instrument = {
  type: 'waterlow',
  version: 'waterlow_2005',
  name: 'Waterlow',
  title: 'Waterlow Score',
  purpose: 'Pressure injury risk, with nutrition and special risks',
  items: WATERLOW_ITEMS,
  bands: BANDS,
  unit: 'points',
  scale: { min: 2, max: 28, step: 1 },
  better: 'lower',
  reading: 'A higher score means more risk.',
  youngest: 14,
  source: 'Waterlow card © Judy Waterlow 1985, revised 2005, with the Malnutrition Screening Tool.',
  limits: [WITH_SKIN_CHECK, 'Two raters often differ by a point or two.'],
  score: byTotal(BANDS),
  consider: (answers) => [
    ...(ticksOf(answers.skin).includes('broken')
      ? ['Broken skin is recorded. It needs attention whatever the band.']
      : []),
    ...(totalOf(NUTRITION, answers) > 2
      ? ['A nutrition referral, as the nutrition items score over 2.']
      : []),
  ],
};
