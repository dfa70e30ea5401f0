import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseEdit } from '@domain/learning/course';
import type { WebinarRow } from '@domain/learning/webinar';
import { EditorOf } from '@/features/admin/components/EditorOf';
import { CourseEditor } from '@/features/learning-admin/components/CourseEditor';
import { WebinarEditor } from '@/features/learning-admin/components/WebinarEditor';
import type { ScreenProps } from '@/lib/routes';

export function AdminCourse({ route }: ScreenProps<'AdminCourse'>): ReactNode {
  const { t } = useTranslation('learning');
  const id = route.params.courseId;
  return (
    <EditorOf<CourseEdit> url="/admin/courses" id={id} title={t('admin.editCourse')}>
      {(saved) => <CourseEditor saved={saved && { ...saved, id }} />}
    </EditorOf>
  );
}

export function AdminWebinarEditor({ route }: ScreenProps<'AdminWebinarEditor'>): ReactNode {
  const { t } = useTranslation('learning');
  return (
    <EditorOf<WebinarRow> url="/admin/webinars" id={route.params.webinarId} title={t('admin.editWebinar')}>
      {(saved) => <WebinarEditor saved={saved} />}
    </EditorOf>
  );
}
