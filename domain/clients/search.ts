import type { ClientBody } from '../records/client';
import { fold } from '../text';

/** What a client search looks through. The identifier also stands unspaced, since it is typed both ways. */
export function clientSearchText({
  displayName,
  identifier,
}: Pick<ClientBody, 'displayName' | 'identifier'>): string {
  const code = fold(identifier ?? '');
  return `${fold(displayName)} ${code} ${code.replaceAll(' ', '')}`;
}
