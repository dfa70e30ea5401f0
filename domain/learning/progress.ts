import type { Course, LessonOutline } from './course';

export const LONGEST_REPORT_SECONDS = 3600;

type Progress = Pick<Course, 'lessons' | 'enrolment'>;

export const isLessonDone = ({ enrolment }: Progress, lessonId: string): boolean =>
  enrolment?.doneLessonIds.includes(lessonId) ?? false;

/** A completed course stays complete when lessons are added to it later. */
export const fractionDone = ({ lessons, enrolment }: Progress): number =>
  enrolment?.status === 'completed' ? 1 : (enrolment?.lessonsDone ?? 0) / lessons.length;

/** The first unfinished lesson after this one, going round to any that were skipped. */
export function unfinishedAfter(course: Progress, lessonId: string | undefined): LessonOutline | undefined {
  const next = course.lessons.findIndex(({ id }) => id === lessonId) + 1;
  return [...course.lessons.slice(next), ...course.lessons.slice(0, next)].find(
    ({ id }) => id !== lessonId && !isLessonDone(course, id),
  );
}

/** Where Continue leads. If an edit removed all that was left, the last lesson is where the course is finished. */
export function lessonToResume(course: Progress): LessonOutline | undefined {
  const last = course.lessons.find(({ id }) => id === course.enrolment?.lessonId);
  if (last && !isLessonDone(course, last.id)) return last;
  return unfinishedAfter(course, last?.id) ?? course.lessons.at(-1);
}

/** The unfinished course that was open most recently. */
export function courseToResume(courses: Course[]): Course | undefined {
  const seenAt = ({ enrolment }: Course): string => enrolment?.seenAt ?? '';
  return courses
    .filter(({ enrolment }) => enrolment?.status === 'in_progress')
    .sort((a, b) => seenAt(b).localeCompare(seenAt(a)))[0];
}

/** A report counts for no more than has passed since the one before, so a repeat or a second device adds nothing. */
export const countableSeconds = (reported: number, lastReport: Date, now: Date): number =>
  Math.max(0, Math.min(reported, Math.round((now.getTime() - lastReport.getTime()) / 1000)));
