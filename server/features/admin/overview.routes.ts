import { subDays } from 'date-fns/subDays';
import { and, count, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NEW_MEMBER_DAYS, overviewSchema, waitingSchema } from '@domain/admin/overview';
import type { Queryable } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { products } from '../catalogue/catalogue.tables';
import { dealers } from '../dealers/dealers.tables';
import { courses, enrolments } from '../learning/learning.tables';
import { webinars } from '../webinars/webinars.tables';
import { users } from '../me/me.tables';
import { DEALERS_SHOWN } from './dealers.routes';
import { PRODUCTS_SHOWN } from './products.routes';

const config = { access: 'admin' } as const;
const staying = isNull(users.deletionRequestedAt);

async function membersBy(db: Queryable, column: PgColumn): Promise<Record<string, number>> {
  const groups = await db
    .select({ key: column, size: count() })
    .from(users)
    .where(and(staying, isNotNull(column)))
    .groupBy(column);
  return Object.fromEntries(groups.map(({ key, size }) => [key, size]));
}

export function overviewRoutes(api: Api, { db, now }: Services): void {
  api.get('/admin/waiting', { config, schema: { response: { 200: waitingSchema } } }, async () => ({
    verifications: await db.$count(users, and(eq(users.dealerStatus, 'pending'), staying)),
    deletions: await db.$count(users, isNotNull(users.deletionRequestedAt)),
  }));

  api.get('/admin/overview', { config, schema: { response: { 200: overviewSchema } } }, async () => {
    const webinarsThat = (...conditions: SQL[]): SQL<number> =>
      db.$count(webinars, and(eq(webinars.active, true), ...conditions));
    const [counts] = await db
      .select({
        members: db.$count(users, staying),
        newMembers: db.$count(users, and(staying, gt(users.createdAt, subDays(now(), NEW_MEMBER_DAYS)))),
        products: db.$count(products, PRODUCTS_SHOWN.active),
        inactiveProducts: db.$count(products, PRODUCTS_SHOWN.inactive),
        productsWithoutPicture: db.$count(products, PRODUCTS_SHOWN.unpictured),
        dealers: db.$count(dealers, DEALERS_SHOWN.listed),
        dealersWithoutStaff: db.$count(dealers, DEALERS_SHOWN.unstaffed),
        courses: db.$count(courses, eq(courses.active, true)),
        completions: db.$count(enrolments, isNotNull(enrolments.completedAt)),
        upcomingWebinars: webinarsThat(eq(webinars.status, 'scheduled'), gt(webinars.startsAt, now())),
        liveWebinars: webinarsThat(eq(webinars.status, 'live')),
        webinarsWithoutRecording: webinarsThat(eq(webinars.status, 'ended'), isNull(webinars.recordingUrl)),
      })
      .from(sql`(SELECT) AS once`);
    return {
      ...found(counts, 'overview'),
      membersByProfession: await membersBy(db, users.profession),
      membersByRegion: await membersBy(db, users.region),
    };
  });
}
