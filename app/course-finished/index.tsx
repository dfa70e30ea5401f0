import type { ReactNode } from 'react';
import { CourseFinish } from '@/features/learning/components/CourseFinish';
import { CoursePage } from '@/features/learning/components/CoursePage';
import type { ScreenProps } from '@/lib/routes';

export default function CourseFinishedScreen({ route }: ScreenProps<'CourseFinished'>): ReactNode {
  return (
    <CoursePage id={route.params.courseId}>
      {(course) => {
        const certificateId = course.enrolment?.certificateId;
        return certificateId && <CourseFinish course={course} certificateId={certificateId} />;
      }}
    </CoursePage>
  );
}
