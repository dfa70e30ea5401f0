import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FullCourse } from '@domain/learning/course';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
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
  return (
    <Page back title={t('course.title')}>
      <Awaiting query={query} />
    </Page>
  );
}
