import { isNotNull, sql } from 'drizzle-orm';
import { deletionRowSchema } from '@domain/admin/overview';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { eraseUser } from '../account/account.erase';
import { logChange } from '../audit/audit.queries';
import { users } from '../me/me.tables';
import { queryTable } from './admin.table';

const config = { access: 'admin' } as const;

export function deletionRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/admin/deletions',
    { config, schema: { querystring: tableQuerySchema, response: { 200: tableOf(deletionRowSchema) } } },
    async ({ query }) => {
      const { id, name, email, deletionRequestedAt } = users;
      const requestedAt = sql`${deletionRequestedAt}`.mapWith(deletionRequestedAt);
      const page = await queryTable(
        db,
        db.select({ id, name, email, requestedAt }).from(users).$dynamic(),
        query,
        {
          where: isNotNull(deletionRequestedAt),
          search: [name, email],
          sorts: { requestedAt, name: sql`lower(${name})` },
          id,
        },
      );
      return {
        ...page,
        items: page.items.map((row) => ({ ...row, requestedAt: row.requestedAt.toISOString() })),
      };
    },
  );

  api.post(
    '/admin/deletions/:id/erase',
    { config, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      if (!(await eraseUser(services, params.id))) {
        throw new Refusal(
          404,
          'not_found',
          'That account is not waiting to be deleted. Its owner may have cancelled.',
        );
      }
      // Naming the person here would keep what they asked to have erased.
      await logChange(db, {
        adminId: user.id,
        action: 'Erased an account',
        subject: 'At its owner’s request',
      });
      return reply.code(204).send();
    },
  );
}
