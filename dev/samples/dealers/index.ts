import type { SampleSet } from '../sample-set';

export const dealers: SampleSet = {};
