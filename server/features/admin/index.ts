import type { Feature } from '@server/lib/feature';
import { uploadRoutes } from '../files/uploads.routes';
import { overviewRoutes } from './overview.routes';

export const adminFeature: Feature = { routes: [overviewRoutes, uploadRoutes] };
