import { i18n } from '@/i18n';
import { ApiError, isUnreachable, ReadableError } from './api-error';

export function errorText(error: unknown): string {
  if (isUnreachable(error)) return i18n.t('problem.unreachable');
  return error instanceof ApiError || error instanceof ReadableError
    ? error.message
    : i18n.t('problem.unexpected');
}
