import type { SampleSet } from '../sample-set';

export const notices: SampleSet = {};
