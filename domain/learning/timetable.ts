import type { Webinar } from './webinar';

/** Registered people are reminded this many minutes before the start. */
export const REMINDER_MINUTES = { day: 24 * 60, soon: 15 };

export type Phase = 'live' | 'upcoming' | 'recorded' | 'over';

/** A webinar that starts late stays upcoming until its time slot has passed. */
export function phaseOf({ status, startsAt, durationMin, recordingUrl }: Webinar, now: Date): Phase {
  if (status === 'live') return 'live';
  if (status === 'ended') return recordingUrl ? 'recorded' : 'over';
  return now.getTime() < Date.parse(startsAt) + durationMin * 60_000 ? 'upcoming' : 'over';
}

/** Soonest first, except recordings, where the newest leads. */
export function inPhase(webinars: Webinar[], phase: Phase, now: Date): Webinar[] {
  const found = webinars
    .filter((webinar) => phaseOf(webinar, now) === phase)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  return phase === 'recorded' ? found.reverse() : found;
}

/** Tue 12 Jan, 12:30 pm AEDT, in the device's zone unless one is given. */
export function formatStart(startsAt: Date | string, timeZone?: string): string {
  const date = new Date(startsAt);
  // Australian English would give "June" and "Sept", unlike every other date in the app.
  const part = (options: Intl.DateTimeFormatOptions): string =>
    date.toLocaleDateString('en-US', { ...options, timeZone });
  const time = date.toLocaleTimeString('en-AU', {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
  return `${part({ weekday: 'short' })} ${part({ day: 'numeric' })} ${part({ month: 'short' })}, ${time.replace(/\s/g, ' ')}`;
}
