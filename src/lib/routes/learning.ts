export type LearningRoutes = {
  Learning: undefined;
  Course: { courseId: string };
  Webinar: { webinarId: string };
};
