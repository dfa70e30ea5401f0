import type { SampleSet } from '../sample-set';

export const learning: SampleSet = {};
