import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { logRowSchema } from '@domain/admin/overview';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { auditLog } from '../audit/audit.tables';
import { users } from '../me/me.tables';
import { queryTable } from './admin.table';

const admins = alias(users, 'admins');
const people = alias(users, 'people');

export function logRoutes(api: Api, { db }: Services): void {
  api.get(
    '/admin/log',
    {
      config: { access: 'admin' },
      schema: { querystring: tableQuerySchema, response: { 200: tableOf(logRowSchema) } },
    },
    async ({ query }) => {
      const { id, at, action } = auditLog;
      const subject = sql<string>`concat_ws(' · ', nullif(${people.name}, ''), nullif(${auditLog.subject}, ''))`;
      const rows = db
        .select({ id, at, action, admin: admins.name, subject })
        .from(auditLog)
        .leftJoin(admins, eq(admins.id, auditLog.adminId))
        .leftJoin(people, eq(people.id, auditLog.subjectUserId));
      const page = await queryTable(
        db,
        rows.$dynamic(),
        { sort: '-at', ...query },
        {
          search: [admins.name, action, subject],
          sorts: { at, admin: admins.name, action },
          id,
        },
      );
      return { ...page, items: page.items.map((row) => ({ ...row, at: row.at.toISOString() })) };
    },
  );
}
