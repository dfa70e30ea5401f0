import type { SampleSet } from '../sample-set';

export const reports: SampleSet = {};
