import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { SharedMeasures, Trial } from '@domain/trials/trial';
import { moment } from '@server/db/columns';
import { dealers } from '../dealers/dealers.tables';
import { users } from '../me/me.tables';

export const trialRequests = pgTable(
  'trial_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    dealerId: uuid()
      .notNull()
      .references(() => dealers.id),
    kind: text().$type<Trial['kind']>().notNull(),
    productId: uuid(),
    productName: text(),
    size: text().notNull(),
    message: text().notNull(),
    preferredFrom: date(),
    preferredTo: date(),
    callbackPhone: text().notNull(),
    clientId: uuid(),
    clientRef: text(),
    measures: jsonb().$type<SharedMeasures>().notNull(),
    detailsRemoved: boolean().notNull().default(false),
    status: text().$type<Trial['status']>().notNull().default('sent'),
    reply: text().notNull().default(''),
    trialDate: date(),
    outcome: text().$type<NonNullable<Trial['outcome']>>(),
    createdAt: moment().notNull(),
    acknowledgedAt: moment(),
    closedAt: moment(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    index('trial_requests_sent').on(table.userId, table.createdAt),
    index('trial_requests_inbox').on(table.dealerId, table.createdAt),
  ],
);

export type TrialRow = typeof trialRequests.$inferSelect;
