// Valid record bodies, for tests that care about something else.

export const clientBody = (fields = {}) => ({
  displayName: 'Hemi Sample',
  dob: '1948-03-01',
  consent: true,
  conditions: [],
  disabilityInfo: '',
  needsTags: [],
  archived: false,
  ...fields,
});

export const measurementBody = (clientId, fields = {}) => ({
  clientId,
  takenAt: '2026-06-01T00:00:00.000Z',
  weightKg: 72.5,
  ...fields,
});

export const bradenBody = (clientId, fields = {}) => ({
  clientId,
  type: 'braden',
  status: 'complete',
  answers: {
    sensory_perception: 'very_limited',
    moisture: 'very_moist',
    activity: 'chairfast',
    mobility: 'very_limited',
    nutrition: 'probably_inadequate',
    friction_shear: 'potential_problem',
  },
  score: 12,
  band: 'high',
  completedAt: '2026-06-01T00:00:00.000Z',
  ...fields,
});

export const draftBody = (clientId, fields = {}) =>
  bradenBody(clientId, { status: 'draft', completedAt: null, ...fields });

export const reportBody = (clientId, fields = {}) => ({
  clientId,
  assessmentIds: [],
  productIds: [],
  justification: 'Sits for most of the day.',
  status: 'draft',
  ...fields,
});

export const issuedReportBody = (clientId, fields = {}) =>
  reportBody(clientId, {
    status: 'issued',
    snapshot: {
      day: '2026-06-01',
      author: { name: 'Test Clinician', profession: 'ot', registrationNo: null },
      client: clientBody(),
      measures: [],
      assessments: [],
      wording: {},
      products: [],
      trials: [],
    },
    ...fields,
  });

export const templateBody = (fields = {}) => ({
  area: 'seating',
  title: 'Seating check',
  items: [{ key: 'posture', label: 'Posture', kind: 'text' }],
  bands: [],
  ...fields,
});

export const cpdBody = (fields = {}) => ({
  source: 'manual',
  hours: 1,
  date: '2026-06-01',
  title: 'Journal club',
  ...fields,
});

export const BODIES = {
  clients: () => clientBody(),
  templates: () => templateBody(),
  measurements: measurementBody,
  assessments: draftBody,
  reports: reportBody,
  cpd: () => cpdBody(),
};
