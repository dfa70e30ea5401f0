export type { TableParams as VerificationParams } from '@/lib/routes/admin';
