import type { Feature } from '@server/lib/feature';
import { wordingRoutes } from './wording.routes';

export const wordingFeature: Feature = { routes: [wordingRoutes] };
