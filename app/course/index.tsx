import type { ReactNode } from 'react';
import { CoursePage } from '@/features/learning/components/CoursePage';
import type { ScreenProps } from '@/lib/routes';

export default function CourseScreen({ route }: ScreenProps<'Course'>): ReactNode {
  return <CoursePage id={route.params.courseId} />;
}
