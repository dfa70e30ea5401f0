import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseRow } from '@domain/learning/course';
import { COURSE_KINDS, SUBJECTS } from '@domain/learning/terms';
import { Button, type ButtonProps } from '@/components/Button';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { Cover } from '@/features/learning/components/Cover';
import type { ScreenProps } from '@/lib/routes';

export function AdminCourses({ navigation }: ScreenProps<'AdminCourses'>): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const open = (courseId: string): void => navigation.navigate('AdminCourse', { courseId });
  const add: ButtonProps = { icon: 'plus', label: t('admin.addCourse'), onPress: () => open('new') };
  return (
    <ConsolePage
      section="AdminCourses"
      title={t('courses')}
      subtitle={t('admin.coursesSubtitle')}
      actions={<Button compact {...add} label={t('common:add')} name={add.label} />}
    >
      <DataTable<CourseRow>
        url="/admin/courses"
        label={t('courses')}
        searchLabel={t('admin.searchCourses')}
        sort="title"
        filters={[
          { value: 'all', label: t('all') },
          { value: 'published', label: t('admin.published') },
          { value: 'hidden', label: t('admin.hidden') },
        ]}
        empty={{
          icon: 'school-outline',
          title: t('shelf.emptyTitle'),
          body: t('admin.noCourses'),
          action: add,
        }}
        onOpen={({ id }) => open(id)}
        columns={[
          {
            title: t('admin.title'),
            sort: 'title',
            flex: 4,
            cell: ({ title, subject, kind, coverUrl }) => (
              <Summary
                leading={<Cover url={coverUrl} icon="school-outline" width={76} />}
                title={title}
                subtitle={`${SUBJECTS[subject]} · ${COURSE_KINDS[kind]}`}
              />
            ),
          },
          {
            title: t('admin.hours'),
            sort: 'cpdHours',
            numeric: true,
            flex: 1.2,
            cell: (row) => row.cpdHours,
          },
          {
            title: t('course.lessons'),
            sort: 'lessonCount',
            numeric: true,
            desktopOnly: true,
            cell: (row) => row.lessonCount,
          },
          {
            title: t('admin.started'),
            sort: 'started',
            numeric: true,
            desktopOnly: true,
            cell: (row) => row.started,
          },
          {
            title: t('course.completed'),
            sort: 'completed',
            numeric: true,
            desktopOnly: true,
            flex: 1.2,
            cell: (row) => row.completed,
          },
          {
            title: t('admin.status'),
            flex: 1.4,
            cell: ({ active }) => (
              <Pill
                tone={active ? 'good' : 'caution'}
                label={t(active ? 'admin.published' : 'admin.hidden')}
              />
            ),
          },
        ]}
      />
    </ConsolePage>
  );
}
