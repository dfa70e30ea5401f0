import type { Feature } from '@server/lib/feature';
import { dealerRoutes } from './dealers.routes';

export const dealersFeature: Feature = { routes: [dealerRoutes] };
