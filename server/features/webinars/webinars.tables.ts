import { boolean, index, integer, jsonb, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { NO_PRESENCE, type Presence } from '@domain/learning/attendance';
import type { ScheduleZone } from '@domain/learning/terms';
import type { Webinar } from '@domain/learning/webinar';
import { moment } from '@server/db/columns';
import { users } from '../me/me.tables';

export const webinars = pgTable('webinars', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  presenter: text().notNull(),
  summary: text().notNull(),
  startsAt: moment().notNull(),
  timeZone: text().$type<ScheduleZone>().notNull(),
  durationMin: integer().notNull(),
  cpdHours: real().notNull(),
  roomName: text().notNull(),
  recordingUrl: text(),
  coverUrl: text(),
  active: boolean().notNull(),
  status: text().$type<Webinar['status']>().notNull().default('scheduled'),
  liveAt: moment(),
  /** Rises when the webinar is moved, withdrawn or brought back, so that reminders and calendars follow. */
  revision: integer().notNull().default(0),
});
export type StoredWebinar = typeof webinars.$inferSelect;

/** One row for each person who has registered for a webinar or been in its room. */
export const attendances = pgTable(
  'attendances',
  {
    webinarId: uuid()
      .notNull()
      .references(() => webinars.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    registered: boolean().notNull().default(false),
    presence: jsonb().$type<Presence>().notNull().default(NO_PRESENCE),
    secondsAttended: integer().notNull().default(0),
    certificateId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.webinarId, table.userId] }),
    index('attendances_user').on(table.userId),
  ],
);
