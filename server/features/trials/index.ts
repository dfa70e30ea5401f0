import type { Feature } from '@server/lib/feature';
import { trialRoutes } from './trials.routes';

export const trialsFeature: Feature = { routes: [trialRoutes] };
