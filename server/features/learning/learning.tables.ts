import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Block, Course } from '@domain/learning/course';
import { moment } from '@server/db/columns';
import { users } from '../me/me.tables';

export const courses = pgTable('courses', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  kind: text().$type<Course['kind']>().notNull(),
  subject: text().$type<Course['subject']>().notNull(),
  summary: text().notNull(),
  cpdHours: real().notNull(),
  coverUrl: text(),
  badgeId: text().$type<Course['badgeId']>(),
  active: boolean().notNull(),
});

export const lessons = pgTable(
  'lessons',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    position: integer().notNull(),
    title: text().notNull(),
    minutes: integer().notNull(),
    blocks: jsonb().$type<Block[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.id] })],
);

/** It names lessons without a foreign key, so that no edit of a course can remove progress. */
export const enrolments = pgTable(
  'enrolments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    doneLessonIds: uuid().array().notNull().default([]),
    lessonId: uuid().notNull(),
    block: integer().notNull().default(0),
    secondsSpent: integer().notNull().default(0),
    seenAt: moment().notNull(),
    completedAt: moment(),
    hoursEarned: real(),
    certificateId: uuid(),
  },
  (table) => [
    unique('enrolments_once').on(table.userId, table.courseId),
    index('enrolments_course').on(table.courseId, table.completedAt),
  ],
);
