import { and, asc, eq, gt, isNotNull, or, type SQL } from 'drizzle-orm';
import { phaseOf } from '@domain/learning/timetable';
import type { Webinar } from '@domain/learning/webinar';
import type { Paged } from '@domain/schema';
import type { Queryable } from '@server/db/database';
import { pageOf } from '@server/lib/paging';
import { found, Refusal } from '@server/lib/refusal';
import { attendances, webinars, type StoredWebinar } from './webinars.tables';

const PAGE_SIZE = 200;

export type ViewedWebinar = Webinar & Pick<StoredWebinar, 'revision'>;

export const attendanceOf = (webinarId: string, userId: string): SQL | undefined =>
  and(eq(attendances.webinarId, webinarId), eq(attendances.userId, userId));

async function viewedBy(db: Queryable, userId: string, where: SQL | undefined): Promise<ViewedWebinar[]> {
  const { registered, secondsAttended, certificateId } = attendances;
  const rows = await db
    .select({ webinar: webinars, registered, secondsAttended, certificateId })
    .from(webinars)
    .leftJoin(attendances, and(eq(attendances.webinarId, webinars.id), eq(attendances.userId, userId)))
    .where(where)
    .orderBy(asc(webinars.id))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({
    ...row.webinar,
    startsAt: row.webinar.startsAt.toISOString(),
    registered: row.registered ?? false,
    secondsAttended: row.secondsAttended ?? 0,
    certificateId: row.certificateId,
  }));
}

export async function listWebinars(db: Queryable, userId: string, after?: string): Promise<Paged<Webinar>> {
  const rows = await viewedBy(db, userId, and(webinars.active, after ? gt(webinars.id, after) : undefined));
  return pageOf(rows, PAGE_SIZE, ({ id }) => id);
}

/** A withdrawn webinar still opens for those whose certificate cites it. */
export async function webinarFor(db: Queryable, userId: string, id: string): Promise<ViewedWebinar> {
  const visible = or(webinars.active, isNotNull(attendances.certificateId));
  return found((await viewedBy(db, userId, and(eq(webinars.id, id), visible)))[0], 'webinar');
}

export async function register(db: Queryable, userId: string, id: string, now: Date): Promise<Webinar> {
  const webinar = await webinarFor(db, userId, id);
  if (!['upcoming', 'live'].includes(phaseOf(webinar, now))) {
    throw new Refusal(409, 'webinar_over', 'That webinar has already ended.');
  }
  await db
    .insert(attendances)
    .values({ webinarId: id, userId, registered: true })
    .onConflictDoUpdate({ target: [attendances.webinarId, attendances.userId], set: { registered: true } });
  return { ...webinar, registered: true };
}

export async function unregister(db: Queryable, userId: string, id: string): Promise<Webinar> {
  await db.update(attendances).set({ registered: false }).where(attendanceOf(id, userId));
  return webinarFor(db, userId, id);
}
