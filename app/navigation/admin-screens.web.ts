import type * as adminScreens from '@app/admin';

export const loadAdminScreens = (): Promise<typeof adminScreens> => import('@app/admin');
