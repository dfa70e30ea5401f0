import { eq } from 'drizzle-orm';
import type { StudyReport, StudyResult } from '@domain/learning/course';
import { countableSeconds } from '@domain/learning/progress';
import { asOwner, type Database } from '@server/db/database';
import { found } from '@server/lib/refusal';
import { creditCpd } from '../cpd/cpd.credit';
import { courseFor, toEnrolment } from './courses.queries';
import { enrolments } from './learning.tables';

/** Records a learner's place and time, and credits the course when its last unfinished lesson is done. */
export const recordStudy = (
  db: Database,
  userId: string,
  courseId: string,
  { lessonId, block, seconds, done }: StudyReport,
  now: Date,
): Promise<StudyResult> =>
  asOwner(db, userId, async (tx) => {
    const course = await courseFor(tx, userId, courseId);
    found(
      course.lessons.find(({ id }) => id === lessonId),
      'lesson',
    );

    // The upsert locks the enrolment, so reports from two devices take turns and only one can finish the course.
    const [row] = await tx
      .insert(enrolments)
      .values({ userId, courseId, lessonId, block, seenAt: now })
      .onConflictDoUpdate({ target: [enrolments.userId, enrolments.courseId], set: { lessonId, block } })
      .returning();
    const before = found(row, 'enrolment');

    const doneLessonIds = [...new Set([...before.doneLessonIds, ...(done ? [lessonId] : [])])];
    const finishes =
      done && !before.completedAt && course.lessons.every(({ id }) => doneLessonIds.includes(id));
    const { title, cpdHours: hours, badgeId } = course;
    const credit = finishes
      ? await creditCpd(tx, { userId, source: 'course', refId: courseId, title, hours, badgeId, at: now })
      : null;

    const changes = {
      doneLessonIds,
      secondsSpent: before.secondsSpent + countableSeconds(seconds, before.seenAt, now),
      seenAt: now,
      ...(credit && { completedAt: now, hoursEarned: credit.hours, certificateId: credit.certificateId }),
    };
    await tx.update(enrolments).set(changes).where(eq(enrolments.id, before.id));
    return { enrolment: toEnrolment({ ...before, ...changes }, course.lessons), credit };
  });
