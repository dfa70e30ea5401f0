import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '@domain/learning/course';
import { fractionDone } from '@domain/learning/progress';
import { COURSE_KINDS, SUBJECTS } from '@domain/learning/terms';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/lib/routes';
import { Bar } from '@/ui-kit/Progress';
import { CoverCard } from './CoverCard';

export function CourseCard({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const { id, title, coverUrl, subject, kind, cpdHours, lessonCount, enrolment } = course;
  return (
    <CoverCard
      coverUrl={coverUrl}
      icon="school-outline"
      eyebrow={`${SUBJECTS[subject]} · ${COURSE_KINDS[kind]}`}
      title={title}
      onPress={() => navigation.push('Course', { courseId: id })}
    >
      <Column gap="sm">
        {enrolment?.status === 'in_progress' && (
          <Bar fraction={fractionDone(course)} label={t('course.progressOf', { title })} />
        )}
        <Row wrap gap="xs" justify="space-between">
          <Pill tone="brand" label={t('cpdHours', { count: cpdHours })} />
          {enrolment?.status === 'completed' ? (
            <Pill tone="good" icon="check" label={t('course.completed')} />
          ) : (
            <Text variant="caption" quiet>
              {enrolment
                ? t('course.doneShort', { done: enrolment.lessonsDone, total: lessonCount })
                : t('lessonCount', { count: lessonCount })}
            </Text>
          )}
        </Row>
      </Column>
    </CoverCard>
  );
}
