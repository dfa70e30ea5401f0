import type { Feature } from '@server/lib/feature';
import { cpdRoutes } from './cpd.routes';

/** Entries themselves are one of the synced collections in `records`. */
export const cpdFeature: Feature = { routes: [cpdRoutes] };
