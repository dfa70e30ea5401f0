import type { Queryable } from '@server/db/database';
import { auditLog } from './audit.tables';

export type AdminChange = { adminId: string; action: string; subject: string; subjectUserId?: string };

/** Call it in the transaction that makes the change. */
export async function logChange(db: Queryable, change: AdminChange): Promise<void> {
  await db.insert(auditLog).values(change);
}
