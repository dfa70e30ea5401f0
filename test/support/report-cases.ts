import { randomUUID } from 'node:crypto';
import { FIM_ITEMS } from '@domain/assessments/instruments/fim';
import { settleAssessment } from '@domain/records/assessment';

export const AWKWARD_LINE = 'Whānau in Taupō: sits <2 h & Waterlow ≥20; 18" seat; <review> in May';

export const CLIENT = {
  displayName: 'Mere Ōtaki',
  identifier: 'ZZZ0016',
  dob: '1948-03-01',
  sex: 'female',
  conditions: ['Stroke with left weakness', 'Type 2 diabetes'],
  disabilityInfo: 'Lives with her daughter. Sits for about nine hours a day and cannot shift her own weight.',
  goals: 'To sit through a meal with her whānau.\nTo get to the marae each month.',
  needsTags: ['pressure_seat', 'attendant_propel'],
  funder: 'nz_ems',
  funderRef: 'EMS-20417',
  consent: true,
};

const MEASURES = {
  takenAt: '2026-11-23T01:00:00Z',
  heightCm: 164,
  weightKg: 82,
  seatWidthCm: 43,
  seatDepthCm: 48,
};

/** Scores 20, very high risk. */
export const WATERLOW = {
  sex: 'female',
  age: 'age_75_80',
  build: 'obese',
  continence: 'urinary',
  mobility: 'chairbound',
  skin: 'dry',
  weight_loss: 'none',
  poor_appetite: 'no',
  tissue_malnutrition: 'none',
  neurological: 'moderate',
  surgery_trauma: 'none',
  medication: 'none',
};

/** Scores 12, high risk. */
export const BRADEN = {
  sensory_perception: 'very_limited',
  moisture: 'very_moist',
  activity: 'chairfast',
  mobility: 'very_limited',
  nutrition: 'adequate',
  friction_shear: 'problem',
};

const fim = (least) => Object.fromEntries(FIM_ITEMS.map(({ key }, place) => [key, least + (place % 4)]));

export const completed = (type, answers, assessedOn = '2026-11-23') => ({
  type,
  answers,
  status: 'complete',
  assessedOn,
  completedAt: `${assessedOn}T01:00:00.000Z`,
});

/** The newest of each tool comes first. */
export const HISTORY = [
  completed('fim', fim(2)),
  completed('waterlow', WATERLOW),
  { ...completed('braden', BRADEN), notes: 'Redness over the left sitting bone, fading in 20 minutes.' },
  completed('bmi', { height_cm: 164, weight_kg: 82 }),
  completed('fim', fim(1), '2026-08-03'),
  completed('braden', { ...BRADEN, moisture: 'rarely_moist' }, '2026-09-28'),
  completed('braden', { ...BRADEN, moisture: 'rarely_moist', mobility: 'no_limitation' }, '2026-08-03'),
];

export const productCase = (name, more = {}) => ({
  id: randomUUID(),
  name,
  sku: `T-${randomUUID().slice(0, 5)}`,
  category: 'mobility',
  summary: 'A folding frame with swing-away leg rests, for long days of sitting and travel by car.',
  specs: { Frame: 'Aluminium', 'Overall width': '66 cm', Weight: '13.5 kg', Warranty: 'Five years' },
  maxUserKg: 125,
  seatWidthCm: 46,
  seatDepthCm: 43,
  seatSizes: [],
  needsTags: ['attendant_propel'],
  imageUrls: [],
  docUrls: [],
  active: true,
  priceAud: 4321.5,
  priceNzd: 4876.5,
  ...more,
});

const SENTENCE = 'She slides forward within the hour and needs two people to bring her back into the seat.';

/** Headed paragraphs and lists of at least this many words, ending in END-OF-TEXT. */
export function longJustification(words) {
  const passage = (place) => `${SENTENCE} `.repeat(2 + (place % 4)).trim();
  const sections = [];
  while (sections.join(' ').split(/\s+/).length < words) {
    const place = sections.length;
    sections.push(
      `## Topic ${place + 1}\n${passage(place)}\n\n- **Tilt** of 30°\n- A *contoured* back\n\n${passage(place + 1)}`,
    );
  }
  return `${sections.join('\n\n')} END-OF-TEXT`;
}

/** Writes a record through any caller with a `put`, and gives its id with the reply. */
export async function putNew(caller, collection, body, id = randomUUID()) {
  return {
    id,
    reply: await caller.put(`/${collection}/${id}`, { ...body, updatedAt: new Date().toISOString() }),
  };
}

/** A client with measurements and these assessments. */
export async function putClient(caller, assessments = [], client = CLIENT) {
  const { id: clientId } = await putNew(caller, 'clients', client);
  await putNew(caller, 'measurements', { ...MEASURES, clientId });
  const assessmentIds = [];
  for (const assessment of assessments)
    assessmentIds.push((await putNew(caller, 'assessments', { ...assessment, clientId })).id);
  return { clientId, assessmentIds };
}

/** The same client as a device would hold them, with one finished trial. */
export function caseFile(assessments) {
  const client = { ...CLIENT, id: randomUUID() };
  const stored = (sent) => ({
    ...settleAssessment({ ...sent, clientId: client.id }, { client, now: new Date('2027-01-07') }).body,
    id: randomUUID(),
  });
  const trial = {
    kind: 'trial',
    productName: 'Wren',
    size: '46 × 43 cm',
    dealerName: 'Harbour Mobility',
    trialDate: '2026-12-01',
    status: 'closed',
    outcome: 'suitable',
    reply: 'Yours for $3,999.',
  };
  return {
    author: { name: 'Robin Tester', profession: 'ot', registrationNo: 'OCC0009990002' },
    client,
    measurements: [MEASURES],
    assessments: assessments.map(stored),
    trials: [trial],
    wording: {},
    today: '2027-01-07',
    localDay: (instant) => instant.slice(0, 10),
  };
}
