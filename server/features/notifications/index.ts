import type { Feature } from '@server/lib/feature';
import { pushNotice } from './notifications.jobs';
import { notificationRoutes } from './notifications.routes';

export const notificationsFeature: Feature = { routes: [notificationRoutes], jobs: [pushNotice] };
