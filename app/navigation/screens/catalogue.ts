import { adminScreen } from './admin-screen';
import type { ScreenTable } from './screen-table';

export const catalogueScreens: ScreenTable = {
  Catalogue: { path: 'catalogue', under: 'Catalogue', load: () => import('@app/catalogue') },
  Compare: { path: 'catalogue/compare', under: 'Catalogue', load: () => import('@app/compare') },
  Product: { path: 'catalogue/:productId', under: 'Catalogue', load: () => import('@app/product') },
  AdminVerification: adminScreen('AdminVerification', 'admin/verification'),
};
