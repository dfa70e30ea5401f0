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
