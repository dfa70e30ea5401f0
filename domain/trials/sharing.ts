import { searchWords } from '../text';
import type { TrialRequest } from './trial';

/**
 * What stands for the client. It comes from the request's random id, so the form can preview it, and it neither
 * says anything of the client nor links two requests.
 */
export const clientRefOf = (
  requestId: string,
  { clientId, clientRef }: Pick<TrialRequest, 'clientId' | 'clientRef'>,
): string | null =>
  clientId ? `${requestId.slice(0, 4)}-${requestId.slice(4, 8)}`.toUpperCase() : clientRef || null;

export const SHAREABLE_MEASURES = ['weightKg', 'seatWidthCm', 'seatDepthCm'] as const;

const NOT_NAMES = ['client', 'the', 'mrs', 'miss'];

/** Whether typed text seems to hold part of a person's name. It prompts a second look, and blocks nothing. */
export function mentionsName(text: string, name: string): boolean {
  const typed = searchWords(text);
  return searchWords(name)
    .filter((part) => part.length > 2 && !NOT_NAMES.includes(part))
    .some((part) => typed.includes(part) || typed.includes(`${part}s`));
}
