import type { CpdBody } from '@domain/records/cpd';

export type Activity = Omit<CpdBody, 'source' | 'date'>;

// Every provider here is made up.

const supervision = (hours: number, title: string, reflection: string): Activity => ({
  kind: 'supervision',
  provider: 'Harbourside Community Therapy',
  interactive: true,
  evidence: 'Signed supervision notes',
  hours,
  title,
  reflection,
});

const workshop = (hours: number, title: string, goal: string, reflection: string): Activity => ({
  kind: 'workshop',
  provider: 'Tasman Seating Education',
  interactive: true,
  evidence: 'Attendance certificate, CPD folder',
  hours,
  title,
  goal,
  reflection,
});

const reading = (hours: number, title: string, reflection?: string): Activity => ({
  kind: 'reading',
  evidence: 'Reading notes',
  hours,
  title,
  reflection,
});

export const THIS_YEAR: Activity[] = [
  workshop(
    3.5,
    'The mat assessment, hands on',
    'Tell fixed from flexible postures with confidence',
    'I had been reading hip flexion past the point where the pelvis starts to roll. I now keep a hand on the pelvis, and will recheck two seat-to-back angles that I set last year.',
  ),
  reading(
    1.5,
    'Pressure injury guideline: support surfaces',
    'The evidence for one surface over another is thinner than I assumed. My reports will give the reason for each feature rather than a product class.',
  ),
  supervision(
    1,
    'Supervision: when a client declines a hoist',
    'We separated the carer’s risk from the client’s choice. I will record both, and offer a short trial before asking for a decision.',
  ),
  {
    kind: 'peer_group',
    title: 'Journal club: tilt angle and skin perfusion',
    provider: 'Inner West OT Network',
    interactive: true,
    hours: 1,
  },
  {
    kind: 'in_service',
    title: 'Sling selection and fitting',
    provider: 'Harbourside Community Therapy',
    interactive: true,
    evidence: 'Team sign-in sheet',
    hours: 1.5,
    reflection:
      'Being hoisted myself showed how much loop length changes comfort. Loop colours now go on every care plan.',
  },
  reading(
    2,
    'Funding guidance on assistive technology',
    'I will set out the lower-cost options that I ruled out, and why.',
  ),
  supervision(
    2,
    'Mentoring a new graduate on home visits',
    'Asking for her reasoning first taught us both more than demonstrating did.',
  ),
];

/** Last year first. */
export const EARLIER_YEARS: Activity[][] = [
  [
    supervision(
      2,
      'Supervision: yearly learning plan',
      'Powered mobility is my weakest area, so it is this year’s focus.',
    ),
    workshop(
      6.5,
      'Prescribing powered mobility',
      'Run a powered wheelchair trial without a second therapist',
      'Driving each wheel layout through a doorway made the differences plain. I now measure turning space before shortlisting.',
    ),
    reading(
      2.5,
      'Wheelchair skills training handbook',
      'I added kerb practice to every handover of a manual chair.',
    ),
    {
      kind: 'conference',
      title: 'Southern seating and mobility forum',
      provider: 'Tasman Seating Education',
      interactive: true,
      evidence: 'Programme and receipt',
      hours: 9,
      reflection: 'Night positioning came up again and again. I now ask about sleep at every seating review.',
    },
    {
      kind: 'teaching',
      title: 'Presented skin checks to support workers',
      evidence: 'Slides',
      hours: 3,
      reflection: 'Their questions showed that my handout ignored darker skin tones. I have rewritten it.',
    },
  ],
  [
    workshop(
      7,
      'Manual handling in the home',
      'Teach family carers safer bed moves',
      'Slide sheets work only if they are within reach. I now agree with the family where they are kept.',
    ),
    reading(
      4,
      'Falls prevention guidelines for community care',
      'I screen footwear and night lighting at each first visit.',
    ),
    supervision(
      3.5,
      'Peer review of equipment reports',
      'My goals were too general. Each now names an activity and a place.',
    ),
    workshop(
      6,
      'Bathroom modifications and drawing',
      'Draw plans that a builder can quote from',
      'I was leaving out wall construction. It is now on my measuring sheet.',
    ),
  ],
];
