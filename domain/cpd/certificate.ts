import * as z from 'zod';
import { day, id, instant } from '../schema';

export const certificateSchema = z.object({
  id,
  userId: id,
  source: z.enum(['course', 'webinar']),
  title: z.string(),
  hours: z.number(),
  /** The holder's name on the day, so that a later change of profile cannot reissue it to someone else. */
  recipient: z.string(),
  presenter: z.string().nullable(),
  date: day,
  issuedAt: instant,
  pdfPath: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const badgeSchema = z.object({ id, userId: id, code: z.string(), name: z.string(), earnedAt: day });
export type Badge = z.infer<typeof badgeSchema>;

/** What finishing a course or attending a webinar has earned. */
export const creditSchema = z.object({
  certificateId: id,
  hours: z.number(),
  /** Only those that this credit has just won. */
  badges: z.array(badgeSchema.pick({ code: true, name: true })),
});
export type Credit = z.infer<typeof creditSchema>;
