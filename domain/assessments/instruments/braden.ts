import { byTotal } from '../bands';
import type { Band, Instrument, Item } from '../instrument';
import { REPOSITION_AT_RISK, REPOSITION_HIGH_RISK, REVIEW_DAYS, WITH_SKIN_CHECK } from './pressure';

/** Options are given in order, and score from 1. */
const subscale = (key: string, label: string, prompt: string, options: Record<string, string>): Item => ({
  key,
  label,
  prompt,
  kind: 'one',
  options: Object.entries(options).map(([option, words], place) => ({
    key: option,
    label: words,
    points: place + 1,
  })),
});

const BASICS = [
  'Regular turns, and as much movement as possible.',
  'Heel protection and a pressure-reducing surface.',
  'Attention to moisture, nutrition, friction and shear.',
];
const SCHEDULE = 'A written turning schedule, with wedges for 30° side-lying.';
const MORE_TURNS = 'More frequent turns, with small shifts in between.';
const RELIEF = 'A pressure-relieving surface if pain is severe or other risks are present.';

const BANDS: Band[] = [
  {
    key: 'very_high',
    label: 'Very high',
    long: 'Very high risk',
    tone: 'severe',
    min: 6,
    max: 9,
    reviewDays: REVIEW_DAYS.soon,
    consider: [RELIEF, MORE_TURNS, SCHEDULE, ...BASICS, REPOSITION_HIGH_RISK],
  },
  {
    key: 'high',
    label: 'High',
    long: 'High risk',
    tone: 'high',
    min: 10,
    max: 12,
    reviewDays: REVIEW_DAYS.soon,
    consider: [MORE_TURNS, SCHEDULE, ...BASICS, REPOSITION_HIGH_RISK],
  },
  {
    key: 'moderate',
    label: 'Moderate',
    long: 'Moderate risk',
    tone: 'caution',
    min: 13,
    max: 14,
    reviewDays: REVIEW_DAYS.routine,
    consider: [SCHEDULE, ...BASICS, REPOSITION_AT_RISK],
  },
  {
    key: 'mild',
    label: 'Mild',
    long: 'Mild risk',
    tone: 'mild',
    min: 15,
    max: 18,
    reviewDays: REVIEW_DAYS.routine,
    consider: [...BASICS, REPOSITION_AT_RISK],
  },
  { key: 'no_risk', label: 'No risk', tone: 'good', min: 19, max: 23 },
];

export const braden: Instrument = {
  type: 'braden',
  version: 'braden_1988',
  name: 'Braden',
  title: 'Braden Scale',
  purpose: 'Pressure injury risk from six subscales',
  items: [
    subscale(
      'sensory_perception',
      'Sensory perception',
      'Can they feel and respond to pressure discomfort?',
      {
        completely_limited: 'Completely limited',
        very_limited: 'Very limited',
        slightly_limited: 'Slightly limited',
        no_impairment: 'No impairment',
      },
    ),
    subscale('moisture', 'Moisture', 'How often is their skin damp?', {
      constantly_moist: 'Constantly moist',
      very_moist: 'Very moist',
      occasionally_moist: 'Occasionally moist',
      rarely_moist: 'Rarely moist',
    }),
    subscale('activity', 'Activity', 'How much are they up and about?', {
      bedfast: 'Bedfast',
      chairfast: 'Chairfast',
      walks_occasionally: 'Walks occasionally',
      walks_frequently: 'Walks frequently',
    }),
    subscale('mobility', 'Mobility', 'How well can they shift position unaided?', {
      completely_immobile: 'Completely immobile',
      very_limited: 'Very limited',
      slightly_limited: 'Slightly limited',
      no_limitation: 'No limitation',
    }),
    subscale('nutrition', 'Nutrition', 'How much do they usually eat?', {
      very_poor: 'Very poor',
      probably_inadequate: 'Probably inadequate',
      adequate: 'Adequate',
      excellent: 'Excellent',
    }),
    subscale('friction_shear', 'Friction and shear', 'Does their skin drag when they move or slide?', {
      problem: 'Problem',
      potential_problem: 'Potential problem',
      no_apparent_problem: 'No apparent problem',
    }),
  ],
  bands: BANDS,
  unit: 'of 23',
  scale: { min: 6, max: 23, step: 1 },
  better: 'higher',
  reading: 'A lower score means more risk.',
  youngest: 5,
  childCaution: 'Braden was made for adults. Many services use Braden Q for children.',
  source: 'Braden Scale © Barbara Braden and Nancy Bergstrom, 1988.',
  limits: [WITH_SKIN_CHECK],
  score: byTotal(BANDS),
  consider: (_answers, age = 0) =>
    age > 75 ? ['Care one level above the band, as the Braden protocol advises at advanced age.'] : [],
};
