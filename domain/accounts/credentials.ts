import * as z from 'zod';
import { userSchema } from './user';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, such as name@clinic.com.au.'));

export const currentPassword = z.string().min(1, 'Enter your password.').max(200);

export const newPassword = z
  .string()
  .min(10, 'Use at least 10 characters. A short phrase works well.')
  .max(200);

const code = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const signUpSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password: currentPassword });
export const addressSchema = z.object({ email });
export const verifySchema = z.object({ email, code });
export const resetSchema = z.object({ email, code, password: newPassword });

/** What every way of signing in answers with. Browsers get the refresh token as a cookie instead. */
export const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type Grant = z.infer<typeof grantSchema>;
