import { eq, getTableColumns, not, sql } from 'drizzle-orm';
import * as z from 'zod';
import { DEALER_COLUMNS } from '@domain/admin/dealer-columns';
import {
  DEALER_FILTERS,
  dealerRowSchema,
  staffedDealerSchema,
  type StaffedDealer,
} from '@domain/admin/dealers';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { dealerEditorSchema } from '@domain/dealers/dealer';
import { inTransaction, type Queryable } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { staffOf } from '../dealers/dealers.queries';
import { dealers } from '../dealers/dealers.tables';
import { users } from '../me/me.tables';
import { logEdit } from './admin.changes';
import { queryTable } from './admin.table';
import { lockForWriting, replacing } from './admin.writes';

const config = { access: 'admin' } as const;
const one = { params: idParams, response: { 200: staffedDealerSchema } };

export const DEALERS_SHOWN = {
  all: undefined,
  listed: eq(dealers.active, true),
  unlisted: not(dealers.active),
  unstaffed: sql`${dealers.active} AND NOT EXISTS (SELECT FROM ${users} WHERE ${staffOf(dealers.id)})`,
};

async function staffedDealer(db: Queryable, dealerId: string): Promise<StaffedDealer | undefined> {
  const [dealer] = await db.select().from(dealers).where(eq(dealers.id, dealerId));
  const { id, name, email } = users;
  return (
    dealer && {
      ...dealer,
      staff: await db.select({ id, name, email }).from(users).where(staffOf(dealerId)).orderBy(name),
    }
  );
}

export function dealerRoutes(api: Api, { db }: Services): void {
  api.get(
    '/admin/dealers',
    {
      config,
      schema: {
        querystring: tableQuerySchema.extend({ show: z.enum(DEALER_FILTERS).default('all') }),
        response: { 200: tableOf(dealerRowSchema) },
      },
    },
    ({ query }) => {
      const { id, name, suburb, postcode, region, repName } = dealers;
      const staff = db.$count(users, staffOf(id));
      return queryTable(
        db,
        db
          .select({ ...getTableColumns(dealers), staff })
          .from(dealers)
          .$dynamic(),
        query,
        {
          where: DEALERS_SHOWN[query.show],
          search: [name, suburb, postcode, region, repName],
          sorts: { name: sql`lower(${name})`, region, staff },
          id,
        },
      );
    },
  );

  api.get('/admin/dealers/:id', { config, schema: one }, async ({ params }) =>
    found(await staffedDealer(db, params.id), 'dealer'),
  );

  api.put(
    '/admin/dealers/:id',
    { config, schema: { ...one, body: dealerEditorSchema } },
    ({ user, params: { id }, body }) =>
      inTransaction(db, async (tx) => {
        await lockForWriting(tx, dealers);
        const before = await staffedDealer(tx, id);
        await tx
          .insert(dealers)
          .values({ ...body, id })
          .onConflictDoUpdate(replacing(dealers));
        const after = found(await staffedDealer(tx, id), 'dealer');
        await logEdit(tx, { adminId: user.id, noun: 'dealer', fields: DEALER_COLUMNS, before, after });
        return after;
      }),
  );
}
