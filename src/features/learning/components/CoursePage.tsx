import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import type { FullCourse } from '@domain/learning/course';
import { useCourse } from '../learning.api';
import { CourseOverview } from './CourseOverview';

type Props = {
  id: string;
  /** A page within the course. If it gives nothing, as for a removed lesson, the overview is shown. */
  children?: (course: FullCourse) => ReactNode;
};

export function CoursePage({ id, children }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const query = useCourse(id);
  if (query.data) return children?.(query.data) || <CourseOverview course={query.data} />;
  return <LoadingPage title={t('course.title')} query={query} />;
}
