import type { SampleSet } from '../sample-set';

export const caseload: SampleSet = {};
