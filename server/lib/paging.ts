import * as z from 'zod';
import { id, type Paged } from '@domain/schema';

export const idParams = z.object({ id });

/** Makes a page from rows fetched with a limit of `size + 1`. The spare row only shows that more follow. */
export function pageOf<T>(rows: T[], size: number, cursorOf: (last: T) => string): Paged<T> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, next: last !== undefined && rows.length > size ? cursorOf(last) : null };
}
