import type { TableParams } from './admin';

export type LearningRoutes = {
  Learning: { tab?: string; subject?: string } | undefined;
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  CourseFinished: { courseId: string };
  Webinar: { webinarId: string };
  WebinarRoom: { webinarId: string };
  AdminCourses: TableParams;
  /** `new` in place of an id opens an empty editor. */
  AdminCourse: { courseId: string };
  AdminWebinars: TableParams;
  AdminWebinar: { webinarId: string } & NonNullable<TableParams>;
  AdminWebinarEditor: { webinarId: string };
};
