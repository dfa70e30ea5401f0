import type { Feature } from '@server/lib/feature';
import { verificationRoutes } from './verification.routes';

export const verificationFeature: Feature = { routes: [verificationRoutes] };
