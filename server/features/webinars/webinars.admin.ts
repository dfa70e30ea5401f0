import { and, eq, getTableColumns, gt, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { TablePage, TableQuery } from '@domain/admin/table';
import { wallClock } from '@domain/learning/schedule';
import type { Attendee, WebinarRow } from '@domain/learning/webinar';
import type { Queryable } from '@server/db/database';
import { found } from '@server/lib/refusal';
import { queryTable } from '../admin/admin.table';
import { users } from '../me/me.tables';
import { attendances, webinars, type StoredWebinar } from './webinars.tables';

type Headcount = 'registered' | 'attended' | 'credited';

function headcounts(db: Queryable): Record<Headcount, SQL<number>> {
  const count = (who: SQLWrapper): SQL<number> =>
    db.$count(attendances, and(eq(attendances.webinarId, webinars.id), who));
  return {
    registered: count(attendances.registered),
    attended: count(gt(attendances.secondsAttended, 0)),
    credited: count(isNotNull(attendances.certificateId)),
  };
}

const toRow = (row: StoredWebinar & Record<Headcount, number>): WebinarRow => ({
  ...row,
  ...wallClock(row.startsAt, row.timeZone),
  startsAt: row.startsAt.toISOString(),
});

const counted = (db: Queryable) =>
  db
    .select({ ...getTableColumns(webinars), ...headcounts(db) })
    .from(webinars)
    .$dynamic();

export const webinarToEdit = async (db: Queryable, id: string): Promise<WebinarRow> =>
  toRow(found((await counted(db).where(eq(webinars.id, id)))[0], 'webinar'));

export async function webinarTable(
  db: Queryable,
  query: TableQuery,
  status?: WebinarRow['status'],
): Promise<TablePage<WebinarRow>> {
  const page = await queryTable(db, counted(db), query, {
    where: status && eq(webinars.status, status),
    search: [webinars.title, webinars.presenter],
    sorts: { startsAt: webinars.startsAt, title: sql`lower(${webinars.title})`, ...headcounts(db) },
    id: webinars.id,
  });
  return { ...page, items: page.items.map(toRow) };
}

export function attendeeTable(
  db: Queryable,
  webinarId: string,
  query: TableQuery,
): Promise<TablePage<Attendee>> {
  const { registered, secondsAttended } = attendances;
  const credited = sql<boolean>`${attendances.certificateId} IS NOT NULL`;
  const rows = db
    .select({ id: users.id, name: users.name, email: users.email, registered, secondsAttended, credited })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .$dynamic();
  return queryTable(db, rows, query, {
    where: and(eq(attendances.webinarId, webinarId), or(registered, gt(secondsAttended, 0))),
    search: [users.name, users.email],
    sorts: { name: sql`lower(${users.name})`, secondsAttended },
    id: users.id,
  });
}
