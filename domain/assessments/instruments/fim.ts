import { byTotal } from '../bands';
import type { Choice, Instrument, Item } from '../instrument';

const level = (points: number, label: string, detail: string): Choice => ({
  key: points,
  points,
  label,
  detail,
});

const LEVELS = [
  level(1, 'Total assistance', 'Does under 25%'),
  level(2, 'Maximal assistance', 'Does 25–49%'),
  level(3, 'Moderate assistance', 'Does 50–74%'),
  level(4, 'Minimal assistance', 'Does 75% or more'),
  level(5, 'Supervision or set-up', 'Does it all, but needs someone there'),
  level(6, 'Modified independence', 'Alone, with a device or extra time'),
  level(7, 'Complete independence', 'Alone, safe, in normal time'),
];

const MODES: Record<string, Record<string, string>> = {
  walk_wheelchair: { walk: 'Walk', wheelchair: 'Wheelchair', both: 'Both' },
  comprehension: { auditory: 'Auditory', visual: 'Visual', both: 'Both' },
  expression: { vocal: 'Vocal', non_vocal: 'Non-vocal', both: 'Both' },
};

function modeOf(item: string): Item[] | undefined {
  const modes = MODES[item];
  if (!modes) return undefined;
  const options = Object.entries(modes).map(([key, label]) => ({ key, label }));
  return [{ key: `${item}_mode`, label: 'Usual mode', kind: 'one', options }];
}

type Row = [key: string, label: string, short: string, prompt: string];

const domain = (group: string, rows: Row[]): (Item & { short: string })[] =>
  rows.map(([key, label, short, prompt]) => ({
    key,
    label,
    short,
    prompt,
    group,
    kind: 'one',
    options: LEVELS,
    mayBeUntestable: true,
    details: modeOf(key),
  }));

const MOTOR = [
  ...domain('Self-care', [
    ['eating', 'Eating', 'Eating', 'How do they manage a meal once it is served?'],
    ['grooming', 'Grooming', 'Grooming', 'How do they manage teeth, hair, hands and face?'],
    ['bathing', 'Bathing', 'Bathing', 'How do they manage washing and drying?'],
    ['dressing_upper', 'Dressing, upper body', 'Dress upper', 'How do they manage clothes above the waist?'],
    ['dressing_lower', 'Dressing, lower body', 'Dress lower', 'How do they manage clothes below the waist?'],
    ['toileting', 'Toileting', 'Toileting', 'How do they manage hygiene and clothing at the toilet?'],
  ]),
  ...domain('Sphincter control', [
    ['bladder', 'Bladder management', 'Bladder', 'How much help does bladder control take?'],
    ['bowel', 'Bowel management', 'Bowel', 'How much help does bowel control take?'],
  ]),
  ...domain('Transfers', [
    [
      'transfer_bed_chair',
      'Bed, chair or wheelchair transfer',
      'Bed, chair',
      'How do they move between bed and seat?',
    ],
    ['transfer_toilet', 'Toilet transfer', 'Toilet', 'How do they get on and off the toilet?'],
    ['transfer_bath_shower', 'Bath or shower transfer', 'Shower', 'How do they get in and out?'],
  ]),
  ...domain('Locomotion', [
    ['walk_wheelchair', 'Walk or wheelchair', 'Walk, wheel', 'How do they get around on level ground?'],
    ['stairs', 'Stairs', 'Stairs', 'How do they manage a flight, up and down?'],
  ]),
];

const COGNITIVE = [
  ...domain('Communication', [
    ['comprehension', 'Comprehension', 'Understand', 'How well do they follow what is said or shown?'],
    ['expression', 'Expression', 'Express', 'How well do they get their meaning across?'],
  ]),
  ...domain('Social cognition', [
    ['social_interaction', 'Social interaction', 'Social', 'How do they get along with others?'],
    ['problem_solving', 'Problem solving', 'Problems', 'How do they deal with everyday problems?'],
    ['memory', 'Memory', 'Memory', 'How well do they recall people, routines and requests?'],
  ]),
];

/** Each has a `short` name for the rim of the radar chart. */
export const FIM_ITEMS = [...MOTOR, ...COGNITIVE];

/** FIM has no "not applicable": such an item scores 1, and this line in the notes says why. */
export const notTestableNote = ({ label }: Item): string => `${label}: not testable, scored 1.`;

const SUPPORT = {
  'Hands-on help': [1, 2, 3, 4],
  'Supervision or set-up': [5],
  'A device or extra time': [6],
};

export const fim: Instrument = {
  type: 'fim',
  version: 'fim_18',
  name: 'FIM',
  title: 'FIM',
  purpose: 'Functional Independence Measure: help needed in 18 daily activities',
  items: FIM_ITEMS,
  bands: [],
  unit: 'of 126',
  scale: { min: 18, max: 126, step: 1 },
  better: 'higher',
  reading: 'A higher score means more independence.',
  subscales: [
    { label: 'Motor', keys: MOTOR.map(({ key }) => key) },
    { label: 'Cognitive', keys: COGNITIVE.map(({ key }) => key) },
  ],
  childCaution: 'FIM is used for adults in Australia and New Zealand. WeeFIM is the children’s measure.',
  source:
    'FIM © Uniform Data System for Medical Rehabilitation. AROC holds the licence for Australia and New Zealand.',
  limits: ['Score what the person does, at their most dependent. Raters need a current FIM credential.'],
  score: byTotal([]),
  findings: (answers, items) =>
    Object.entries(SUPPORT).map(([label, levels]) => ({
      label,
      text: items
        .filter(({ key }) => levels.includes(Number(answers[key])))
        .map((item) => item.label)
        .join('; '),
    })),
};
