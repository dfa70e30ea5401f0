import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { earnedBadges } from '@domain/cpd/badges';
import { totalHours } from '@domain/cpd/entries';
import { badgeShelf } from '@domain/cpd/shelf';
import { standingIn } from '@domain/cpd/standing';
import { cpdRules, yearDates, yearName, yearOf } from '@domain/cpd/year';
import { plusDays } from '@domain/dates';

const manual = (date, hours, fields = {}) => ({ source: 'manual', date, hours, ...fields });
const codes = (log, startMonth = 12) => earnedBadges(log, startMonth).map(({ code }) => code);
const SYDNEY_OT = cpdRules({ region: 'AU-NSW', profession: 'ot' });

describe('the registration year', () => {
  it.each([
    ['AU-WA', '2026-11-30', '1 Dec 2025 to 30 Nov 2026'],
    ['AU-WA', '2026-12-01', '1 Dec 2026 to 30 Nov 2027'],
    ['NZ-AUK', '2027-03-31', '1 Apr 2026 to 31 Mar 2027'],
    ['NZ-AUK', '2027-04-01', '1 Apr 2027 to 31 Mar 2028'],
  ])('in %s holds %s within %s', (region, day, dates) => {
    expect(yearDates(yearOf(day, cpdRules({ region, profession: 'ot' }).startMonth))).toBe(dates);
  });

  it('can start in any month, and keeps a leap day', () => {
    expect(yearName(yearOf('2027-06-01', 1))).toBe('2027');
    expect(yearName(yearOf('2027-06-01', 3))).toBe('2027–28');
    expect(yearOf('2027-06-01', 3).to).toBe('2028-02-29');
  });

  it('counts every entry in exactly one year and one month', () => {
    const entry = fc.tuple(fc.nat(1000), fc.integer({ min: 1, max: 160 }));
    fc.assert(
      fc.property(fc.array(entry), fc.integer({ min: 1, max: 12 }), (drawn, startMonth) => {
        const log = drawn.map(([days, quarters]) => manual(plusDays('2025-01-01', days), quarters / 4));
        const years = [2024, 2025, 2026, 2027].map((year) => standingIn(year, log, { startMonth }));
        expect(totalHours(years)).toBe(totalHours(log));
        expect(totalHours(years.flatMap(({ months }) => months))).toBe(totalHours(log));
      }),
    );
  });

  it('has a target only where a board publishes one or the user sets one', () => {
    expect(SYDNEY_OT).toEqual({ targetHours: 20, interactiveHours: 5, startMonth: 12 });
    expect(cpdRules({ region: 'NZ-AUK', profession: 'ot' }).targetHours).toBeUndefined();
    expect(
      cpdRules({ region: 'NZ-AUK', profession: 'physio', cpdTargetHours: 35, cpdYearStartMonth: 7 }),
    ).toEqual({
      targetHours: 35,
      threeYearHours: 100,
      startMonth: 7,
    });
  });

  it('adds up interactive hours and three rolling years', () => {
    const log = [
      manual('2024-03-31', 40),
      manual('2024-04-01', 30),
      manual('2026-04-02', 1.1, { interactive: true }),
      manual('2026-04-09', 2.2),
      manual('2027-04-01', 8),
    ];
    const standing = standingIn(2026, log, { startMonth: 4 });
    expect(standing).toMatchObject({ hours: 3.3, interactiveHours: 1.1, threeYearHours: 33.3 });
    expect(standing.months[0]).toEqual({ name: 'April', hours: 3.3, interactiveHours: 1.1 });
  });
});

describe('badges', () => {
  it.each([
    [9.75, []],
    [10, ['hours_10']],
    [19.75, ['hours_10']],
    [20, ['hours_10', 'hours_20']],
  ])('for %s hours in a year are %j', (hours, expected) => {
    expect(codes([manual('2027-01-05', 4), manual('2027-02-05', hours - 4)])).toEqual(expected);
  });

  it('are dated by the entry that reached the hours, whatever its rounding', () => {
    const log = Array.from({ length: 25 }, (_, day) => manual(plusDays('2027-01-25', -day), 0.4));
    expect(earnedBadges(log, 12)).toMatchObject([{ code: 'hours_10', earnedOn: '2027-01-25' }]);
  });

  it('do not add hours across the end of a year, and are earned again in the next', () => {
    const split = [manual('2026-11-30', 6), manual('2026-12-01', 6)];
    expect(codes(split)).toEqual([]);
    expect(codes(split, 4)).toEqual(['hours_10']);
    expect(codes([manual('2026-11-30', 10), manual('2026-12-01', 10)])).toEqual(['hours_10', 'hours_10']);
  });

  it('mark the first course and each course badge once, but not a webinar', () => {
    const course = (badgeId) => manual('2027-01-05', 1, { source: 'course', badgeId });
    expect(codes([manual('2027-01-05', 1, { source: 'webinar' })])).toEqual([]);
    expect(codes([course(null), course('seating'), course('seating')])).toEqual(['first_course', 'seating']);
  });

  it('show progress toward those not yet earned, nearest first', () => {
    const log = [manual('2026-06-01', 25), manual('2027-01-05', 12)];
    const courses = [
      { badgeId: 'transfers', lessonCount: 3, enrolment: null },
      { badgeId: 'seating', lessonCount: 4, enrolment: { lessonsDone: 3 } },
    ];
    const shelf = badgeShelf(log, standingIn(2026, log, SYDNEY_OT), courses);
    expect(
      shelf.map(({ code, earnedOn, progress }) => [code, earnedOn ?? `${progress.done}/${progress.of}`]),
    ).toEqual([
      ['hours_10', '2027-01-05'],
      ['first_course', '3/4'],
      ['seating', '3/4'],
      ['hours_20', '12/20'],
      ['transfers', '0/3'],
    ]);
  });
});
