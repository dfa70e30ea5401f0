import type * as screens from '@app/learning/screens';
import { adminScreen } from './admin-screen';
import type { ScreenTable } from './screen-table';

const screen = <Name extends keyof typeof screens>(name: Name, path: string) => ({
  path,
  under: 'Learning' as const,
  load: async () => ({ default: (await import('@app/learning/screens'))[name] }),
});

export const learningScreens: ScreenTable = {
  Learning: screen('Learning', 'learning'),
  Course: screen('Course', 'learning/courses/:courseId'),
  Lesson: screen('Lesson', 'learning/courses/:courseId/lessons/:lessonId'),
  CourseFinished: screen('CourseFinished', 'learning/courses/:courseId/finished'),
  Webinar: screen('Webinar', 'learning/webinars/:webinarId'),
  WebinarRoom: screen('WebinarRoom', 'learning/webinars/:webinarId/room'),
  AdminCourses: adminScreen('AdminCourses', 'admin/courses'),
  AdminCourse: adminScreen('AdminCourse', 'admin/courses/:courseId'),
  AdminWebinars: adminScreen('AdminWebinars', 'admin/webinars'),
  AdminWebinar: adminScreen('AdminWebinar', 'admin/webinars/:webinarId'),
  AdminWebinarEditor: adminScreen('AdminWebinarEditor', 'admin/webinars/:webinarId/edit'),
};
