export type { TableParams as LearningParams } from '@/lib/routes/admin';
