import type { Day } from '../dates';
import type { CpdBody } from '../records/cpd';
import { badgeName, earnedBadges, HOURS_BADGES, yearlyKey } from './badges';
import type { Standing } from './standing';

type Progress = { done: number; of: number; unit: 'hours' | 'lessons' };

export type ShelvedBadge = { key: string; code: string; name: string; earnedOn?: Day; progress?: Progress };

type OfferedCourse = {
  badgeId: string | null;
  lessonCount: number;
  enrolment: { lessonsDone: number } | null;
};

const share = ({ done, of }: Progress): number => done / of;

const furthestOf = (courses: OfferedCourse[]): Progress | undefined =>
  courses
    .map(({ enrolment, lessonCount }): Progress => ({
      done: enrolment?.lessonsDone ?? 0,
      of: lessonCount,
      unit: 'lessons',
    }))
    .sort((a, b) => share(b) - share(a))[0];

/** Every badge that is held or on offer in a year: the earned ones first, then the nearest. */
export function badgeShelf(
  log: CpdBody[],
  { year, hours, rules }: Standing,
  courses: OfferedCourse[],
): ShelvedBadge[] {
  const earned = earnedBadges(log, rules.startMonth);
  const shelve = (code: string, progress?: Progress, key = code): ShelvedBadge =>
    earned.find((badge) => badge.key === key) ?? { key, code, name: badgeName(code), progress };
  const courseCodes = new Set([...log, ...courses].flatMap(({ badgeId }) => badgeId || []));
  const nearness = ({ earnedOn, progress }: ShelvedBadge): number =>
    earnedOn ? 2 : progress ? share(progress) : 0;

  return [
    shelve('first_course', furthestOf(courses)),
    ...Object.entries(HOURS_BADGES).map(([code, of]) =>
      shelve(code, { done: hours, of, unit: 'hours' }, yearlyKey(code, year.startYear)),
    ),
    ...[...courseCodes].map((code) =>
      shelve(code, furthestOf(courses.filter(({ badgeId }) => badgeId === code))),
    ),
  ].sort((a, b) => nearness(b) - nearness(a));
}
