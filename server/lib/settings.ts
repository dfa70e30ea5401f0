import * as z from 'zod';

/** A problem that the operator can fix, shown as one plain line instead of a stack trace. */
export class SettingsError extends Error {}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const WEAK_SECRET = 'must be at least 32 random characters; make one with `openssl rand -hex 32`';

export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be the address that users open', abort: true })
    .refine((url) => url.startsWith('https:') || LOOPBACK.includes(new URL(url).hostname), 'must use https')
    .transform((url) => new URL(url).origin),
  AUTH_SECRET: z
    .string(WEAK_SECRET)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, WEAK_SECRET),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the sender’s email address').includes('@'),
  CHROMIUM_PATH: z.string().optional(),
  /** Addresses or subnets of the reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().optional(),
  /** Per user, or per IP address before sign-in. A reconnecting device sends up to 2,000 writes in a burst. */
  REQUESTS_PER_MINUTE: z.coerce.number('must be a positive whole number').int().positive().default(6000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings<T>(schema: z.ZodType<T>, environment: Record<string, string | undefined>): T {
  const read = schema.safeParse(environment);
  if (read.success) return read.data;
  throw new SettingsError(
    read.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}

export function exitWithError(error: unknown): never {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
