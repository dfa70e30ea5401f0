import { addHours } from 'date-fns/addHours';

/** How long a request to delete an account can still be cancelled. */
export const GRACE_DAYS = 7;

export const erasureDue = (requestedAt: Date | string): Date => addHours(requestedAt, GRACE_DAYS * 24);
