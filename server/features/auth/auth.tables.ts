import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '@server/db/columns';
import { users } from '../me/me.tables';

export type CodePurpose = 'signup' | 'signin' | 'reset';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    userAgent: text().notNull(),
    /** Counts rotations of the refresh token. */
    generation: integer().notNull().default(0),
    /** When this generation's access token was first used, which shows that the device has stored the pair. */
    confirmedAt: moment(),
    createdAt: moment().notNull(),
    refreshedAt: moment().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
  },
  (table) => [index('refresh_tokens_session').on(table.sessionId)],
);

export const codes = pgTable(
  'codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    hash: text().notNull(),
    /** For a sign-up: the password that was chosen together with this code. */
    passwordHash: text(),
    tries: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  (table) => [index('codes_email').on(table.emailHash)],
);

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});

/** Refresh tokens of sessions that were ended from another device. A row has no link to its user. */
export const revokedTokens = pgTable('revoked_tokens', {
  hash: text().primaryKey(),
  revokedAt: moment().notNull().defaultNow(),
});
