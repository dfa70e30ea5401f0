import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { waitingSchema } from '@domain/admin/overview';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { users } from '../me/me.tables';

export function overviewRoutes(api: Api, { db }: Services): void {
  api.get(
    '/admin/waiting',
    { config: { access: 'admin' }, schema: { response: { 200: waitingSchema } } },
    async () => ({
      verifications: await db.$count(
        users,
        and(eq(users.dealerStatus, 'pending'), isNull(users.deletionRequestedAt)),
      ),
      deletions: await db.$count(users, isNotNull(users.deletionRequestedAt)),
    }),
  );
}
