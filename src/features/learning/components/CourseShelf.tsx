import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '@domain/learning/course';
import { courseToResume, fractionDone, lessonToResume } from '@domain/learning/progress';
import { SUBJECTS } from '@domain/learning/terms';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { optionsOf } from '@/components/options';
import { Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Tabs } from '@/components/Tabs';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { Bar } from '@/ui-kit/Progress';
import { useCourseOpener } from '../player.vm';
import { CourseCard } from './CourseCard';
import { CoverHero } from './CoverHero';

function NextUp({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('learning');
  const isPhone = useSize() === 'phone';
  const opener = useCourseOpener(course);
  const { title, coverUrl, lessons, enrolment } = course;
  const lesson = lessonToResume(course);
  const place = t('lesson.place', {
    number: lessons.findIndex((one) => one === lesson) + 1,
    total: lessons.length,
  });
  return (
    <CoverHero
      coverUrl={coverUrl}
      icon="school-outline"
      eyebrow={t(enrolment ? 'shelf.resume' : 'shelf.suggested')}
      title={title}
      text={`${place} · ${lesson?.title}`}
    >
      {enrolment && <Bar fraction={fractionDone(course)} label={t('course.progress')} />}
      <Row>
        <Button variant="onHero" fill={isPhone} {...opener} />
      </Row>
    </CoverHero>
  );
}

type Props = {
  courses: Course[];
  subject?: string;
  onSubject: (subject?: string) => void;
  banner: ReactNode;
};

export function CourseShelf({ courses, subject, onSubject, banner }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  if (courses.length === 0) {
    const action = { label: t('openLog'), onPress: () => navigation.navigate('Cpd') };
    return (
      <>
        {banner}
        <EmptyView
          icon="school-outline"
          title={t('shelf.emptyTitle')}
          body={t('shelf.emptyBody')}
          action={action}
        />
      </>
    );
  }

  const nextUp = courseToResume(courses) ?? courses.find(({ enrolment }) => !enrolment);
  const subjects = optionsOf(SUBJECTS).filter(({ value }) =>
    courses.some((course) => course.subject === value),
  );
  const chosen = subjects.find(({ value }) => value === subject)?.value;
  return (
    <>
      {nextUp ? (
        <NextUp course={nextUp} />
      ) : (
        <Notice
          tone="good"
          icon="trophy-outline"
          title={t('shelf.allDoneTitle')}
          text={t('shelf.allDoneBody')}
        />
      )}
      {banner}
      {subjects.length > 1 && (
        <Tabs
          label={t('shelf.subject')}
          options={[{ value: '', label: t('all') }, ...subjects]}
          value={chosen ?? ''}
          onChange={(value) => onSubject(value || undefined)}
        />
      )}
      <Grid min={260} most={4} gap="lg">
        {courses
          .filter((course) => !chosen || course.subject === chosen)
          .map((course) => (
            <CourseCard key={course.id} course={course} />
          ))}
      </Grid>
    </>
  );
}
