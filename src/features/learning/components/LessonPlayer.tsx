import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FullCourse, Lesson } from '@domain/learning/course';
import { fractionDone } from '@domain/learning/progress';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';
import { Bar } from '@/ui-kit/Progress';
import { usePlayer } from '../player.vm';
import { CourseProgress } from './CourseStanding';
import { LessonBody } from './LessonBody';
import { LessonList } from './LessonList';

const STEP_ICONS = {
  complete: 'check',
  next: 'arrow-right',
  finish: 'flag-checkered',
  toCourse: 'school-outline',
} as const;

export function LessonPlayer({ course, lesson }: { course: FullCourse; lesson: Lesson }): ReactNode {
  const { t } = useTranslation('learning');
  const isDesktop = useSize() === 'desktop';
  const [listOpen, setListOpen] = useState(false);
  const { number, firstBlock, notePlace, open, previous, step, goOn } = usePlayer(course, lesson);

  const list = (
    <LessonList
      course={course}
      currentId={lesson.id}
      currentLabel={t('lesson.open')}
      onOpen={(lessonId) => {
        setListOpen(false);
        open(lessonId);
      }}
    />
  );
  const aside = (
    <>
      <CourseProgress course={course} />
      <Card title={t('course.lessons')} gap="sm">
        {list}
      </Card>
    </>
  );
  const narrow = {
    toolbar: <Bar fraction={fractionDone(course)} label={t('course.progress')} />,
    actions: (
      <IconButton icon="format-list-numbered" label={t('course.lessons')} onPress={() => setListOpen(true)} />
    ),
  };
  const footer = (
    <Row gap="sm">
      {previous && (
        <IconButton icon="chevron-left" label={t('lesson.previous')} onPress={() => open(previous.id)} />
      )}
      <Button fill icon={STEP_ICONS[step]} label={t(`lesson.${step}`)} onPress={goOn} />
    </Row>
  );

  return (
    <Page
      back
      scroll={false}
      width="form"
      title={lesson.title}
      subtitle={`${t('lesson.place', { number, total: course.lessonCount })} · ${course.title}`}
      footer={footer}
      {...(isDesktop ? { aside } : narrow)}
    >
      <LessonBody key={lesson.id} blocks={lesson.blocks} firstBlock={firstBlock} onPlace={notePlace} />
      {listOpen && (
        <Sheet title={t('course.lessons')} onClose={() => setListOpen(false)}>
          {list}
        </Sheet>
      )}
    </Page>
  );
}
