import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { throttles } from './auth.tables';
import { keyedHash } from './auth.tokens';

export type Throttle = { name: string; most: number; minutes: number };

/** Counts an attempt before it is judged, so parallel guesses cannot slip past. Every process shares the count. */
export async function countAttempt(services: Services, { name, most, minutes }: Throttle): Promise<void> {
  const now = services.now();
  const fresh = { count: 1, resetsAt: addMinutes(now, minutes) };
  const lapsed = sql`${throttles.resetsAt} <= ${now}`;
  const [{ count, resetsAt } = fresh] = await services.db
    .insert(throttles)
    .values({ key: keyedHash(services, 'throttle', name), ...fresh })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        count: sql`CASE WHEN ${lapsed} THEN 1 ELSE ${throttles.count} + 1 END`,
        resetsAt: sql`CASE WHEN ${lapsed} THEN excluded.resets_at ELSE ${throttles.resetsAt} END`,
      },
    })
    .returning();
  if (count <= most) return;
  const wait = Math.ceil((resetsAt.getTime() - now.getTime()) / 60_000);
  throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait} min.`);
}

export async function forgetAttempts(services: Services, { name }: Throttle): Promise<void> {
  await services.db.delete(throttles).where(eq(throttles.key, keyedHash(services, 'throttle', name)));
}
