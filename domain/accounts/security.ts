import * as z from 'zod';
import { id, instant } from '../schema';
import { currentPassword, newPassword } from './credentials';

export const passwordChangeSchema = z
  .object({ password: currentPassword, newPassword })
  .refine((change) => change.newPassword !== change.password, {
    path: ['newPassword'],
    message: 'Choose a password that differs from your current one.',
  });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const deletionRequestSchema = z.object({ password: currentPassword });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deviceSchema = z.object({
  id,
  /** Such as "Chrome on Windows". */
  name: z.string(),
  kind: z.enum(['phone', 'tablet', 'computer']),
  current: z.boolean(),
  signedInAt: instant,
  lastActiveAt: instant,
});
export type Device = z.infer<typeof deviceSchema>;
