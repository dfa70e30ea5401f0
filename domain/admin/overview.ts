import * as z from 'zod';
import { REGIONS } from '../regions';
import { id, instant, oneOf } from '../schema';
import { PROFESSIONS } from '../terms';

export const waitingSchema = z.object({ verifications: z.int(), deletions: z.int() });
export type Waiting = z.infer<typeof waitingSchema>;

export const overviewSchema = z.object({
  members: z.int(),
  newMembers: z.int(),
  membersByProfession: z.partialRecord(oneOf(PROFESSIONS), z.int()),
  membersByRegion: z.partialRecord(oneOf(REGIONS), z.int()),
  products: z.int(),
  inactiveProducts: z.int(),
  productsWithoutPicture: z.int(),
  dealers: z.int(),
  dealersWithoutStaff: z.int(),
  courses: z.int(),
  completions: z.int(),
  upcomingWebinars: z.int(),
  liveWebinars: z.int(),
  webinarsWithoutRecording: z.int(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const NEW_MEMBER_DAYS = 30;

export const deletionRowSchema = z.object({ id, name: z.string(), email: z.string(), requestedAt: instant });
export type DeletionRow = z.infer<typeof deletionRowSchema>;

export const logRowSchema = z.object({
  id: z.int(),
  at: instant,
  /** Null once the admin's own account has been erased. */
  admin: z.string().nullable(),
  action: z.string(),
  subject: z.string(),
});
export type LogRow = z.infer<typeof logRowSchema>;
