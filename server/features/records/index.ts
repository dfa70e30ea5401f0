import type { Feature } from '@server/lib/feature';

export const recordsFeature: Feature = {};
