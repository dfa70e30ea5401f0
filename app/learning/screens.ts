// One download for all of them. As separate ones, the video player they share would join the start-up bundle.
export { default as Course } from '../course';
export { default as CourseFinished } from '../course-finished';
export { default as Lesson } from '../lesson';
export { default as Webinar } from '../webinar';
export { default as WebinarRoom } from '../webinar-room';
export { default as Learning } from '.';
