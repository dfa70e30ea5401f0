import * as z from 'zod';
import { id, instant, oneOf } from '../schema';
import { TOPICS } from '../terms';

export const notificationSchema = z.object({
  id,
  userId: id,
  topic: oneOf(TOPICS),
  title: z.string(),
  body: z.string(),
  /** The subject's address in the app. */
  link: z.string().nullable(),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** Just enough for an open app to ask for every few seconds. */
export const unreadSchema = z.object({ count: z.int(), newest: notificationSchema.nullable() });
export type Unread = z.infer<typeof unreadSchema>;
