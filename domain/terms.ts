// The fixed vocabularies. Keys are the stored format; the words are shared by screens, PDFs and mail.

export const keysOf = <K extends string>(terms: Record<K, unknown>): [K, ...K[]] =>
  Object.keys(terms) as [K, ...K[]];

export const PROFESSIONS = {
  ot: 'Occupational therapist',
  physio: 'Physiotherapist',
  ahp: 'Allied health professional',
  rehab: 'Rehabilitation specialist',
  aged_care: 'Aged care professional',
  dealer_staff: 'Equipment dealer staff',
};
export type Profession = keyof typeof PROFESSIONS;

export const SEXES = { female: 'Female', male: 'Male', other: 'Another term' };

export const FUNDERS = {
  ndis: 'NDIS',
  aged_care: 'Support at Home',
  dva: 'DVA',
  state_scheme: 'State equipment scheme',
  acc: 'ACC',
  nz_ems: 'NZ Equipment and Modification Services',
  private: 'Self-funded',
  other: 'Another funder',
};

/** One list for clients and products, so that a spelling can never break a match. */
export const NEEDS_TAGS = {
  self_propel: 'Self-propelling',
  attendant_propel: 'Attendant-propelled',
  powered_mobility: 'Powered mobility',
  walking_support: 'Walking support',
  outdoor_access: 'Outdoor access',
  transportable: 'Travels by car',
  postural_support: 'Postural support',
  tilt_recline: 'Tilt or recline',
  pressure_seat: 'Pressure care, seated',
  pressure_bed: 'Pressure care, in bed',
  heel_offloading: 'Heel offloading',
  moisture_control: 'Moisture control',
  standing_transfer: 'Standing transfers',
  hoist_transfer: 'Hoist transfers',
  repositioning: 'Repositioning',
  bathing_toileting: 'Bathing and toileting',
  bariatric: 'Bariatric',
  paediatric: 'Paediatric',
};
export type NeedsTag = keyof typeof NEEDS_TAGS;

export const TOPICS = { webinar: 'Webinars', update: 'Updates', trial: 'Trial requests' };
export type Topic = keyof typeof TOPICS;
