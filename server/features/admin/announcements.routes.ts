import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import {
  announcementSchema,
  audienceSchema,
  reachSchema,
  regionsIn,
  sentAnnouncementSchema,
  type Audience,
  type SentAnnouncement,
} from '@domain/admin/announcements';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { inTransaction } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { logChange } from '../audit/audit.queries';
import { users } from '../me/me.tables';
import { notify, subscribers } from '../notifications/notifications.send';
import { queryTable } from './admin.table';
import { announcements } from './admin.tables';
import { lockForWriting } from './admin.writes';

const config = { access: 'admin' } as const;

const GROUPS = {
  everyone: undefined,
  clinicians: eq(users.role, 'clinician'),
  dealers: and(eq(users.role, 'dealer'), eq(users.dealerStatus, 'verified')),
};

const membersOf = ({ group, country, regions, professions }: Audience): SQL =>
  sql`${and(
    isNull(users.deletionRequestedAt),
    GROUPS[group],
    country === 'both' ? undefined : inArray(users.region, regionsIn(country)),
    regions.length > 0 ? inArray(users.region, regions) : undefined,
    professions.length > 0 ? inArray(users.profession, professions) : undefined,
  )}`;

const shown = (row: typeof announcements.$inferSelect): SentAnnouncement => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
});

export function announcementRoutes(api: Api, { db, now }: Services): void {
  api.get(
    '/admin/announcements',
    { config, schema: { querystring: tableQuerySchema, response: { 200: tableOf(sentAnnouncementSchema) } } },
    async ({ query }) => {
      const { id, title, body, recipients, sentAt } = announcements;
      const page = await queryTable(db, db.select().from(announcements).$dynamic(), query, {
        search: [title, body],
        sorts: { sentAt, title: sql`lower(${title})`, recipients },
        id,
      });
      return { ...page, items: page.items.map(shown) };
    },
  );

  api.post(
    '/admin/announcements/reach',
    { config, schema: { body: audienceSchema, response: { 200: reachSchema } } },
    async ({ body }) => {
      const recipients = await db.$count(users, subscribers(membersOf(body), 'update'));
      return { recipients, optedOut: (await db.$count(users, membersOf(body))) - recipients };
    },
  );

  // The composer makes the id, so a second tap or a retry after a lost reply sends nothing more.
  api.put(
    '/admin/announcements/:id',
    {
      config,
      schema: { params: idParams, body: announcementSchema, response: { 200: sentAnnouncementSchema } },
    },
    ({ user, params: { id }, body: announcement }) =>
      inTransaction(db, async (tx) => {
        await lockForWriting(tx, announcements);
        const [earlier] = await tx.select().from(announcements).where(eq(announcements.id, id));
        if (earlier) {
          if (isDeepStrictEqual(announcementSchema.parse(earlier), announcement)) return shown(earlier);
          throw new Refusal(
            409,
            'already_sent',
            'This announcement had already been sent when you changed it. Send it again only if people should get both.',
          );
        }
        const { title, body, audience } = announcement;
        const sentAt = now();
        const recipients = await notify(tx, membersOf(audience), {
          key: `announcement:${id}`,
          topic: 'update',
          title,
          body,
          sentAt,
        });
        const sent = { ...announcement, id, recipients, sentAt };
        await tx.insert(announcements).values(sent);
        await logChange(tx, { adminId: user.id, action: 'Sent an announcement', subject: title });
        return shown(sent);
      }),
  );
}
