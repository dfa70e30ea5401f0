import { sql } from 'drizzle-orm';
import { zoneOfRegion } from '@domain/cpd/local-day';
import { formatStart } from '@domain/learning/timetable';
import type { Queryable } from '@server/db/database';
import { users } from '../me/me.tables';
import { notify } from '../notifications/notifications.send';
import { attendances, type StoredWebinar } from './webinars.tables';

const WORDING = {
  day: (start: string) => ['Coming up', `It starts ${start}.`],
  soon: (start: string) => ['Starting soon', `It starts ${start}. Open it to join.`],
  live: () => ['Live now', 'Stay for three quarters of it to earn the CPD hours.'],
  moved: (start: string) => ['New time', `It now starts ${start}. You are still registered.`],
  cancelled: (start: string) => ['Cancelled', `It will not go ahead on ${start}.`],
} satisfies Record<string, (start: string) => [heading: string, body: string]>;

export const webinarPath = (id: string): string => `/learning/webinars/${id}`;

/** Each person gets each piece of news once for each revision of the schedule, in their own region's time. */
export async function tellRegistered(
  db: Queryable,
  { id, title, startsAt, revision }: StoredWebinar,
  news: keyof typeof WORDING,
  sentAt: Date,
): Promise<void> {
  const registered = sql`${users.id} IN (
    SELECT ${attendances.userId} FROM ${attendances}
    WHERE ${attendances.webinarId} = ${id} AND ${attendances.registered})`;
  for (const { region } of await db.selectDistinct({ region: users.region }).from(users).where(registered)) {
    const [heading, body] = WORDING[news](formatStart(startsAt, zoneOfRegion(region)));
    await notify(db, sql`${registered} AND ${users.region} IS NOT DISTINCT FROM ${region}`, {
      key: `webinar ${id} ${revision} ${news}`,
      topic: 'webinar',
      title: `${heading}: ${title}`,
      body,
      link: news === 'cancelled' ? '/learning?tab=webinars' : webinarPath(id),
      sentAt,
    });
  }
}
