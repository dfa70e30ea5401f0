import { sql } from 'drizzle-orm';
import type { Api } from '@server/lib/feature';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get('/health', { config: { access: 'public' } }, async () => {
    await db.execute(sql`SELECT 1`).catch(() => {
      throw new Refusal(503, 'database_down', 'The database is not answering.');
    });
    return { status: 'ok' };
  });
}
