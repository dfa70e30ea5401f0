import type { Feature } from '@server/lib/feature';
import { reportRoutes } from './reports.routes';

export const reportsFeature: Feature = { routes: [reportRoutes] };
