import type { SampleSet } from '../sample-set';

export const catalogue: SampleSet = {};
