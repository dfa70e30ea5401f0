import type { Feature } from '@server/lib/feature';
import { catalogueRoutes } from './catalogue.routes';

export const catalogueFeature: Feature = { routes: [catalogueRoutes] };
