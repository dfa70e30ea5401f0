import { adminScreen } from './admin-screen';
import type { ScreenTable } from './screen-table';

export const adminScreens: ScreenTable = {
  Admin: adminScreen('Admin', 'admin'),
  AdminProducts: adminScreen('AdminProducts', 'admin/products'),
  AdminProduct: adminScreen('AdminProduct', 'admin/products/:productId'),
  AdminDealers: adminScreen('AdminDealers', 'admin/dealers'),
  AdminDealer: adminScreen('AdminDealer', 'admin/dealers/:dealerId'),
  AdminImport: adminScreen('AdminImport', 'admin/import/:subject'),
  AdminAnnouncements: adminScreen('AdminAnnouncements', 'admin/announcements'),
  AdminAnnounce: adminScreen('AdminAnnounce', 'admin/announcements/new'),
  AdminDeletions: adminScreen('AdminDeletions', 'admin/deletions'),
  AdminLog: adminScreen('AdminLog', 'admin/log'),
};
