import type { Feature } from '@server/lib/feature';
import { eraseDueAccounts } from './account.erase';
import { accountRoutes } from './account.routes';

export const accountFeature: Feature = { routes: [accountRoutes], jobs: [eraseDueAccounts] };
