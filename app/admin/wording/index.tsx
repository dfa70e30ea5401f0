export type { TableParams as WordingParams } from '@/lib/routes/admin';
