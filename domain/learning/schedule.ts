import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Day } from '../dates';

type WallClock = { day: Day; time: string };

/** The day and 24-hour time that clocks in a zone show at an instant. */
export function wallClock(instant: Date, timeZone: string): WallClock {
  const there = new TZDate(instant, timeZone);
  return { day: format(there, 'yyyy-MM-dd'), time: format(there, 'HH:mm') };
}

export function instantOf({ day, time, timeZone }: WallClock & { timeZone: string }): Date {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

/** Reads "12:30", "7.15 pm" or "9am" as a 24-hour time. A bare "7" or "2:30" could be either half of the day. */
export function parseTypedTime(text: string): string | null {
  const [, hour, minutes, half] =
    /^(\d{1,2})(?:[:.]([0-5]\d))? ?([ap]m)?$/.exec(
      text
        .trim()
        .toLowerCase()
        .replace(/\.m\.?$/, 'm'),
    ) ?? [];
  const hours = Number(hour);
  if (half ? hours < 1 || hours > 12 : !minutes || hours > 23 || /^[1-7]$/.test(hour ?? '')) return null;
  const ofDay = half ? (hours % 12) + (half === 'pm' ? 12 : 0) : hours;
  return `${String(ofDay).padStart(2, '0')}:${minutes ?? '00'}`;
}
