import type { Feature } from '@server/lib/feature';
import { recordRoutes } from './records.routes';

export const recordsFeature: Feature = { routes: [recordRoutes] };
