import { and, asc, eq, gt, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Course, Enrolment, FullCourse, Lesson, LessonOutline } from '@domain/learning/course';
import type { Paged } from '@domain/schema';
import type { Queryable } from '@server/db/database';
import { pageOf } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import { courses, enrolments, lessons } from './learning.tables';

const PAGE_SIZE = 100;

/** Lessons that have since been removed are still remembered, but no longer counted. */
export function toEnrolment(row: typeof enrolments.$inferSelect, outline: LessonOutline[]): Enrolment {
  const doneLessonIds = outline.map(({ id }) => id).filter((id) => row.doneLessonIds.includes(id));
  return {
    ...row,
    doneLessonIds,
    lessonsDone: doneLessonIds.length,
    status: row.completedAt ? 'completed' : 'in_progress',
    seenAt: row.seenAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
  };
}

async function coursesOpenTo(db: Queryable, userId: string, where: SQL | undefined): Promise<Course[]> {
  const rows = await db
    .select({ course: courses, enrolment: enrolments })
    .from(courses)
    .leftJoin(enrolments, and(eq(enrolments.courseId, courses.id), eq(enrolments.userId, userId)))
    .where(and(where, or(courses.active, isNotNull(enrolments.id))))
    .orderBy(asc(courses.id))
    .limit(PAGE_SIZE + 1);
  const ids = rows.map(({ course }) => course.id);
  const outlines = await db
    .select({ courseId: lessons.courseId, id: lessons.id, title: lessons.title, minutes: lessons.minutes })
    .from(lessons)
    .where(inArray(lessons.courseId, ids))
    .orderBy(asc(lessons.position));
  return rows.map(({ course, enrolment }) => {
    const outline = outlines.filter(({ courseId }) => courseId === course.id);
    return {
      ...course,
      lessons: outline,
      lessonCount: outline.length,
      enrolment: enrolment && toEnrolment(enrolment, outline),
    };
  });
}

export const listCourses = async (db: Queryable, userId: string, after?: string): Promise<Paged<Course>> =>
  pageOf(
    await coursesOpenTo(db, userId, after ? gt(courses.id, after) : undefined),
    PAGE_SIZE,
    ({ id }) => id,
  );

export const courseFor = async (db: Queryable, userId: string, id: string): Promise<Course> =>
  found((await coursesOpenTo(db, userId, eq(courses.id, id)))[0], 'course');

export const lessonsOf = (db: Queryable, courseId: string): Promise<Lesson[]> =>
  db.select().from(lessons).where(eq(lessons.courseId, courseId)).orderBy(asc(lessons.position));

export const fullCourseFor = async (db: Queryable, userId: string, id: string): Promise<FullCourse> => ({
  ...(await courseFor(db, userId, id)),
  lessons: await lessonsOf(db, id),
});
