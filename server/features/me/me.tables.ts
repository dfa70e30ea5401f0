import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { User } from '@domain/accounts/user';
import type { Region } from '@domain/regions';
import { keysOf, TOPICS, type Profession, type Topic } from '@domain/terms';
import { moment } from '@server/db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull().default(''),
    profession: text().$type<Profession>(),
    region: text().$type<Region>(),
    registrationNo: text(),
    role: text().$type<User['role']>().notNull().default('clinician'),
    dealerStatus: text().$type<User['dealerStatus']>().notNull().default('none'),
    dealerId: uuid(),
    businessNumber: text(),
    dealerReason: text(),
    dealerAppliedAt: moment(),
    biometricEnabled: boolean().notNull().default(false),
    notifyTopics: text().array().$type<Topic[]>().notNull().default(keysOf(TOPICS)),
    cpdTargetHours: integer(),
    cpdYearStartMonth: integer(),
    createdAt: moment().notNull().defaultNow(),
    deletionRequestedAt: moment(),
  },
  (table) => [index('users_dealer').on(table.dealerId)],
);

export type UserRow = typeof users.$inferSelect;
