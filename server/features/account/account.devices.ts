import { parse } from 'bowser';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Device } from '@domain/accounts/security';
import type { Queryable } from '@server/db/database';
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

export async function signOutDevice(db: Queryable, userId: string, id: string): Promise<boolean> {
  const { rowCount } = await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, id)));
  return rowCount === 1;
}

export async function signOutOtherDevices(db: Queryable, userId: string, currentId: string): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, currentId)));
}
