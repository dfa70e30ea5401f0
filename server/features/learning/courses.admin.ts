import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { TablePage, TableQuery } from '@domain/admin/table';
import type { CourseEdit, CourseRow } from '@domain/learning/course';
import { inTransaction, type Database, type Queryable } from '@server/db/database';
import { found, Refusal } from '@server/lib/refusal';
import { queryTable } from '../admin/admin.table';
import { logChange } from '../audit/audit.queries';
import { lessonsOf } from './courses.queries';
import { courses, enrolments, lessons } from './learning.tables';

export function courseTable(
  db: Queryable,
  query: TableQuery,
  active?: boolean,
): Promise<TablePage<CourseRow>> {
  const enrolled = eq(enrolments.courseId, courses.id);
  const counts = {
    lessonCount: db.$count(lessons, eq(lessons.courseId, courses.id)),
    started: db.$count(enrolments, enrolled),
    completed: db.$count(enrolments, and(enrolled, isNotNull(enrolments.completedAt))),
  };
  const rows = db
    .select({ ...getTableColumns(courses), ...counts })
    .from(courses)
    .$dynamic();
  return queryTable(db, rows, query, {
    where: active === undefined ? undefined : eq(courses.active, active),
    search: [courses.title, courses.subject, courses.summary],
    sorts: { title: sql`lower(${courses.title})`, cpdHours: courses.cpdHours, ...counts },
    id: courses.id,
  });
}

export async function courseToEdit(db: Queryable, id: string): Promise<CourseEdit> {
  const [course] = await db.select().from(courses).where(eq(courses.id, id));
  return { ...found(course, 'course'), lessons: await lessonsOf(db, id) };
}

function actionFor(wasActive: boolean | undefined, active: boolean): string {
  if (wasActive === undefined) return 'Added a course';
  if (wasActive === active) return 'Edited a course';
  return active ? 'Published a course' : 'Retired a course';
}

export const saveCourse = (db: Database, adminId: string, id: string, edit: CourseEdit): Promise<void> =>
  inTransaction(db, async (tx) => {
    const { lessons: edited, ...details } = edit;
    const [before] = await tx.select({ active: courses.active }).from(courses).where(eq(courses.id, id));
    await tx
      .insert(courses)
      .values({ id, ...details })
      .onConflictDoUpdate({ target: courses.id, set: details });
    await tx.delete(lessons).where(eq(lessons.courseId, id));
    await tx
      .insert(lessons)
      .values(edited.map((lesson, position) => ({ ...lesson, courseId: id, position })));
    await logChange(tx, { adminId, action: actionFor(before?.active, edit.active), subject: edit.title });
  });

export const deleteCourse = (db: Database, adminId: string, id: string): Promise<void> =>
  inTransaction(db, async (tx) => {
    const [course] = await tx.select().from(courses).where(eq(courses.id, id)).for('update');
    const { title } = found(course, 'course');
    if (await tx.$count(enrolments, eq(enrolments.courseId, id))) {
      throw new Refusal(
        409,
        'in_use',
        'People have begun this course. Switch off Published to retire it instead.',
      );
    }
    await tx.delete(courses).where(eq(courses.id, id));
    await logChange(tx, { adminId, action: 'Deleted a course', subject: title });
  });
