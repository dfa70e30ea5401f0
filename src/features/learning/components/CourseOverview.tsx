import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Course } from '@domain/learning/course';
import { lessonToResume } from '@domain/learning/progress';
import { COURSE_KINDS, SUBJECTS } from '@domain/learning/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { radius } from '@/styles';
import { HeroChips } from '@/ui-kit/Hero';
import { joinDetails } from '@domain/text';
import { useCourseOpener } from '../player.vm';
import { Beside } from './Beside';
import { CourseProgress, CourseRewards } from './CourseStanding';
import { Cover } from './Cover';
import { CoverHero } from './CoverHero';
import { LessonList } from './LessonList';

export function CourseOverview({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const isPhone = useSize() === 'phone';
  const opener = useCourseOpener(course);
  const { id, title, summary, coverUrl, subject, kind, cpdHours, lessonCount, enrolment } = course;
  const facts = [t('cpdHours', { count: cpdHours }), t('lessonCount', { count: lessonCount })];
  return (
    <Page
      back
      title={title}
      subtitle={isPhone ? joinDetails(...facts) : undefined}
      footer={isPhone && <Button {...opener} />}
    >
      {!course.active && <Notice tone="neutral" text={t('course.retired')} />}
      {isPhone ? (
        <>
          <Cover url={coverUrl} icon="school-outline" style={styles.cover} />
          {summary !== '' && <Text>{summary}</Text>}
        </>
      ) : (
        <CoverHero
          coverUrl={coverUrl}
          icon="school-outline"
          eyebrow={`${SUBJECTS[subject]} · ${COURSE_KINDS[kind]}`}
          text={summary}
        >
          <HeroChips labels={facts} />
          <Row>
            <Button variant="onHero" {...opener} />
          </Row>
        </CoverHero>
      )}
      <Beside
        stacked={isPhone}
        side={
          <>
            <CourseProgress course={course} />
            <CourseRewards course={course} />
          </>
        }
      >
        <Card title={t('course.lessons')} gap="sm">
          <LessonList
            course={course}
            currentId={enrolment?.status === 'completed' ? undefined : lessonToResume(course)?.id}
            currentLabel={t('lesson.upNext')}
            onOpen={(lessonId) => navigation.navigate('Lesson', { courseId: id, lessonId })}
          />
        </Card>
      </Beside>
    </Page>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.sheet } });
