import type * as adminScreens from '@app/admin';

/** The admin console is web-only, so the phone bundles do not import it. */
export const loadAdminScreens = (): Promise<typeof adminScreens> =>
  Promise.reject(new Error('loadAdminScreens is available only when Platform.OS is "web"'));
