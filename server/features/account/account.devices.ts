import { parse } from 'bowser';
import { desc, eq, ne } from 'drizzle-orm';
import type { Device } from '@domain/accounts/security';
import type { Queryable } from '@server/db/database';
import { revokeSessions } from '@server/features/auth/auth.sessions';
import { sessions } from '../auth/auth.tables';

const MOST_LISTED = 100;
const KINDS: Record<string, Device['kind']> = { mobile: 'phone', tablet: 'tablet' };

function describeDevice(userAgent: string): Pick<Device, 'name' | 'kind'> {
  // The phone apps give only their network library's name.
  if (userAgent.includes('CFNetwork')) return { name: 'Plumbline on iPhone or iPad', kind: 'phone' };
  if (userAgent.startsWith('okhttp')) return { name: 'Plumbline on Android', kind: 'phone' };
  const found = userAgent ? parse(userAgent) : undefined;
  const name = [found?.browser.name, found?.os.name].filter(Boolean).join(' on ');
  return { name: name || 'Unknown device', kind: KINDS[found?.platform.type ?? ''] ?? 'computer' };
}

/** This device first, then the most recently used. */
export async function devicesOf(db: Queryable, userId: string, currentId: string): Promise<Device[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(eq(sessions.id, currentId)), desc(sessions.refreshedAt))
    .limit(MOST_LISTED);
  return rows.map(({ id, userAgent, createdAt, refreshedAt }) => ({
    id,
    ...describeDevice(userAgent),
    current: id === currentId,
    signedInAt: createdAt.toISOString(),
    lastActiveAt: refreshedAt.toISOString(),
  }));
}

export const signOutDevice = async (db: Queryable, userId: string, id: string): Promise<boolean> =>
  (await revokeSessions(db, userId, eq(sessions.id, id))) === 1;

export async function signOutOtherDevices(db: Queryable, userId: string, currentId: string): Promise<void> {
  await revokeSessions(db, userId, ne(sessions.id, currentId));
}
