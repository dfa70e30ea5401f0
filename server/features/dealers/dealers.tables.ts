import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { DealerService } from '@domain/dealers/services';
import type { Region } from '@domain/regions';

export const dealers = pgTable(
  'dealers',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    region: text().$type<Region>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text().notNull().default(''),
    services: text().array().$type<DealerService[]>().notNull().default([]),
    verified: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    regionsServed: text().array().$type<Region[]>().notNull().default([]),
    address: text().notNull().default(''),
    suburb: text().notNull().default(''),
    postcode: text().notNull().default(''),
    hours: text().notNull().default(''),
    repName: text().notNull().default(''),
    repPhone: text().notNull().default(''),
  },
  (table) => [index('dealers_region').on(table.region)],
);
