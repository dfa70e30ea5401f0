import type { Choice, Item } from '../instrument';

const option = (key: string, label: string, points: number, more?: Partial<Choice>): Choice => ({
  key,
  label,
  points,
  ...more,
});

const NONE = option('none', 'None', 0, { clear: true });

export const WATERLOW_ITEMS: Item[] = [
  {
    key: 'sex',
    label: 'Sex',
    kind: 'one',
    options: [option('male', 'Male', 1), option('female', 'Female', 2)],
  },
  {
    key: 'age',
    label: 'Age',
    prompt: 'In completed years on the day of the assessment.',
    kind: 'one',
    options: [
      option('age_14_49', '14–49', 1),
      option('age_50_64', '50–64', 2),
      option('age_65_74', '65–74', 3),
      option('age_75_80', '75–80', 4),
      option('age_81_plus', '81 and over', 5),
    ],
  },
  {
    key: 'build',
    label: 'Build',
    prompt: 'Weight for height.',
    kind: 'one',
    options: [
      option('average', 'Average (BMI 20–24.9)', 0),
      option('above_average', 'Above average (BMI 25–29.9)', 1),
      option('obese', 'Obese (BMI 30 and over)', 2),
      option('below_average', 'Below average (BMI under 20)', 3),
    ],
  },
  {
    key: 'continence',
    label: 'Continence',
    kind: 'one',
    options: [
      option('continent_or_catheter', 'Continent or catheterised', 0),
      option('urinary', 'Urinary incontinence', 1),
      option('faecal', 'Faecal incontinence', 2),
      option('urinary_and_faecal', 'Urinary and faecal incontinence', 3),
    ],
  },
  {
    key: 'mobility',
    label: 'Mobility',
    prompt: 'Choose the highest that applies.',
    kind: 'one',
    options: [
      option('fully_mobile', 'Fully mobile', 0),
      option('restless', 'Restless or fidgety', 1),
      option('apathetic', 'Apathetic', 2),
      option('restricted', 'Restricted', 3),
      option('bedbound', 'Bedbound', 4),
      option('chairbound', 'Chairbound', 5),
    ],
  },
  {
    key: 'skin',
    label: 'Skin',
    prompt: 'How does the skin look over the areas at risk?',
    kind: 'several',
    options: [
      option('healthy', 'Healthy', 0, { clear: true }),
      option('tissue_paper', 'Tissue paper', 1),
      option('dry', 'Dry', 1),
      option('oedematous', 'Oedematous', 1),
      option('clammy', 'Clammy or feverish', 1),
      option('discoloured', 'Discoloured (stage 1)', 2),
      option('broken', 'Broken (stage 2–4)', 3),
    ],
  },
  {
    key: 'weight_loss',
    label: 'Weight loss',
    prompt: 'Have they lost weight recently, and how much?',
    group: 'Nutrition',
    kind: 'one',
    options: [
      option('none', 'No recent loss', 0),
      option('unsure_if_lost', 'Unsure whether weight was lost', 2),
      option('kg_up_to_5', '0.5–5 kg', 1),
      option('kg_5_to_10', 'Over 5, up to 10 kg', 2),
      option('kg_10_to_15', 'Over 10, up to 15 kg', 3),
      option('kg_over_15', 'Over 15 kg', 4),
      option('amount_unsure', 'Lost weight, amount unknown', 2),
    ],
  },
  {
    key: 'poor_appetite',
    label: 'Appetite',
    group: 'Nutrition',
    kind: 'one',
    options: [option('no', 'Eating normally', 0), option('yes', 'Poor intake or appetite', 1)],
  },
  {
    key: 'tissue_malnutrition',
    label: 'Tissue malnutrition',
    group: 'Special risks',
    kind: 'several',
    options: [
      NONE,
      option('terminal_cachexia', 'Terminal cachexia', 8),
      option('multiple_organ_failure', 'Multiple organ failure', 8, { rivals: 'organs' }),
      option('single_organ_failure', 'Single organ failure', 5, { rivals: 'organs' }),
      option('peripheral_vascular_disease', 'Peripheral vascular disease', 5),
      option('anaemia', 'Anaemia (Hb under 80 g/L)', 2),
      option('smoking', 'Smoking', 1),
    ],
  },
  {
    key: 'neurological',
    label: 'Neurological deficit',
    prompt: 'Diabetes, MS, stroke, motor or sensory loss, or paraplegia. Rate them together.',
    group: 'Special risks',
    kind: 'one',
    options: [
      NONE,
      option('mild', 'Mild deficit', 4),
      option('moderate', 'Moderate deficit', 5),
      option('severe', 'Severe deficit', 6),
    ],
  },
  {
    key: 'surgery_trauma',
    label: 'Major surgery or trauma',
    prompt: 'Time on the table counts for 48 hours after surgery.',
    group: 'Special risks',
    kind: 'several',
    options: [
      NONE,
      option('orthopaedic_spinal', 'Orthopaedic or spinal', 5),
      option('on_table_over_2h', 'On table over 2 hours', 5, { rivals: 'table' }),
      option('on_table_over_6h', 'On table over 6 hours', 8, { rivals: 'table' }),
    ],
  },
  {
    key: 'medication',
    label: 'Medication',
    group: 'Special risks',
    kind: 'one',
    options: [
      option('none', 'None of these', 0),
      option('risk_medication', 'Cytotoxics, long-term or high-dose steroids, or anti-inflammatories', 4),
    ],
  },
];
