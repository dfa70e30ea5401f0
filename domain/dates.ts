import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `yyyy-MM-dd`. It has no time zone and is never converted between zones. */
export type Day = string;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const local = (when: Date | string): Date => (typeof when === 'string' ? parseISO(when) : when);

/** The day on which an instant falls on this device. A day is returned as it is. */
export const dayOf = (when: Date | string): Day => formatISO(local(when), { representation: 'date' });

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(local(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(local(to), local(from));

/** Completed years, from the calendar days alone, so that no time zone is involved. */
export function ageOn(dob: Day, day: Day): number {
  const yearDifference = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  const isBeforeBirthday = day.slice(5) < dob.slice(5);
  return Math.max(0, isBeforeBirthday ? yearDifference - 1 : yearDifference);
}

/** 7 Jan 2027 */
export const formatDay = (when: Date | string): string => format(local(when), 'd MMM yyyy');

/** 7 Jan, with the year only once it could be mistaken. */
export const formatShortDay = (when: Date | string, today: Day): string =>
  Math.abs(daysBetween(dayOf(when), today)) < 300 ? format(local(when), 'd MMM') : formatDay(when);

/** Thursday 7 January */
export const formatWeekday = (when: Date | string): string => format(local(when), 'EEEE d MMMM');

/** 9:40 am */
export const formatTime = (when: Date | string): string => format(local(when), 'h:mm aaa');

/** 7 Jan 2027, 9:40 am */
export const formatMoment = (when: Date | string): string => `${formatDay(when)}, ${formatTime(when)}`;

function monthNumber(word: string): number {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  return word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1;
}

/**
 * Reads a date as people here type it: day first with any separator or none, a month name before or after the day,
 * or ISO.
 * A two-digit year gives null, because 1926 and 2026 are both plausible birth years.
 */
export function parseTypedDay(text: string): Day | null {
  const parts = text
    .trim()
    .toLowerCase()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^([a-z]+)\W*(\d{1,2})\b/, '$2 $1')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;
  const [day = '', month = '', year = ''] = /^\d{4}$/.test(parts[0]) ? parts.reverse() : parts;
  if (!/^\d{4}$/.test(year)) return null;
  const date = [Number(year), monthNumber(month) - 1, Number(day)] as const;
  return isExists(...date) ? dayOf(new Date(...date, 12)) : null;
}
