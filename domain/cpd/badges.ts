import type { Day } from '../dates';
import { roundTo } from '../numbers';
import type { CpdBody } from '../records/cpd';
import { inDateOrder } from './entries';
import { startYearOf } from './year';

/** The badges that a course can carry as its `badgeId`. */
export const COURSE_BADGES = {
  seating: 'Seating and posture',
  measurement: 'Measuring up',
  mobility: 'Wheeled mobility',
  powered_mobility: 'Powered mobility',
  transfers: 'Safe transfers',
  pressure_care: 'Pressure care',
  bed_positioning: 'Positioning in bed',
  justification: 'Clear justification',
};

/** Hours needed within one registration year. These are earned afresh each year. */
export const HOURS_BADGES = { hours_10: 10, hours_20: 20 };

const BADGE_NAMES = {
  first_course: 'First course',
  hours_10: '10 hours in a year',
  hours_20: '20 hours in a year',
  ...COURSE_BADGES,
};
export type BadgeCode = keyof typeof BADGE_NAMES;

export const isBadgeCode = (code: string): code is BadgeCode => Object.keys(BADGE_NAMES).includes(code);

export const badgeName = (code: string): string => (isBadgeCode(code) ? BADGE_NAMES[code] : 'Course badge');

export const yearlyKey = (code: string, startYear: number): string => `${code} ${startYear}`;

export type EarnedBadge = {
  /** The code, with the year for a badge that is earned each year. */
  key: string;
  code: string;
  name: string;
  earnedOn: Day;
};

/**
 * Badges are read from the log rather than stored beside it. So manual hours count at once, even offline, no race
 * can award one twice, and correcting a mistyped 40 hours takes its badges back.
 */
export function earnedBadges(entries: CpdBody[], startMonth: number): EarnedBadge[] {
  const earned = new Map<string, EarnedBadge>();
  const hoursByYear = new Map<number, number>();

  for (const { source, badgeId, hours, date } of inDateOrder(entries)) {
    const award = (code: string, key = code): void => {
      if (!earned.has(key)) earned.set(key, { key, code, name: badgeName(code), earnedOn: date });
    };
    if (source === 'course') award('first_course');
    if (badgeId) award(badgeId);

    const year = startYearOf(date, startMonth);
    const total = (hoursByYear.get(year) ?? 0) + hours;
    hoursByYear.set(year, total);
    for (const [code, needed] of Object.entries(HOURS_BADGES)) {
      if (roundTo(total, 2) >= needed) award(code, yearlyKey(code, year));
    }
  }
  return [...earned.values()];
}
