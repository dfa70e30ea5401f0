import type { Template } from '../template';
import { mobility } from './mobility';
import { pressure } from './pressure';
import { seating } from './seating';

/** Model-written screening checklists that every account has. Stored assessments cite these ids. */
export const STARTER_TEMPLATES = new Map<string, Template>([
  ['00000000-0000-4000-8000-000000000001', seating],
  ['00000000-0000-4000-8000-000000000002', mobility],
  ['00000000-0000-4000-8000-000000000003', pressure],
]);

const SHORT_NAMES = ['Few concerns', 'Plan review', 'Priority review'];

/** By label, so that a copy keeps a short name only for as long as it keeps the band's own. */
export const SHORT_BAND_NAMES = new Map(
  [...STARTER_TEMPLATES.values()].flatMap(({ bands }) =>
    bands.map(({ label }, place) => [label, SHORT_NAMES[place]] as const),
  ),
);
