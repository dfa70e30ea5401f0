export { AdminCourses } from './courses';
export { AdminCourse, AdminWebinarEditor } from './editors';
export { AdminWebinar } from './webinar';
export { AdminWebinars } from './webinars';
