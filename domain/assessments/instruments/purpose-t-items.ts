import type { Choice, Item } from '../instrument';
import { SKIN_ITEM, STAGES } from './skin-sites';

const clear = (key: string, label: string): Choice => ({ key, label, clear: true });
const factor = (key: string, label: string, rivals?: string): Choice => ({ key, label, rivals });
const step = (group: string, items: Item[]): Item[] => items.map((item) => ({ ...item, group }));

const NO_PROBLEM = clear('no_problem', 'No problem');
const DEVICE = factor('device', 'Device pressing or rubbing on skin');
const onlyWith = { key: 'injury_history', answers: ['previous_no_scar', 'previous_with_scar'] };

export const SCREENING = step('Step 1, screening', [
  {
    key: 'screen_mobility',
    label: 'Mobility',
    kind: 'several',
    options: [
      factor('needs_help_to_walk', 'Walks only with someone’s help'),
      factor('mostly_bed_or_chair', 'Mostly in bed or a chair'),
      factor('same_position', 'Long spells in one position'),
      clear('walks_independently', 'Walks alone, aids allowed'),
    ],
  },
  {
    key: 'screen_skin',
    label: 'Skin',
    kind: 'several',
    options: [
      factor('current_injury', 'Pressure injury now, stage 1 or higher'),
      factor('previous_injury', 'Past pressure injury reported'),
      factor('vulnerable', 'Vulnerable skin'),
      DEVICE,
      clear('normal', 'Normal skin'),
    ],
  },
  {
    key: 'screen_judgement',
    label: 'Clinical judgement',
    prompt: 'Does anything else raise their risk?',
    kind: 'one',
    options: [factor('other_risk', 'Another condition or treatment raises risk'), NO_PROBLEM],
  },
]);

export const FULL_ASSESSMENT = step('Step 2, full assessment', [
  {
    key: 'independent_movement',
    label: 'Independent movement',
    prompt: 'How often, and how far, do they change position unaided?',
    kind: 'one',
    options: [
      factor('none', 'Does not move'),
      factor('occasional_slight', 'Occasional, slight changes'),
      factor('occasional_major', 'Occasional, major changes'),
      factor('frequent_slight', 'Frequent, slight changes'),
      clear('frequent_major', 'Frequent, major changes'),
    ],
  },
  {
    key: 'sensory',
    label: 'Sensation and response',
    kind: 'one',
    options: [NO_PROBLEM, factor('impaired', 'Cannot feel or act on pressure discomfort')],
  },
  {
    key: 'moisture',
    label: 'Moisture',
    prompt: 'How often is their skin damp?',
    kind: 'one',
    options: [
      clear('none_or_occasional', 'None or occasional'),
      factor('frequent', '2–4 times a day'),
      factor('constant', 'Constant'),
    ],
  },
  {
    key: 'diabetes',
    label: 'Diabetes',
    kind: 'one',
    options: [clear('no', 'No diabetes'), factor('yes', 'Has diabetes')],
  },
  {
    key: 'perfusion',
    label: 'Perfusion',
    kind: 'several',
    options: [
      NO_PROBLEM,
      factor('central', 'Central circulation affected'),
      factor('peripheral', 'Peripheral circulation affected'),
    ],
  },
  {
    key: 'nutrition',
    label: 'Nutrition',
    kind: 'several',
    options: [
      NO_PROBLEM,
      factor('weight_loss', 'Unplanned weight loss'),
      factor('poor_intake', 'Poor intake'),
      factor('low_bmi', 'BMI under 18.5', 'bmi'),
      factor('high_bmi', 'BMI 30 or over', 'bmi'),
    ],
  },
  { key: 'medical_device', label: 'Medical device', kind: 'one', options: [NO_PROBLEM, DEVICE] },
  SKIN_ITEM,
  {
    key: 'injury_history',
    label: 'Past pressure injuries',
    kind: 'one',
    options: [
      clear('none', 'None known'),
      factor('previous_no_scar', 'Past injury, no scar'),
      factor('previous_with_scar', 'Past injury with a scar'),
    ],
    details: [
      { key: 'history_count', label: 'How many', kind: 'number', min: 1, max: 99, whole: true, onlyWith },
      { key: 'history_date', label: 'About when', kind: 'text', onlyWith },
      { key: 'history_site', label: 'Where', kind: 'text', onlyWith },
      { key: 'history_category', label: 'Worst stage', kind: 'one', options: STAGES, onlyWith },
    ],
  },
]);
