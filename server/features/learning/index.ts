import type { Feature } from '@server/lib/feature';
import { webinarAdminRoutes } from '../webinars/webinars.admin.routes';
import { announceLive, creditAttendees, watchTimetable } from '../webinars/webinars.jobs';
import { webinarRoutes } from '../webinars/webinars.routes';
import { courseAdminRoutes } from './courses.admin.routes';
import { courseRoutes } from './courses.routes';

export const learningFeature: Feature = {
  routes: [courseRoutes, courseAdminRoutes, webinarRoutes, webinarAdminRoutes],
  jobs: [watchTimetable, announceLive, creditAttendees],
};
