import type { Course, FullCourse, Lesson } from '@domain/learning/course';
import { isLessonDone, lessonToResume, unfinishedAfter } from '@domain/learning/progress';
import type { ButtonProps } from '@/components/Button';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/lib/routes';
import { useCourse } from './learning.api';
import { useStudy } from './study.vm';

const OPENINGS = {
  new: { label: 'learning:course.start', icon: 'play' },
  in_progress: { label: 'learning:course.continue', icon: 'play' },
  completed: { label: 'learning:course.review', icon: 'book-open-outline' },
} as const;

/** The button that leads into a course: to its beginning, or to where the learner left off. */
export function useCourseOpener(course: Course): ButtonProps {
  const navigation = useAppNavigation();
  const standing = course.enrolment?.status ?? 'new';
  const lesson = standing === 'completed' ? course.lessons[0] : lessonToResume(course);
  return {
    label: i18n.t(OPENINGS[standing].label),
    icon: OPENINGS[standing].icon,
    onPress: () => lesson && navigation.navigate('Lesson', { courseId: course.id, lessonId: lesson.id }),
  };
}

type Player = {
  number: number;
  firstBlock: number;
  notePlace: (block: number) => void;
  open: (lessonId: string) => void;
  previous?: Lesson;
  step: 'complete' | 'next' | 'finish' | 'toCourse';
  goOn: () => Promise<void>;
};

function stepOf(course: FullCourse, lesson: Lesson): Player['step'] {
  const isComplete = course.enrolment?.status === 'completed';
  if (!isComplete && !unfinishedAfter(course, lesson.id)) return 'finish';
  if (!isLessonDone(course, lesson.id)) return 'complete';
  return isComplete && lesson === course.lessons.at(-1) ? 'toCourse' : 'next';
}

export function usePlayer(course: FullCourse, lesson: Lesson): Player {
  const navigation = useAppNavigation();
  const { id: courseId, lessons, enrolment } = course;
  const { refetch } = useCourse(courseId);
  const firstBlock =
    enrolment?.lessonId === lesson.id && !isLessonDone(course, lesson.id) ? enrolment.block : 0;
  const { notePlace, completeLesson } = useStudy(courseId, lesson.id, firstBlock);
  const place = lessons.indexOf(lesson);
  const step = stepOf(course, lesson);
  const open = (lessonId: string): void => navigation.setParams({ lessonId });

  async function goOn(): Promise<void> {
    const after = await completeLesson();
    const isComplete = after.enrolment.status === 'completed';
    const next = isComplete ? lessons[place + 1] : unfinishedAfter({ lessons, ...after }, lesson.id);
    if (after.credit || (isComplete && step === 'finish')) navigation.replace('CourseFinished', { courseId });
    else if (next) open(step === 'next' ? (lessons[place + 1] ?? next).id : next.id);
    else {
      // Either a review has reached the end, or a lesson has been added since this one was opened.
      await refetch();
      navigation.popTo('Course', { courseId });
    }
  }

  return { number: place + 1, firstBlock, notePlace, open, previous: lessons[place - 1], step, goOn };
}
