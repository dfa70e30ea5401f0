import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import type { Lesson } from '@domain/learning/course';
import type { WebinarRow } from '@domain/learning/webinar';
import { recordStudy } from '@server/features/learning/courses.study';
import { recordBeat } from '@server/features/webinars/webinars.attendance';
import { accepted } from '../../caller';
import type { LoginName } from '../../logins';
import type { SampleContext } from '../sample-set';

// A past, made by the code that credits real learners. It is called directly, since a route would date it today.

export async function study(
  { services: { db, now }, as }: SampleContext,
  courseId: string,
  lessons: Lesson[],
  daysAgo: number,
): Promise<void> {
  let clock = subDays(now(), daysAgo);
  for (const { id: lessonId, minutes } of lessons) {
    for (const seconds of [0, minutes * 60]) {
      clock = addMinutes(clock, seconds / 60);
      await recordStudy(
        db,
        as.clinician.user.id,
        courseId,
        { lessonId, block: 0, seconds, done: seconds > 0 },
        clock,
      );
    }
  }
}

export async function attend(
  { services, as }: SampleContext,
  { id, startsAt }: WebinarRow,
  stays: [who: LoginName, minutes: number][],
): Promise<void> {
  await accepted(as.admin.put(`/admin/webinars/${id}/status`, { status: 'live' }));
  for (const [who, minutes] of stays) {
    const visitId = randomUUID();
    for (let minute = 0; minute <= minutes; minute += 1.5) {
      await recordBeat(services.db, as[who].user.id, id, visitId, addMinutes(startsAt, minute));
    }
  }
  await accepted(as.admin.put(`/admin/webinars/${id}/status`, { status: 'ended' }));
}
