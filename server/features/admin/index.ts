import type { Feature } from '@server/lib/feature';
import { uploadRoutes } from '../files/uploads.routes';
import { announcementRoutes } from './announcements.routes';
import { dealerRoutes } from './dealers.routes';
import { deletionRoutes } from './deletions.routes';
import { logRoutes } from './log.routes';
import { overviewRoutes } from './overview.routes';
import { productRoutes } from './products.routes';
import { sheetRoutes } from './sheets/sheets.routes';

export const adminFeature: Feature = {
  routes: [
    overviewRoutes,
    uploadRoutes,
    productRoutes,
    dealerRoutes,
    sheetRoutes,
    announcementRoutes,
    deletionRoutes,
    logRoutes,
  ],
};
