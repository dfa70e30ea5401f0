import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '@server/db/columns';
import { users } from '../me/me.tables';

export const auditLog = pgTable('audit_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  adminId: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** In words, such as "Deactivated a product". */
  action: text().notNull(),
  /** The name of the thing that was changed. A person goes in `subjectUserId`, so that erasure reaches them. */
  subject: text().notNull(),
  subjectUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
  at: moment().notNull().defaultNow(),
});
