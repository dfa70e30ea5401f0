import * as z from 'zod';
import { COURSE_BADGES } from '../cpd/badges';
import { creditSchema } from '../cpd/certificate';
import { cpdHours } from '../records/cpd';
import { between, id, instant, line, oneOf, prose } from '../schema';
import { pictureUrl, videoUrl } from './fields';
import { LONGEST_REPORT_SECONDS } from './progress';
import { COURSE_KINDS, SUBJECTS } from './terms';

export const MOST = { lessons: 40, blocks: 40, answers: 6 };

const answerSchema = z.object({
  text: line(300).min(1, 'Write the answer.'),
  correct: z.boolean(),
  feedback: line(600),
});

const blockSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('text'), text: prose(10_000).regex(/\S/, 'Write the text.') }),
    z.object({
      kind: z.literal('picture'),
      url: pictureUrl,
      caption: line(500).min(1, 'Describe the picture for people who cannot see it.'),
    }),
    z.object({
      kind: z.literal('video'),
      url: videoUrl,
      caption: line(4000).min(1, 'Say what the video shows, for people who cannot watch it.'),
    }),
    z.object({
      kind: z.literal('question'),
      prompt: line(600).min(1, 'Write the question.'),
      answers: z
        .array(answerSchema)
        .min(2)
        .max(MOST.answers)
        .refine((answers) => answers.filter(({ correct }) => correct).length === 1, {
          message: 'Mark exactly one answer as correct.',
        }),
    }),
  ],
  'Choose what this part holds.',
);
export type Block = z.infer<typeof blockSchema>;
export type Question = Extract<Block, { kind: 'question' }>;

const outlineSchema = z.object({
  id,
  title: line(120).min(1, 'Give the lesson a title.'),
  minutes: between(1, 240, 'minutes').int(),
});
export type LessonOutline = z.infer<typeof outlineSchema>;

const lessonSchema = outlineSchema.extend({
  blocks: z.array(blockSchema).min(1, 'Add some text, a picture, a video or a question.').max(MOST.blocks),
});
export type Lesson = z.infer<typeof lessonSchema>;

const details = z.object({
  title: line(120).min(1, 'Give the course a title.'),
  kind: oneOf(COURSE_KINDS),
  subject: oneOf(SUBJECTS),
  summary: line(600),
  cpdHours,
  coverUrl: pictureUrl.nullable(),
  badgeId: oneOf(COURSE_BADGES).nullable(),
  /** An inactive course is a draft or retired: only those who have already begun it still see it. */
  active: z.boolean(),
});

/** What the admin's editor saves. Progress is kept by lesson id, so a lesson keeps its id through edits. */
export const courseEditSchema = details.extend({
  lessons: z
    .array(lessonSchema)
    .min(1, 'Add a lesson.')
    .max(MOST.lessons)
    .refine((lessons) => new Set(lessons.map((lesson) => lesson.id)).size === lessons.length, {
      message: 'Each lesson needs an id of its own.',
    }),
});
export type CourseEdit = z.infer<typeof courseEditSchema>;

export const courseRowSchema = details.extend({
  id,
  lessonCount: z.int(),
  started: z.int(),
  completed: z.int(),
});
export type CourseRow = z.infer<typeof courseRowSchema>;

export const enrolmentSchema = z.object({
  id,
  userId: id,
  courseId: id,
  status: z.enum(['in_progress', 'completed']),
  lessonsDone: z.int(),
  doneLessonIds: z.array(id),
  /** Where the learner was last: a lesson, and the part of it at the top of the screen. */
  lessonId: id,
  block: z.int(),
  secondsSpent: z.int(),
  seenAt: instant,
  completedAt: instant.nullable(),
  /** The course's hours on the day it was completed. */
  hoursEarned: z.number().nullable(),
  certificateId: id.nullable(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** A course in the list, with the caller's own progress. */
export const courseSchema = details.extend({
  id,
  lessonCount: z.int(),
  lessons: z.array(outlineSchema),
  enrolment: enrolmentSchema.nullable(),
});
export type Course = z.infer<typeof courseSchema>;

export const fullCourseSchema = courseSchema.extend({ lessons: z.array(lessonSchema) });
export type FullCourse = z.infer<typeof fullCourseSchema>;

/** What the player reports as the learner reads. */
export const studyReportSchema = z.object({
  lessonId: id,
  block: z.int().min(0).max(MOST.blocks).default(0),
  /** Time in the foreground since the last report. */
  seconds: z.int().min(0).max(LONGEST_REPORT_SECONDS).default(0),
  done: z.boolean().default(false),
});
export type StudyReport = z.infer<typeof studyReportSchema>;

/** `credit` comes only with the one report that finishes the course. */
export const studyResultSchema = z.object({ enrolment: enrolmentSchema, credit: creditSchema.nullable() });
export type StudyResult = z.infer<typeof studyResultSchema>;
