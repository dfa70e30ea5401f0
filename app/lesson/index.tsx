import type { ReactNode } from 'react';
import { CoursePage } from '@/features/learning/components/CoursePage';
import { LessonPlayer } from '@/features/learning/components/LessonPlayer';
import type { ScreenProps } from '@/lib/routes';

export default function LessonScreen({ route: { params } }: ScreenProps<'Lesson'>): ReactNode {
  return (
    <CoursePage id={params.courseId}>
      {(course) => {
        const lesson = course.lessons.find(({ id }) => id === params.lessonId);
        return lesson && <LessonPlayer course={course} lesson={lesson} />;
      }}
    </CoursePage>
  );
}
